import type { Position } from '@skipper/geo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '../layout/Stack';
import { useWindowLayout } from '../layout/WindowLayout';
import { FontScaleLimit } from '../theme/FontScaleLimit';
import { FieldError, FieldLabel, type FieldLabelProps } from './FieldText';
import { InputBox, type InputBoxProps } from './InputBox';
import type { Field } from './use-field';

/** Shows the longest position format whole at a font scale of 1. */
const POSITION_FIELD_WIDTH_DP = 256;

interface TextFieldProps<Value> extends FieldLabelProps, InputBoxProps {
  readonly field: Field<Value>;
  /** Limits the font scale of the typed text, so that a value of known length is shown whole. */
  readonly maximumInputScale?: number;
}

export function TextField<Value>({
  label,
  hint,
  field,
  maximumInputScale = Infinity,
  onBlur,
  ...props
}: TextFieldProps<Value>): ReactNode {
  return (
    <Column gap="xs">
      <View>
        <FieldLabel label={label} hint={hint} />
      </View>
      <FontScaleLimit maximum={maximumInputScale}>
        <InputBox
          {...props}
          label={label}
          value={field.input.text}
          isInvalid={field.errorMessage !== null}
          onChangeText={(text) => {
            field.setInput({ text });
            props.onChangeText?.(text);
          }}
          onBlur={() => {
            if (field.isEdited) field.showError();
            onBlur?.();
          }}
        />
      </FontScaleLimit>
      <FieldError message={field.errorMessage} />
    </Column>
  );
}

/** Takes typed or pasted coordinates, or a map link. */
export function PositionField(props: TextFieldProps<Position>): ReactNode {
  const { contentWidthDp } = useWindowLayout();
  return (
    <TextField
      maximumInputScale={Math.max(1, contentWidthDp / POSITION_FIELD_WIDTH_DP)}
      hint="Type or paste, such as 50 09.2N 5 01.0W"
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}
