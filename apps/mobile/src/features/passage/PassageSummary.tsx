import {
  formatClockTime,
  formatDate,
  formatDuration,
  formatUtcOffset,
  METERS_PER_NM,
  roundToMinuteMs,
} from '@skipper/geo';
import type { ReactNode } from 'react';
import { createQuantity, formatBearing } from '../../format/unit-formatter';
import { useTimeZone } from '../../hooks/use-time';
import type { PassagePlan } from '../../services/navigation/passage-plan';
import { Card } from '../../ui/layout/Card';
import { Row } from '../../ui/layout/Stack';
import { Readout, ReadoutRow } from '../../ui/text/Readout';
import { Caption, Text } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';
import type { LivePlan } from './use-live-plan';

function Totals({ plan, distanceLabel }: { plan: PassagePlan; distanceLabel: string }): ReactNode {
  const timeZone = useTimeZone();
  const distance = useUnits().formatDistance(plan.distanceNm);
  const etaMs = plan.arrivalMs && roundToMinuteMs(plan.arrivalMs);
  return (
    <>
      <Row justify="space-between" align="flex-end">
        <Readout
          label="ETA"
          size="medium"
          widthShare={0.5}
          quantity={createQuantity(etaMs ? formatClockTime(etaMs, timeZone) : null)}
        />
        <Readout
          label={distanceLabel}
          size="medium"
          color="accent"
          align="right"
          widthShare={0.5}
          quantity={distance}
        />
      </Row>
      <Caption color={etaMs ? 'textSecondary' : 'warning'}>
        {etaMs
          ? `${formatDate(etaMs, timeZone)} · ${formatUtcOffset(etaMs, timeZone)} · ${formatDuration(plan.durationMs ?? 0)}`
          : 'ETA unavailable'}
      </Caption>
    </>
  );
}

export function PlannedSummary({ plan }: { plan: PassagePlan | null }): ReactNode {
  return (
    <Card isInstrument style={{ gap: 0 }}>
      {plan ? (
        <Totals plan={plan} distanceLabel="Total distance" />
      ) : (
        <Text>Add your starting point and at least one more waypoint.</Text>
      )}
    </Card>
  );
}

export function LiveSummary({ plan }: { plan: LivePlan | null }): ReactNode {
  const units = useUnits();
  if (!plan) {
    return (
      <Card isInstrument>
        <Text>ETA unavailable: waiting for a GPS fix.</Text>
      </Card>
    );
  }
  const { activeLeg, crossTrackNm, hasCurrentFix } = plan;
  const leg = plan.legs[activeLeg.index];
  return (
    <Card isInstrument style={{ gap: 2 }}>
      <Totals plan={plan} distanceLabel="To go" />
      <Text weight="strong" color={hasCurrentFix ? 'ok' : 'warning'} numberOfLines={2}>
        {`${hasCurrentFix ? `SOG ${units.formatSpeed(plan.sogKn).text}` : 'No GPS: last known'} · next ${activeLeg.to.name}`}
      </Text>
      <ReadoutRow
        readouts={[
          { label: 'Bearing', quantity: formatBearing(leg?.bearingDeg) },
          { label: 'Distance', quantity: units.formatDistance(leg?.distanceNm) },
          {
            label: `Off track, ${crossTrackNm < 0 ? 'port' : 'stbd'}`,
            quantity: units.formatRange(Math.abs(crossTrackNm) * METERS_PER_NM),
          },
        ]}
      />
    </Card>
  );
}
