import { formatClockTime, formatCompassPoint, formatDate } from '@skipper/geo';
import { groups } from 'd3-array';
import { memo, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createQuantity, type FormattedQuantity, type UnitFormatter } from '../../format/unit-formatter';
import { useTimeZone } from '../../hooks/use-time';
import { computeBeaufortForce, type Conditions } from '../../services/weather/conditions';
import { Section } from '../../ui/layout/Section';
import { Column, Row } from '../../ui/layout/Stack';
import { Caption, Text } from '../../ui/text/Text';
import { useTheme } from '../../ui/theme/theme';
import { SPACING_DP, STROKE_WIDTH_DP } from '../../ui/theme/tokens';
import { useUnits } from '../../ui/units';
import { formatWindSpeed, getWindColor } from './weather-text';

const TIME_COLUMN_WIDTH_DP = 44;

interface TableColumn {
  readonly title: string;
  readonly unit?: string;
  readonly widthDp: number;
  readonly quantity: keyof Conditions;
  readonly isColored?: boolean;
  formatValue(value: number): FormattedQuantity;
}

function listColumns(units: UnitFormatter): TableColumn[] {
  const { speed, length, pressure } = units.preferences;
  const speedColumn = { unit: speed, widthDp: 42, formatValue: (speedKn: number) => formatWindSpeed(units, speedKn) };
  const formatDirection = (directionDeg: number): FormattedQuantity => createQuantity(formatCompassPoint(directionDeg));
  const formatForce = (speedKn: number): FormattedQuantity => createQuantity(String(computeBeaufortForce(speedKn)));
  return [
    { title: 'From', widthDp: 44, quantity: 'windFromDeg', formatValue: formatDirection },
    { ...speedColumn, title: 'Wind', quantity: 'windSpeedKn', isColored: true },
    { ...speedColumn, title: 'Gusts', quantity: 'gustKn' },
    { title: 'Force', unit: 'Bft', widthDp: 42, quantity: 'windSpeedKn', formatValue: formatForce },
    { title: 'Waves', unit: length, widthDp: 48, quantity: 'waveHeightM', formatValue: units.formatLength },
    { title: 'Pressure', unit: pressure, widthDp: 62, quantity: 'pressureHpa', formatValue: units.formatPressure },
  ];
}

export const HourlyTable = memo(function HourlyTable(props: {
  series: readonly Conditions[];
  nowMs: number;
}): ReactNode {
  const { series, nowMs } = props;
  const theme = useTheme();
  const timeZone = useTimeZone();
  const columns = listColumns(useUnits()).filter(({ quantity }) => series.some((hour) => hour[quantity] !== null));
  const getCellStyle = (widthDp: number): object => ({ width: widthDp * theme.fontScale, flexGrow: 1, flexShrink: 0 });
  const rowStyle = {
    paddingVertical: SPACING_DP.xs,
    borderTopWidth: STROKE_WIDTH_DP.grid,
    borderColor: theme.colors.divider,
  };

  function renderRow(conditions: Conditions): ReactNode {
    const time = conditions.timeMs === nowMs ? 'Now' : formatClockTime(conditions.timeMs, timeZone);
    const cells = columns.map((column) => {
      const value = conditions[column.quantity];
      return { ...column, ...(typeof value === 'number' ? column.formatValue(value) : createQuantity(null)) };
    });
    const label = [time, ...cells.map(({ title, spokenText }) => `${title.toLowerCase()} ${spokenText}`)].join(', ');
    // Red text on the night wind scale has a contrast ratio under 4.5.
    const backgroundColor = theme.isNight ? undefined : getWindColor(theme, conditions.windSpeedKn);
    const coloredStyle = {
      backgroundColor,
      paddingVertical: 3,
      borderRadius: SPACING_DP.sm,
      overflow: 'hidden',
    } as const;
    return (
      <Row key={conditions.timeMs} accessible role="group" aria-label={label} gap="none" style={rowStyle}>
        <Caption style={getCellStyle(TIME_COLUMN_WIDTH_DP)}>{time}</Caption>
        {cells.map(({ title, value, widthDp, isColored }) => (
          <Text
            key={title}
            size={isColored ? 'body' : 'caption'}
            weight="strong"
            align="center"
            style={[getCellStyle(widthDp), isColored && coloredStyle]}
          >
            {value}
          </Text>
        ))}
      </Row>
    );
  }

  if (columns.length === 0) return null;
  return groups(series, ({ timeMs }) => formatDate(timeMs, timeZone)).map(([date, daySeries]) => (
    <Section key={date} title={date}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
        <Column gap="none" style={{ flexGrow: 1 }}>
          <Row aria-hidden gap="none" align="flex-start" style={{ paddingBottom: SPACING_DP.xs }}>
            <Caption style={getCellStyle(TIME_COLUMN_WIDTH_DP)}>Time</Caption>
            {columns.map(({ title, unit = '', widthDp }) => (
              <Caption key={title} align="center" style={getCellStyle(widthDp)}>{`${title}\n${unit}`}</Caption>
            ))}
          </Row>
          {daySeries.map(renderRow)}
        </Column>
      </ScrollView>
    </Section>
  ));
});
