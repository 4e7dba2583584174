import { formatDate, formatWeekday } from '@skipper/geo';
import { extent } from 'd3-array';
import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTimeZone } from '../../hooks/use-time';
import { Touchable } from '../../ui/controls/Touchable';
import { Row } from '../../ui/layout/Stack';
import { Caption, Text } from '../../ui/text/Text';
import { useTheme } from '../../ui/theme/theme';
import { SPACING_DP, STROKE_WIDTH_DP } from '../../ui/theme/tokens';
import { useUnits } from '../../ui/units';
import type { ForecastDay } from './forecast-days';
import { formatWindSpeed, getWindColor } from './weather-text';

const DAY_STYLE = {
  flexGrow: 1,
  justifyContent: 'center',
  paddingHorizontal: 10,
  paddingVertical: SPACING_DP.sm,
  borderWidth: STROKE_WIDTH_DP.icon,
} as const;
const STRIP_STYLE = { height: 8, marginTop: SPACING_DP.xs, borderRadius: 4, overflow: 'hidden' } as const;

interface DaySelectorProps {
  readonly days: readonly ForecastDay[];
  readonly selectedDay: ForecastDay;
  readonly onSelect: (day: ForecastDay) => void;
}

export const DaySelector = memo(function DaySelector({ days, selectedDay, onSelect }: DaySelectorProps): ReactNode {
  const theme = useTheme();
  const units = useUnits();
  const timeZone = useTimeZone();

  function renderDay(day: ForecastDay): ReactNode {
    const [lowestKn, highestKn] = extent(day.series, ({ windSpeedKn }) => windSpeedKn);
    const [lowest, highest] = [formatWindSpeed(units, lowestKn), formatWindSpeed(units, highestKn)];
    const hasWind = highestKn !== undefined;
    return (
      <Touchable
        key={day.isoDate}
        role="radio"
        aria-checked={day === selectedDay}
        label={formatDate(day.startMs, timeZone) + (hasWind ? `, ${lowest.value} to ${highest.spokenText}` : '')}
        background="surface"
        style={[DAY_STYLE, { borderColor: theme.colors[day === selectedDay ? 'accent' : 'surface'] }]}
        onPress={() => onSelect(day)}
      >
        <Caption>{`${formatWeekday(day.startMs, timeZone)} ${Number(day.isoDate.slice(-2))}`}</Caption>
        {hasWind && (
          <>
            <Text weight="bold">
              {lowest.value === highest.value ? highest.text : `${lowest.value}–${highest.text}`}
            </Text>
            <Row gap="none" align="stretch" style={STRIP_STYLE}>
              {day.series.map(({ timeMs, windSpeedKn }) => (
                <View key={timeMs} style={{ flex: 1, backgroundColor: getWindColor(theme, windSpeedKn) }} />
              ))}
            </Row>
          </>
        )}
      </Touchable>
    );
  }

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Day"
      contentContainerStyle={{ flexGrow: 1, gap: SPACING_DP.sm }}
    >
      {days.map(renderDay)}
    </ScrollView>
  );
});
