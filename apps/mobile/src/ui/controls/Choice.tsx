import type { ReactNode } from 'react';
import { Column, Row } from '../layout/Stack';
import { Text } from '../text/Text';
import { useTheme } from '../theme/theme';
import { SPACING_DP, STROKE_WIDTH_DP } from '../theme/tokens';
import { Touchable } from './Touchable';

interface ChoiceProps<Value> {
  readonly label: string;
  readonly isLabelHidden?: boolean;
  /** text is the visible text, when it differs from label. */
  readonly options: readonly { readonly value: Value; readonly label: string; readonly text?: string }[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** A radio group drawn as a row of buttons. */
export function Choice<const Value>({ label, isLabelHidden, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { colors, isNight } = useTheme();
  return (
    <Column gap="xs">
      {!isLabelHidden && <Text weight="strong">{label}</Text>}
      <Row role="radiogroup" aria-label={label} gap="xs" align="stretch" canWrap>
        {options.map((option) => {
          const isSelected = option.value === value;
          const isFilled = isSelected && !isNight;
          return (
            <Touchable
              key={option.label}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              background={isFilled ? 'accent' : 'surface'}
              onPress={() => onChange(option.value)}
              style={{
                flexGrow: 1,
                justifyContent: 'center',
                maxWidth: '100%',
                paddingHorizontal: SPACING_DP.sm,
                borderWidth: STROKE_WIDTH_DP.series,
                borderColor: isSelected ? colors.accent : colors.surface,
              }}
            >
              <Text align="center" weight="strong" color={isFilled ? 'onAccent' : 'text'}>
                {option.text ?? option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}
