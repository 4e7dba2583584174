import { formatDate, formatDuration, formatWeekday, MINUTE_MS, roundToMinuteMs, type TimeRange } from '@skipper/geo';
import Sun from 'lucide-react-native/icons/sun';
import { useMemo, useState, type ReactNode } from 'react';
import { LoadFailureBanner } from '../../components/LoadFailureBanner';
import { Screen } from '../../components/screen/Screen';
import { formatRangeOffset } from '../../format/date-time';
import { joinDetails } from '../../format/details';
import { useAction } from '../../hooks/use-action';
import { useLiveQuery } from '../../hooks/use-async-value';
import { useAppNavigation, useRouteParams } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useRoundedTimeMs, useTimeZone } from '../../hooks/use-time';
import { computeDeparturePlan, type DeparturePlan } from '../../services/planning/departure-plan';
import { ListRow, SwitchRow } from '../../ui/controls/ListRow';
import { Banner } from '../../ui/feedback/Banner';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { Section } from '../../ui/layout/Section';
import { Caption } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';
import { formatWindowEnds, listPlanProblems } from './departure-text';
import { DepartureTimeline } from './DepartureTimeline';

function WindowList({ plan, onSelect }: { plan: DeparturePlan; onSelect: (window: TimeRange) => void }): ReactNode {
  const timeZone = useTimeZone();
  return (
    <Section title="Choose a window">
      <Caption>Its first minute becomes your departure, which leaves most time in hand.</Caption>
      {plan.windows.map((window) => {
        const arrival = { startMs: window.startMs + plan.durationMs, endMs: window.endMs + plan.durationMs };
        const dateText = joinDetails(
          formatDate(window.startMs, timeZone),
          formatRangeOffset({ ...arrival, startMs: window.startMs }, timeZone),
        );
        return (
          <ListRow
            key={window.endMs}
            title={`Leave between ${formatWindowEnds(window, timeZone)}`}
            detail={`${dateText}\nArrive ${formatWeekday(roundToMinuteMs(arrival.startMs), timeZone)} between ${formatWindowEnds(arrival, timeZone)}`}
            onPress={() => onSelect(window)}
          />
        );
      })}
    </Section>
  );
}

export function DepartureWindowScreen(): ReactNode {
  const { passages, tideGates } = useServices();
  const { passageId } = useRouteParams<'DepartureWindow'>();
  const navigation = useAppNavigation();
  const units = useUnits();
  const nowMs = useRoundedTimeMs(MINUTE_MS);
  const { runAction, errorMessage } = useAction();
  const [requiresDaylight, setRequiresDaylight] = useState(false);
  const passageQuery = useLiveQuery(useMemo(() => passages.queryPassage(passageId), [passages, passageId]));
  const gatesQuery = useLiveQuery(tideGates.gatesQuery);
  const passage = passageQuery.value;
  const savedGates = gatesQuery.value;
  const plan = useMemo(
    () => passage && savedGates && computeDeparturePlan(passage, savedGates, { nowMs, requiresDaylight }),
    [passage, savedGates, nowMs, requiresDaylight],
  );
  const selectWindow = ({ startMs }: TimeRange): void =>
    runAction(() => passages.updatePassage(passageId, () => ({ departAtMs: startMs })).then(navigation.goBack));

  return (
    <Screen title="Departure window" subtitle={passage?.name} errorMessage={errorMessage}>
      {(passageQuery.hasFailed || gatesQuery.hasFailed) && <LoadFailureBanner />}
      {plan === null && <EmptyState title="No route yet" message="Go back and add at least two waypoints." />}
      {plan && (
        <SwitchRow icon={Sun} title="Arrive in daylight" isOn={requiresDaylight} onChange={setRequiresDaylight} />
      )}
      {plan && plan.rows.every(({ constraint }) => constraint.kind === 'daylight') && (
        <Banner
          title="No gates on this passage"
          message="Tap a waypoint in the passage, and switch on the gate that lies there."
          action={{ label: 'Choose a waypoint', onPress: navigation.goBack }}
        />
      )}
      {plan && plan.rows.length > 0 && (
        <>
          {listPlanProblems(plan).map((problem) => (
            <Banner key={problem.title} tone="warning" {...problem} />
          ))}
          <DepartureTimeline plan={plan} />
          {plan.windows.length > 0 && <WindowList plan={plan} onSelect={selectWindow} />}
          <Caption align="center">
            {`Predictions only, for ${formatDuration(plan.durationMs)} at a steady ${units.formatSpeed(passage?.plannedSpeedKn).text} over the ground.`}
          </Caption>
        </>
      )}
    </Screen>
  );
}
