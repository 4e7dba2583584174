import type { TideSource } from '@skipper/tides';
import Search from 'lucide-react-native/icons/search';
import { useMemo, type ReactNode } from 'react';
import { Deferred } from '../../components/Deferred';
import { LoadFailureBanner } from '../../components/LoadFailureBanner';
import { Screen } from '../../components/screen/Screen';
import { SavedGatesRow } from '../../components/tides/SavedGatesRow';
import { EXTREME_NAMES, formatStationDistance, getEventRange } from '../../components/tides/tide-text';
import { EditAlmanacButton, PredictionNote, StationCautions } from '../../components/tides/TideNotes';
import { useSelectedDay } from '../../components/tides/use-selected-day';
import { useStationDistanceNm, useTideSource } from '../../components/tides/use-tide-source';
import { joinDetails } from '../../format/details';
import { useAppNavigation } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { IconButton } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { Skeleton } from '../../ui/feedback/Skeleton';
import { Section } from '../../ui/layout/Section';
import { Column } from '../../ui/layout/Stack';
import { useUnits } from '../../ui/units';
import { CursorField, DayScreen } from './DayScreen';
import { EventTable } from './EventTable';
import { EXTREME_ICONS } from './extreme-icons';
import { HeightTimes } from './HeightTimes';
import { SourcePicker } from './picker/SourcePicker';
import { StationDetails } from './StationDetails';
import { TideSummary } from './TideSummary';
import { useDayCursor } from './use-day-cursor';
import { WeekTable } from './WeekTable';

function TideDay({ source }: { source: TideSource }): ReactNode {
  const { station, timeZone } = source;
  const navigation = useAppNavigation();
  const units = useUnits();
  const day = useSelectedDay(timeZone);
  const cursor = useDayCursor(day, timeZone);
  const distanceText = formatStationDistance(units, useStationDistanceNm(station));
  const extremes = useMemo(() => source.findExtremes(getEventRange(day.range)), [source, day.range]);
  const heightM = cursor.timestampMs === null ? null : source.predictHeightM(cursor.timestampMs);
  const rows = extremes.map((extreme) => ({
    timestampMs: extreme.timestampMs,
    icon: EXTREME_ICONS[extreme.type],
    title: `${EXTREME_NAMES[extreme.type]} water`,
    quantity: units.formatLength(extreme.heightM),
  }));
  return (
    <DayScreen
      title="Tides"
      subtitle={joinDetails(source.name, distanceText, !station && 'almanac')}
      headerAction={
        <IconButton icon={Search} label="Change station" onPress={() => navigation.navigate('TideSourcePicker')} />
      }
      day={day}
      cursor={cursor}
      summary={
        <Column gap="xs">
          <StationCautions station={station} />
          <TideSummary source={source} day={day} cursor={cursor} heightM={heightM} extremes={extremes} />
        </Column>
      }
    >
      <EventTable rows={rows} day={day} timeZone={timeZone} />
      <PredictionNote source={source} range={day.range} />
      <EditAlmanacButton source={source} />
      <Section title="Height at a time">
        <CursorField
          day={day}
          cursor={cursor}
          timeZone={timeZone}
          valueLabel="Height then"
          quantity={units.formatLength(heightM)}
        />
      </Section>
      <Deferred>
        <HeightTimes source={source} range={day.range} />
        <WeekTable source={source} isoDate={day.isoDate} />
        <SavedGatesRow />
        {station && (
          <StationDetails station={station} datum={source.datum}>
            {station.isEstimated && (
              <Banner
                title="These tides are estimates"
                message={`Worked out from tide gauge records, not from official tables. Its datum may differ from your chart’s, so clearances and gates allow an extra ${units.formatLength(source.allowanceM).text}.`}
              />
            )}
          </StationDetails>
        )}
      </Deferred>
    </DayScreen>
  );
}

export function TidesScreen(): ReactNode {
  const { source, isLoading, hasFailed } = useTideSource(useStore(useServices().tideSources.selection));
  if (source) return <TideDay key={source.reference.id} source={source} />;
  if (isLoading || hasFailed) return <Screen title="Tides">{hasFailed ? <LoadFailureBanner /> : <Skeleton />}</Screen>;
  return (
    <SourcePicker title="Tides" subtitle="Choose a station">
      <SavedGatesRow />
    </SourcePicker>
  );
}
