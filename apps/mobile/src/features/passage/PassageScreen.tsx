import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { LoadFailureBanner } from '../../components/LoadFailureBanner';
import { LocationPrompt } from '../../components/LocationPrompt';
import { NightThemeButton } from '../../components/NightThemeButton';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { useTools } from '../../components/tools/use-tools';
import type { Waypoint } from '../../db/schema/passages';
import { useAction } from '../../hooks/use-action';
import { useLiveQuery } from '../../hooks/use-async-value';
import { useAppNavigation, useRouteParams } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { computePassagePlan } from '../../services/navigation/passage-plan';
import type { Passage } from '../../services/navigation/passage-repository';
import { listAttachedGates } from '../../services/planning/departure-plan';
import { Button } from '../../ui/controls/Button';
import { DateTimeField } from '../../ui/fields/DateTimeField';
import { NumberField } from '../../ui/fields/NumberField';
import { TextField } from '../../ui/fields/TextField';
import { Column, Row } from '../../ui/layout/Stack';
import { useWindowLayout } from '../../ui/layout/WindowLayout';
import { SPACING_DP } from '../../ui/theme/tokens';
import { useUnits } from '../../ui/units';
import { GateNote } from './GateNote';
import { PassageActions } from './PassageActions';
import { PassageMap } from './PassageMap';
import { LiveSummary, PlannedSummary } from './PassageSummary';
import { useLivePlan } from './use-live-plan';
import { usePassageForm } from './use-passage-form';
import { WaypointRow } from './WaypointRow';

function LegStepper({ previous, next }: { previous?: Waypoint; next?: Waypoint }): ReactNode {
  const { selectTarget } = useServices().passageMonitor;
  return (
    <Row canWrap>
      <Button
        icon={ChevronLeft}
        label="Previous leg"
        isFlexible
        isDisabled={!previous}
        onPress={() => previous && selectTarget(previous.id)}
      />
      <Button
        icon={ChevronRight}
        label="Next leg"
        isFlexible
        isDisabled={!next}
        onPress={() => next && selectTarget(next.id)}
      />
    </Row>
  );
}

function PassageEditor({ passage }: { passage: Passage }): ReactNode {
  const { id: passageId, waypoints } = passage;
  const { passageMonitor, tideGates } = useServices();
  const { isWide } = useWindowLayout();
  const { requirePremium } = useTools();
  const { value: savedGates, hasFailed: haveGatesFailed } = useLiveQuery(tideGates.gatesQuery);
  const navigation = useAppNavigation();
  const units = useUnits();
  const { runAction, errorMessage } = useAction();
  const { nameField, speedField, departureField } = usePassageForm(passage);
  const isUnderWay = useStore(passageMonitor.store, (state) => state.passage?.id === passageId);
  const livePlan = useLivePlan();
  const [timeMs, speedKn] = [departureField.value, speedField.value];
  const plannedPlan = useMemo(() => {
    const [position, second] = waypoints;
    if (!position || !second) return null;
    return computePassagePlan(waypoints, { position, firstIndex: 1, timeMs: timeMs ?? 0, speedKn: timeMs && speedKn });
  }, [waypoints, timeMs, speedKn]);
  const plan = isUnderWay ? livePlan : plannedPlan;
  const targetIndex = isUnderWay && livePlan ? livePlan.activeLeg.index : NaN;
  const nextGateIndex = waypoints.findIndex(({ gates }, index) => index >= targetIndex && gates?.length);
  const nextGates = savedGates ? listAttachedGates(waypoints[nextGateIndex] ?? {}, savedGates) : [];

  function openDepartureWindow(): void {
    // An edited field would hide the departure that the other screen stores. Each valid edit is already saved.
    departureField.resetField();
    navigation.navigate('DepartureWindow', { passageId });
  }

  const map = waypoints.length > 0 && <PassageMap waypoints={waypoints} />;
  const header = (
    <Column gap="md" style={{ paddingBottom: SPACING_DP.md }}>
      {haveGatesFailed && <LoadFailureBanner />}
      {isUnderWay ? (
        <>
          <LocationPrompt reason="To measure from the boat, the passage needs your position." />
          {nextGates.map((gate) => (
            <GateNote
              key={gate.id}
              attachedGate={{ ...gate, name: `Next gate, ${gate.name}` }}
              arrivalMs={plan?.legs[nextGateIndex]?.arrivalMs ?? null}
            />
          ))}
          <LegStepper previous={waypoints[targetIndex - 1]} next={waypoints[targetIndex + 1]} />
        </>
      ) : (
        <>
          <NumberField label="Planned speed" field={speedField} />
          <DateTimeField label="Departure" field={departureField} />
          {plannedPlan && (
            <Button icon={CalendarClock} label="Departure window" onPress={() => requirePremium(openDepartureWindow)} />
          )}
        </>
      )}
      {!isWide && map}
    </Column>
  );
  const listFooter = (
    <Column gap="md" style={{ paddingTop: SPACING_DP.md }}>
      <TextField label="Passage name" autoCapitalize="words" field={nameField} />
      <PassageActions passage={passage} isUnderWay={isUnderWay} runAction={runAction} />
    </Column>
  );

  return (
    <Screen
      title="Passage"
      subtitle={passage.name}
      headerAction={<NightThemeButton />}
      errorMessage={errorMessage}
      hasOwnScrolling
      renderSummary={() => (
        <>
          {isUnderWay ? <LiveSummary plan={livePlan} /> : <PlannedSummary plan={plannedPlan} />}
          {isWide && map}
        </>
      )}
      footer={
        <>
          <Button
            icon={Plus}
            label="Add waypoint"
            size="primary"
            isFlexible
            onPress={() => navigation.navigate('Waypoint', { passageId })}
          />
          <Button
            variant={isUnderWay ? 'secondary' : 'primary'}
            size="primary"
            label={isUnderWay ? 'Stop' : 'Start'}
            isFlexible
            isDisabled={!isUnderWay && waypoints.length === 0}
            onPress={() => (isUnderWay ? passageMonitor.stopPassage() : passageMonitor.startPassage(passageId))}
          />
        </>
      }
    >
      <ScreenList
        data={waypoints}
        ListHeaderComponent={header}
        ListFooterComponent={listFooter}
        renderItem={({ item, index }) => (
          <WaypointRow
            title={`${index + 1}. ${item.name}`}
            waypoint={item}
            gates={!savedGates || index < targetIndex ? [] : listAttachedGates(item, savedGates)}
            gateTimeMs={index === 0 && !isUnderWay ? timeMs : (plan?.legs[index]?.arrivalMs ?? null)}
            leg={plan?.legs[index] ?? null}
            note={index < targetIndex ? 'Passed' : units.formatPosition(item)}
            isTarget={index === targetIndex}
            onPress={() => navigation.navigate('Waypoint', { passageId, waypointId: item.id })}
          />
        )}
      />
    </Screen>
  );
}

export function PassageScreen(): ReactNode {
  const { passages } = useServices();
  const { passageId } = useRouteParams<'Passage'>();
  const { value: passage, hasFailed } = useLiveQuery(
    useMemo(() => passages.queryPassage(passageId), [passages, passageId]),
  );
  return passage ? (
    <PassageEditor key={passage.id} passage={passage} />
  ) : (
    <Screen title="Passage">{hasFailed && <LoadFailureBanner />}</Screen>
  );
}
