import { formatCompassPoint, HOUR_MS } from '@skipper/geo';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { NoteRow } from '../../components/planning/NoteRow';
import { describeStaleWind, formatNearbyTime } from '../../components/planning/planning-text';
import { joinDetails } from '../../format/details';
import { useRoundedTimeMs, useTimeZone } from '../../hooks/use-time';
import type { LegWind } from '../../services/planning/leg-wind';
import { useUnits } from '../../ui/units';
import { describeWindAngle } from './waypoint-text';

export function WindNote({ wind }: { wind: LegWind }): ReactNode {
  const units = useUnits();
  const timeZone = useTimeZone();
  const nowMs = useRoundedTimeMs(HOUR_MS);
  const { courseDeg, gustKn, windFromDeg } = wind;
  const formatSpeed = (speedKn: number): string => units.formatSpeed(speedKn, { fractionDigits: 0 }).text;
  const staleText = describeStaleWind(wind.source, nowMs);
  return (
    <NoteRow
      icon={Wind}
      color={staleText ? 'warning' : 'textSecondary'}
      title={joinDetails(
        `Wind ${formatCompassPoint(windFromDeg)} ${formatSpeed(wind.windSpeedKn)}`,
        courseDeg !== null && describeWindAngle(courseDeg, windFromDeg),
      )}
      detail={joinDetails(
        `At ${formatNearbyTime(wind.timeMs, nowMs, timeZone)}`,
        gustKn !== null && `gusts ${formatSpeed(gustKn)}`,
        !wind.isLegCovered && 'part of the leg has no forecast',
        staleText,
      )}
      isCompact
    />
  );
}
