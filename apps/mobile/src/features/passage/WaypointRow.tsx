import { formatClockTime, formatDate, formatDuration, formatUtcOffset, roundToMinuteMs } from '@skipper/geo';
import type { ReactNode } from 'react';
import { formatBearing } from '../../format/unit-formatter';
import { useTimeZone } from '../../hooks/use-time';
import type { Leg } from '../../services/navigation/passage-plan';
import { ListRow } from '../../ui/controls/ListRow';
import { useUnits } from '../../ui/units';

interface WaypointRowProps {
  readonly title: string;
  readonly leg: Leg | null;
  /** Shown when there is no leg. */
  readonly note: string;
  readonly isTarget: boolean;
  readonly onPress: () => void;
}

export function WaypointRow({ title, leg, note, isTarget, onPress }: WaypointRowProps): ReactNode {
  const timeZone = useTimeZone();
  const units = useUnits();

  function describeLeg({ bearingDeg, distanceNm, durationMs, arrivalMs }: Leg): string {
    const course = `${formatBearing(bearingDeg).text} · ${units.formatDistance(distanceNm).text}`;
    if (durationMs === null || arrivalMs === null) return course;
    const etaMs = roundToMinuteMs(arrivalMs);
    const eta = `${formatClockTime(etaMs, timeZone)} ${formatUtcOffset(etaMs, timeZone)}, ${formatDate(etaMs, timeZone)}`;
    return `${course} · ${formatDuration(durationMs)}\nETA ${eta}`;
  }

  return (
    <ListRow
      title={title}
      detail={leg ? describeLeg(leg) : note}
      background={isTarget ? 'accentSurface' : 'surface'}
      onPress={onPress}
    />
  );
}
