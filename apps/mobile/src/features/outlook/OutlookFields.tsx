import { DAY_MS, roundNumber, type TimeRange } from '@skipper/geo';
import Ruler from 'lucide-react-native/icons/ruler';
import { useEffect, useEffectEvent, useMemo, type ReactNode } from 'react';
import { createBoatFormat } from '../../components/fields/boat-formats';
import { formatRode } from '../../components/planning/planning-text';
import { useAppNavigation } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useTimeZone } from '../../hooks/use-time';
import { ListRow } from '../../ui/controls/ListRow';
import { ErrorBanner } from '../../ui/feedback/Banner';
import { DateTimeField, useDateTimeField } from '../../ui/fields/DateTimeField';
import { createLengthFormat } from '../../ui/fields/number-formats';
import { NumberField } from '../../ui/fields/NumberField';
import { useField, type Field } from '../../ui/fields/use-field';
import { useUnits } from '../../ui/units';
import type { OutlookFormatter } from './outlook-advice';
import { RECENT_SOUNDING_AGE_MS, type OutlookState } from './use-outlook';

const MAXIMUM_STAY_DAY_COUNT = 7;

/** Calls onEdit when the value of an edited field changes; null is an empty or invalid input. */
function useEditListener(
  { isEdited, value }: Pick<Field<number>, 'isEdited' | 'value'>,
  onEdit: (value: number | null) => void,
): void {
  const handleEdit = useEffectEvent(onEdit);
  useEffect(() => {
    if (isEdited) handleEdit(value);
  }, [isEdited, value]);
}

/** Once a sounding is no longer recent, the field shows the present depth that the tide implies. */
export function DepthField({ state, formatter }: { state: OutlookState; formatter: OutlookFormatter }): ReactNode {
  const { platform, stay } = useServices();
  const { range, sounding, source, tide } = state.outlook;
  const isStale = sounding !== null && range.startMs - sounding.measuredAtMs >= RECENT_SOUNDING_AGE_MS;
  const presentDepthM = useMemo(() => {
    if (!isStale) return sounding?.depthM;
    const heightM = source?.predictHeightM(range.startMs) ?? null;
    if (!tide || heightM === null) return null;
    return Math.max(0, roundNumber(sounding.depthM + heightM - tide.referenceHeightM, 1));
  }, [isStale, sounding, source, tide, range]);
  const field = useField(createBoatFormat(formatter, 'depth'), { defaultValue: presentDepthM });
  useEditListener(field, (depthM) =>
    stay.updateStay({ sounding: depthM === null ? null : { depthM, measuredAtMs: platform.clock.getTimeMs() } }),
  );
  const usesSounder = state.sounderHint !== undefined;
  const enteredDepthM = usesSounder ? undefined : sounding?.depthM;
  const resetSupersededInput = useEffectEvent(() => {
    const isReplaced = field.value !== stay.store.getState().sounding?.depthM;
    if (field.value !== null && (isStale || usesSounder || isReplaced)) field.resetField();
  });
  useEffect(() => resetSupersededInput(), [isStale, usesSounder, enteredDepthM]);
  const soundingText =
    sounding && `${formatter.formatLength(sounding.depthM).text} at ${formatter.formatTime(sounding.measuredAtMs)}`;
  const hint = state.sounderHint ?? (isStale || sounding?.sounder ? `Was ${soundingText}` : 'From waterline');
  return <NumberField label="Depth now" hint={hint} field={field} />;
}

/** The rode of an anchor watch is changed on the anchor screen, where the alarm radius follows it. */
export function RodeField({ outlook: { rodeM, watch } }: Pick<OutlookState, 'outlook'>): ReactNode {
  const { stay } = useServices();
  const navigation = useAppNavigation();
  const units = useUnits();
  const field = useField(createBoatFormat(units, 'rode'), { defaultValue: rodeM });
  useEditListener(field, (value) => stay.updateStay({ rodeM: value }));
  if (!watch?.rodeM) return <NumberField label="Rode out" hint="From the bow" field={field} />;
  return (
    <ListRow
      icon={Ruler}
      title={`Rode out ${formatRode(units, rodeM).text}`}
      detail="Change it in Anchor Alarm"
      onPress={() => navigation.navigate('AnchorAlarm', undefined, { pop: true })}
    />
  );
}

export function StayFields({ range, marginM }: { range: TimeRange; marginM: number }): ReactNode {
  const { stay } = useServices();
  const departureField = useDateTimeField(range.endMs, useTimeZone(), range.startMs);
  const marginField = useField(createLengthFormat(useUnits(), { maximumM: 20 }), {
    defaultValue: marginM,
    requiredMessage: 'Enter the margin.',
  });
  const isInRange = (timeMs: number): boolean =>
    timeMs > range.startMs && timeMs <= range.startMs + MAXIMUM_STAY_DAY_COUNT * DAY_MS;
  useEditListener(departureField, (value) =>
    stay.departAtMs.setValue(value !== null && isInRange(value) ? value : null),
  );
  useEditListener(marginField, (value) => value !== null && stay.marginM.setValue(value));
  return (
    <>
      <DateTimeField label="Departure" field={departureField} />
      {departureField.value !== null && !isInRange(departureField.value) && (
        <ErrorBanner message={`Enter a departure in the next ${MAXIMUM_STAY_DAY_COUNT} days.`} />
      )}
      <NumberField label="Margin" hint="Under the keel" field={marginField} />
    </>
  );
}
