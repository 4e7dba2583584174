import { formatCompassPoint, formatDate, formatUtcOffset, HOUR_MS } from '@skipper/geo';
import type { GribConditions, GribLayer, GribSummary } from '@skipper/grib';
import type { ReactNode } from 'react';
import { ColorLegend } from '../../components/weather/ColorLegend';
import { formatDayTime } from '../../components/weather/weather-text';
import { joinDetails } from '../../format/details';
import { formatCompactNumber, type FormattedQuantity, type UnitFormatter } from '../../format/unit-formatter';
import { useTimeZone } from '../../hooks/use-time';
import { Column, Row } from '../../ui/layout/Stack';
import { Readout } from '../../ui/text/Readout';
import { Caption, Text } from '../../ui/text/Text';
import { useTheme } from '../../ui/theme/theme';
import { useUnits } from '../../ui/units';
import { getLayerColors, LAYER_STYLES } from './layer-styles';

interface PointSummaryProps {
  readonly summary: GribSummary;
  readonly layer: GribLayer;
  readonly positionName: string;
  readonly conditions: GribConditions | undefined;
  readonly timeMs: number;
}

/** '22 kn WNW', or for a current '1.2 kn to NE' */
function formatLayerValue(
  units: UnitFormatter,
  layer: GribLayer,
  conditions: GribConditions | undefined,
): FormattedQuantity {
  const { quantity, directionQuantity, formatValue } = LAYER_STYLES[layer];
  const value = conditions?.[quantity] ?? null;
  const directionDeg = directionQuantity && conditions?.[directionQuantity];
  const formatted = formatValue(units, value);
  if (value === null || typeof directionDeg !== 'number') return formatted;
  const point = formatCompassPoint(directionDeg);
  const suffix = layer === 'current' ? ` to ${point}` : ` ${point}`;
  const spokenText = `${formatted.spokenText} ${layer === 'current' ? 'to' : 'from'} ${point}`;
  return { ...formatted, unit: formatted.unit + suffix, text: formatted.text + suffix, spokenText };
}

export function PointSummary({ summary, layer, positionName, conditions, timeMs }: PointSummaryProps): ReactNode {
  const theme = useTheme();
  const units = useUnits();
  const timeZone = useTimeZone();
  const { title, lowerBounds, formatValue } = LAYER_STYLES[layer];
  const forecastHours = formatCompactNumber((timeMs - summary.referenceTimeMs) / HOUR_MS, 0);
  const date = formatDate(timeMs, timeZone).replace(/^\S+ /, '');
  const otherValues = summary.layers
    .filter((name) => name !== layer && typeof conditions?.[LAYER_STYLES[name].quantity] === 'number')
    .map((name) =>
      `${LAYER_STYLES[name].title} ${formatLayerValue(units, name, conditions).text}`.replaceAll(' ', '\u00a0'),
    );
  return (
    <>
      <Column gap="none">
        <Caption aria-hidden>{`${title} at ${positionName}`}</Caption>
        <Row canWrap justify="space-between" gap="none">
          <Readout
            label={`${title} at ${positionName}`}
            isLabelHidden
            size="medium"
            widthShare={0.5}
            quantity={formatLayerValue(units, layer, conditions)}
          />
          <Column gap="none" align="flex-end" style={{ flexGrow: 1, maxWidth: '100%' }}>
            <Text size="heading" weight="bold">
              {formatDayTime(timeMs, timeZone)}
            </Text>
            <Caption>{joinDetails(date, formatUtcOffset(timeMs, timeZone), `+${forecastHours} h`)}</Caption>
          </Column>
        </Row>
      </Column>
      <ColorLegend
        colors={getLayerColors(theme, layer)}
        labels={lowerBounds.map((bound) =>
          layer === 'pressure' && bound === 0 ? '' : formatValue(units, bound).value,
        )}
        unit={formatValue(units, 0).unit}
      />
      {otherValues.length > 0 && <Caption color="text">{joinDetails(...otherValues)}</Caption>}
    </>
  );
}
