import { computeBearingDeg, computeDistanceM, formatAge, HOUR_MS, MINUTE_MS } from '@skipper/geo';
import { memo, type ReactNode } from 'react';
import { ReadinessIssues } from '../../components/ReadinessIssues';
import { createQuantity, formatBearing } from '../../format/unit-formatter';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useNow } from '../../hooks/use-time';
import type { AnchorWatch } from '../../services/anchor/anchor-repository';
import { insertGaps } from '../../ui/charts/chart-scales';
import { Sparkline } from '../../ui/charts/Sparkline';
import { Column, Row } from '../../ui/layout/Stack';
import { ReadoutRow } from '../../ui/text/Readout';
import { Caption } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';
import { DistanceSummary } from './DistanceSummary';
import { OutlookButton } from './OutlookButton';
import { SharingFault } from './SharePanel';
import { SoundTest } from './SoundTest';
import type { AnchorStatus } from './use-anchor-status';

const SHORT_SPAN_MS = 10 * MINUTE_MS;

const DistanceHistory = memo(function DistanceHistory({ watch }: { watch: AnchorWatch }): ReactNode {
  const track = useStore(useServices().anchorTrack);
  const endMs = useNow(MINUTE_MS).timeMs;
  const radius = useUnits().formatRange(watch.radiusM);
  const spanMs = endMs - (watch.armedAtMs ?? endMs) < SHORT_SPAN_MS ? SHORT_SPAN_MS : HOUR_MS;
  const points = track
    .filter(({ timestampMs }) => timestampMs >= endMs - spanMs && timestampMs <= endMs)
    .map((point) => ({ timestampMs: point.timestampMs, value: computeDistanceM(watch, point) }));
  return (
    <Column gap="none">
      <Sparkline
        label={`Recent distance to the anchor, against the radius of ${radius.spokenText}`}
        heightDp={52}
        startMs={endMs - spanMs}
        endMs={endMs}
        dotMs={points.at(-1)?.timestampMs ?? endMs}
        series={[{ points: insertGaps(points, MINUTE_MS) }]}
        includedValues={[0]}
        limits={[{ value: watch.radiusM, label: radius.text, color: 'alarm' }]}
      />
      <Row justify="space-between">
        <Caption>{formatAge(spanMs)}</Caption>
        <Caption>Now</Caption>
      </Row>
    </Column>
  );
});

export function WatchPanel({ status, watch }: { status: AnchorStatus; watch: AnchorWatch }): ReactNode {
  const units = useUnits();
  const fix = status.hasCurrentFix ? status.fix : null;
  const accuracy = units.formatRange(fix?.accuracyM);
  return (
    <>
      <DistanceSummary status={status} distanceM={status.distanceM} radiusM={watch.radiusM} size="large" />
      <ReadinessIssues issues={status.issues} />
      <SharingFault />
      <DistanceHistory watch={watch} />
      <ReadoutRow
        readouts={[
          { label: 'Anchor bears', quantity: formatBearing(fix && computeBearingDeg(fix, watch)) },
          { label: 'GPS accuracy', quantity: createQuantity(fix && `±${accuracy.value}`, accuracy.unit) },
          { label: 'Rode out', quantity: units.formatRange(watch.rodeM) },
        ]}
      />
      <OutlookButton />
      <Caption>{`Anchor at ${units.formatPosition(watch, 1)}`}</Caption>
      <SoundTest />
    </>
  );
}
