import { formatClockTime, formatDate, formatDuration, formatUtcOffset, roundToMinuteMs } from '@skipper/geo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Waypoint } from '../../db/schema/passages';
import { formatBearing } from '../../format/unit-formatter';
import { useTimeZone } from '../../hooks/use-time';
import type { Leg } from '../../services/navigation/passage-plan';
import type { AttachedGate } from '../../services/planning/departure-plan';
import { ListRow } from '../../ui/controls/ListRow';
import { Column } from '../../ui/layout/Stack';
import { SPACING_DP } from '../../ui/theme/tokens';
import { useUnits } from '../../ui/units';
import { GateNote } from './GateNote';
import { useLegWind } from './use-leg-wind';
import { WindNote } from './WindNote';

interface WaypointRowProps {
  readonly title: string;
  readonly waypoint: Waypoint;
  readonly leg: Leg | null;
  readonly gates: readonly AttachedGate[];
  /** The ETA, or the departure time at the first waypoint. */
  readonly gateTimeMs: number | null;
  /** Shown when there is no leg. */
  readonly note: string;
  readonly isTarget: boolean;
  readonly onPress: () => void;
}

export function WaypointRow({
  title,
  waypoint,
  leg,
  gates,
  gateTimeMs,
  note,
  isTarget,
  onPress,
}: WaypointRowProps): ReactNode {
  const timeZone = useTimeZone();
  const units = useUnits();
  const wind = useLegWind(leg, waypoint);

  function describeLeg({ bearingDeg, distanceNm, durationMs, arrivalMs }: Leg): string {
    const course = `${formatBearing(bearingDeg).text} · ${units.formatDistance(distanceNm).text}`;
    if (durationMs === null || arrivalMs === null) return course;
    const etaMs = roundToMinuteMs(arrivalMs);
    const eta = `${formatClockTime(etaMs, timeZone)} ${formatUtcOffset(etaMs, timeZone)}, ${formatDate(etaMs, timeZone)}`;
    return `${course} · ${formatDuration(durationMs)}\nETA ${eta}`;
  }

  return (
    <View>
      <ListRow
        title={title}
        detail={leg ? describeLeg(leg) : note}
        background={isTarget ? 'accentSurface' : 'surface'}
        onPress={onPress}
      />
      {(gates.length > 0 || wind) && (
        <Column style={{ paddingHorizontal: SPACING_DP.lg, paddingVertical: SPACING_DP.sm }}>
          {gates.map((gate) => (
            <GateNote key={gate.id} attachedGate={gate} arrivalMs={gateTimeMs} />
          ))}
          {wind && <WindNote wind={wind} />}
        </Column>
      )}
    </View>
  );
}
