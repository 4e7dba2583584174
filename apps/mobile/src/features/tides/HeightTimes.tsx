import type { TimeRange } from '@skipper/geo';
import { findHeightBounds, findHeightCrossings, type TideSource } from '@skipper/tides';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo, type ReactNode } from 'react';
import { createTideHeightFormat } from '../../components/tides/tide-formats';
import { formatPredictedTime, getEventRange } from '../../components/tides/tide-text';
import { Chip } from '../../ui/controls/Chip';
import { NumberField } from '../../ui/fields/NumberField';
import { useField } from '../../ui/fields/use-field';
import { Section } from '../../ui/layout/Section';
import { Row } from '../../ui/layout/Stack';
import { Caption } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';
import { EXTREME_ICONS } from './extreme-icons';

const CROSSING_CHIPS = {
  rising: { text: 'rising', icon: ArrowUp },
  falling: { text: 'falling', icon: ArrowDown },
  high: { text: 'high water', icon: EXTREME_ICONS.high },
  low: { text: 'low water', icon: EXTREME_ICONS.low },
} as const;

export const HeightTimes = memo(function HeightTimes({
  source,
  range,
}: {
  source: TideSource;
  range: TimeRange;
}): ReactNode {
  const field = useField(createTideHeightFormat(useUnits()));
  const heightM = field.value;
  const crossings = heightM === null ? [] : findHeightCrossings(source, heightM, getEventRange(range));

  function describeResult(): string | null {
    if (heightM === null)
      return field.isValid ? 'Enter a height to see when the tide reaches it.' : 'Check the height.';
    const bounds = findHeightBounds(source, range);
    if (!bounds) return 'Only times between your almanac entries are listed.';
    if (crossings.length > 0) return null;
    return `The tide stays ${bounds.highest.heightM < heightM ? 'below' : 'above'} that height all day.`;
  }

  const resultText = describeResult();
  return (
    <Section title="Times of a height">
      <NumberField label="Height" field={field} />
      <Row canWrap>
        {crossings.map(({ timestampMs, type }) => (
          <Chip
            key={timestampMs}
            tone="accent"
            icon={CROSSING_CHIPS[type].icon}
            text={`${formatPredictedTime(timestampMs, source.timeZone)} ${CROSSING_CHIPS[type].text}`}
          />
        ))}
        {resultText ? <Caption>{resultText}</Caption> : null}
      </Row>
    </Section>
  );
});
