import { formatCompassPoint } from '@skipper/geo';
import type { ReactNode } from 'react';
import { formatBearing } from '../../format/unit-formatter';
import { computeBeaufortForce, type Conditions } from '../../services/weather/conditions';
import { Card } from '../../ui/layout/Card';
import { Column, Row } from '../../ui/layout/Stack';
import { useWindowLayout } from '../../ui/layout/WindowLayout';
import { Readout } from '../../ui/text/Readout';
import { Caption } from '../../ui/text/Text';
import { SPACING_DP } from '../../ui/theme/tokens';
import { useUnits } from '../../ui/units';
import { formatWindSpeed } from './weather-text';
import { WindIcon } from './WindArrow';

/** Below this width the compass and the readouts shrink to stay in one row. */
const FULL_SIZE_WIDTH_DP = 350;

export function WindCard({ conditions }: { conditions: Conditions }): ReactNode {
  const units = useUnits();
  const { windSpeedKn, windFromDeg, gustKn } = conditions;
  const isNarrow = useWindowLayout().contentWidthDp < FULL_SIZE_WIDTH_DP;
  const widthShare = isNarrow ? 0.3 : 0.36;
  return (
    <Card isInstrument style={{ paddingVertical: SPACING_DP.md }}>
      <Row gap={isNarrow ? 'xs' : 'md'}>
        <WindIcon windFromDeg={windFromDeg} sizeDp={isNarrow ? 56 : 80} color="accent" hasCompass />
        <Row isFlexible canWrap justify="space-between">
          <Column gap="none" style={{ maxWidth: '100%' }}>
            <Caption>
              {windFromDeg === null
                ? 'Wind'
                : `From ${formatCompassPoint(windFromDeg)} ${formatBearing(windFromDeg).text}`}
            </Caption>
            <Readout
              label="Wind"
              isLabelHidden
              size="medium"
              widthShare={widthShare}
              quantity={formatWindSpeed(units, windSpeedKn)}
              spokenState={windSpeedKn === null ? undefined : `force ${computeBeaufortForce(windSpeedKn)}`}
            />
          </Column>
          {gustKn !== null && (
            <Readout
              label="Gusts"
              size="medium"
              color="warning"
              widthShare={widthShare}
              quantity={formatWindSpeed(units, gustKn)}
            />
          )}
        </Row>
      </Row>
    </Card>
  );
}
