import { computeAlarmDistanceM } from '@skipper/anchor';
import { formatAge } from '@skipper/geo';
import type { ReactNode } from 'react';
import { computeAgeMs } from '../../services/runtime/time';
import { Chip } from '../../ui/controls/Chip';
import { useAnnouncement } from '../../ui/feedback/use-announcement';
import { Column, Row } from '../../ui/layout/Stack';
import { useWindowLayout } from '../../ui/layout/WindowLayout';
import { Readout } from '../../ui/text/Readout';
import { Caption } from '../../ui/text/Text';
import { FontScaleLimit } from '../../ui/theme/FontScaleLimit';
import { useTheme } from '../../ui/theme/theme';
import { useUnits } from '../../ui/units';
import type { AnchorStatus } from './use-anchor-status';

/** The distance and the state share one row, which is all that the sheet shows at its lowest. */
const STATE_WIDTH_DP = 146;
const MAXIMUM_FONT_SCALE = 1.3;

interface DistanceSummaryProps {
  readonly status: AnchorStatus;
  readonly distanceM: number | null;
  readonly radiusM: number | null;
  readonly size: 'medium' | 'large';
}

export function DistanceSummary({ status, distanceM, radiusM, size }: DistanceSummaryProps): ReactNode {
  const { fix, now, hasCurrentFix, isArmed, chip } = status;
  const { formatRange } = useUnits();
  const { contentWidthDp } = useWindowLayout();
  const stateWidthDp = STATE_WIDTH_DP * Math.min(useTheme().fontScale, MAXIMUM_FONT_SCALE);
  const currentColor = chip.tone === 'alarm' ? 'alarm' : 'text';
  useAnnouncement(chip.text);

  function describeLimit(): string {
    if (!fix) return 'Waiting for a good GPS fix';
    if (!hasCurrentFix) return `Last known, ${formatAge(computeAgeMs(fix.measuredAt, now))}`;
    const limit = formatRange(radiusM && computeAlarmDistanceM(radiusM, fix.accuracyM));
    return `${isArmed ? 'Rings' : 'Would ring'} beyond ${limit.text}`;
  }

  return (
    <FontScaleLimit maximum={MAXIMUM_FONT_SCALE}>
      <Row canWrap justify="space-between" style={{ rowGap: 0 }}>
        <Readout
          label="Distance to anchor"
          isLabelHidden
          size={size}
          widthShare={Math.max(0.38, 1 - stateWidthDp / contentWidthDp)}
          color={hasCurrentFix ? currentColor : 'textSecondary'}
          quantity={formatRange(distanceM)}
          spokenState={chip.text.toLowerCase()}
        />
        <Column align="flex-end" gap="xs" style={{ flexShrink: 1 }}>
          <Chip {...chip} isLarge />
          <Caption>{describeLimit()}</Caption>
        </Column>
      </Row>
    </FontScaleLimit>
  );
}
