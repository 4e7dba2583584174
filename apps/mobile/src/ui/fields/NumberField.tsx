import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../controls/Button';
import { Choice } from '../controls/Choice';
import { Column, Row } from '../layout/Stack';
import { useTheme } from '../theme/theme';
import { FieldError, FieldLabel, type FieldLabelProps } from './FieldText';
import { InputBox } from './InputBox';
import type { NumberFormat } from './number-formats';
import type { Field } from './use-field';

const LABEL_WIDTH_DP = 110;
const CONTROLS_WIDTH_DP = 224;
const WHOLE_NUMBER_PATTERN = /^\s*\d*\s*$/;

export type NumberFieldState = Field<number, NumberFormat>;

export function NumberField({ label, hint, field }: FieldLabelProps & { readonly field: NumberFieldState }): ReactNode {
  const { fontScale } = useTheme();
  const { format, input, value } = field;
  const { hasInches, signLabels } = format;
  const isNegative = input.isNegative === true || (value ?? 0) < 0;
  const inputProps = {
    isFlexible: true,
    inputMode: 'decimal',
    returnKeyType: 'done',
    selectTextOnFocus: true,
    isInvalid: field.errorMessage !== null,
    typography: { size: input.text.length > 4 ? 'body' : 'title', weight: 'bold', align: 'right' },
    onBlur: () => field.isEdited && field.showError(),
  } as const;

  // The steppers change the number on show, which for a negative value is its magnitude.
  function renderStepper(direction: 1 | -1): ReactNode {
    const valueDirection = direction === (isNegative ? -1 : 1) ? 1 : -1;
    return (
      <IconButton
        variant="secondary"
        icon={direction === 1 ? Plus : Minus}
        label={`${direction === 1 ? 'Increase' : 'Decrease'} ${label.toLowerCase()}`}
        onPress={() => field.setValue(format.computeNextValue(value, valueDirection))}
      />
    );
  }

  function setSign(shouldBeNegative: boolean): void {
    if (!shouldBeNegative && value !== null && value < 0) field.setInput(format.formatValue(-value));
    else field.setInput({ ...input, isNegative: shouldBeNegative });
  }

  return (
    <Column gap="xs">
      <Row canWrap gap="xs">
        <View style={{ flexGrow: 100, flexShrink: 1, flexBasis: LABEL_WIDTH_DP * fontScale }}>
          <FieldLabel label={label} hint={hint} />
        </View>
        <Row gap="xs" style={{ flexGrow: 1, flexShrink: 1, flexBasis: CONTROLS_WIDTH_DP * fontScale }}>
          {!hasInches && renderStepper(-1)}
          <InputBox
            {...inputProps}
            label={label}
            unit={format.unit}
            value={input.text}
            onChangeText={(text) =>
              field.setInput({ ...input, text, inchesText: WHOLE_NUMBER_PATTERN.test(text) ? input.inchesText : '' })
            }
          />
          {hasInches ? (
            <InputBox
              {...inputProps}
              label={`Inches of ${label.toLowerCase()}`}
              unit="in"
              value={input.inchesText ?? ''}
              onChangeText={(inchesText) => field.setInput({ ...input, inchesText })}
            />
          ) : (
            renderStepper(1)
          )}
        </Row>
      </Row>
      <FieldError message={field.errorMessage} />
      {signLabels && (
        <Choice
          label={`Sign of ${label.toLowerCase()}`}
          isLabelHidden
          options={[
            { value: false, label: signLabels.positive },
            { value: true, label: signLabels.negative },
          ]}
          value={isNegative}
          onChange={setSign}
        />
      )}
    </Column>
  );
}
