import { addDays, formatDate, getDayRange, type TimeRange } from '@skipper/geo';
import type { TideSource } from '@skipper/tides';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatPredictedTime, getEventRange } from '../../components/tides/tide-text';
import { formatRangeOffset } from '../../format/date-time';
import { Section } from '../../ui/layout/Section';
import { Column, Row } from '../../ui/layout/Stack';
import { Icon } from '../../ui/text/Icon';
import { Caption, Text } from '../../ui/text/Text';
import { useTheme } from '../../ui/theme/theme';
import { SPACING_DP, STROKE_WIDTH_DP } from '../../ui/theme/tokens';
import { useUnits } from '../../ui/units';
import { EXTREME_ICONS } from './extreme-icons';

const DAY_COUNT = 7;

function DayRow({ source, range }: { source: TideSource; range: TimeRange }): ReactNode {
  const { colors, fontScale } = useTheme();
  const units = useUnits();
  const { timeZone } = source;
  const dateText = formatDate(range.startMs, timeZone);
  const cells = source.findExtremes(getEventRange(range)).map(({ timestampMs, heightM, type }) => ({
    type,
    timeText: formatPredictedTime(timestampMs, timeZone),
    height: units.formatLength(heightM),
  }));
  const spokenCells = cells.map(({ type, timeText, height }) => `${type} water ${timeText}, ${height.spokenText}`);
  return (
    <Column
      accessible
      role="group"
      aria-label={[dateText, ...spokenCells].join(', ')}
      gap="xs"
      style={{ paddingTop: SPACING_DP.sm, borderTopWidth: STROKE_WIDTH_DP.grid, borderColor: colors.divider }}
    >
      <Row justify="space-between" canWrap>
        <Caption weight="strong" color="text">
          {dateText}
        </Caption>
        <Caption>{cells.length === 0 ? 'No high or low water' : formatRangeOffset(range, timeZone)}</Caption>
      </Row>
      <Row gap="none" canWrap>
        {cells.map(({ type, timeText, height }, index) => (
          <View key={index} style={{ width: '25%', minWidth: 72 * fontScale }}>
            <Text weight="bold" color={type === 'high' ? 'accent' : 'text'}>
              {timeText}
            </Text>
            <Row gap="none">
              <Icon icon={EXTREME_ICONS[type]} size="inline" color="textSecondary" />
              <Caption>{height.text}</Caption>
            </Row>
          </View>
        ))}
      </Row>
    </Column>
  );
}

export const WeekTable = memo(function WeekTable({
  source,
  isoDate,
}: {
  source: TideSource;
  isoDate: string;
}): ReactNode {
  const ranges = Array.from({ length: DAY_COUNT }, (_, dayIndex) =>
    getDayRange(addDays(isoDate, dayIndex), source.timeZone),
  ).filter((range) => source.station !== null || source.findExtremes(range).length > 0);
  return ranges.length === 0 ? null : (
    <Section title="Week’s table">
      {ranges.map((range) => (
        <DayRow key={range.startMs} source={source} range={range} />
      ))}
    </Section>
  );
});
