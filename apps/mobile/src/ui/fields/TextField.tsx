import type { Position } from '@skipper/geo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '../layout/Stack';
import { FieldError, FieldLabel, type FieldLabelProps } from './FieldText';
import { InputBox, type InputBoxProps } from './InputBox';
import type { Field } from './use-field';

interface TextFieldProps<Value> extends FieldLabelProps, InputBoxProps {
  readonly field: Field<Value>;
}

export function TextField<Value>({ label, hint, field, onBlur, ...props }: TextFieldProps<Value>): ReactNode {
  return (
    <Column gap="xs">
      <View>
        <FieldLabel label={label} hint={hint} />
      </View>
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
      <FieldError message={field.errorMessage} />
    </Column>
  );
}

/** Takes typed or pasted coordinates, or a map link. */
export function PositionField(props: TextFieldProps<Position>): ReactNode {
  return (
    <TextField
      hint="Type or paste, such as 50 09.2N 5 01.0W"
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}
