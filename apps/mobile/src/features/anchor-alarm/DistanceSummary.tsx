import { computeAlarmDistanceM } from '@skipper/anchor';
import { formatAge } from '@skipper/geo';
import type { ReactNode } from 'react';
import { computeAgeMs } from '../../services/runtime/time';
import { Chip } from '../../ui/controls/Chip';
import { useAnnouncement } from '../../ui/feedback/use-announcement';
import { Column, Row } from '../../ui/layout/Stack';
import { Readout } from '../../ui/text/Readout';
import { Caption } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';
import type { AnchorStatus } from './use-anchor-status';

interface DistanceSummaryProps {
  readonly status: AnchorStatus;
  readonly distanceM: number | null;
  readonly radiusM: number | null;
  readonly size: 'medium' | 'large';
}

export function DistanceSummary({ status, distanceM, radiusM, size }: DistanceSummaryProps): ReactNode {
  const { fix, now, hasCurrentFix, isArmed, chip } = status;
  const { formatRange } = useUnits();
  const currentColor = chip.tone === 'alarm' ? 'alarm' : 'text';
  useAnnouncement(chip.text);

  function describeLimit(): string {
    if (!fix) return 'Waiting for a good GPS fix';
    if (!hasCurrentFix) return `Last known, ${formatAge(computeAgeMs(fix.measuredAt, now))}`;
    const limit = formatRange(radiusM && computeAlarmDistanceM(radiusM, fix.accuracyM));
    return `${isArmed ? 'Rings' : 'Would ring'} beyond ${limit.text}`;
  }

  return (
    <Row canWrap justify="space-between" style={{ rowGap: 0 }}>
      <Readout
        label="Distance to anchor"
        isLabelHidden
        size={size}
        widthShare={0.55}
        color={hasCurrentFix ? currentColor : 'textSecondary'}
        quantity={formatRange(distanceM)}
        spokenState={chip.text.toLowerCase()}
      />
      <Column align="flex-end" gap="xs" style={{ flexShrink: 1 }}>
        <Chip {...chip} isLarge />
        <Caption>{describeLimit()}</Caption>
      </Column>
    </Row>
  );
}
