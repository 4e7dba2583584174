import { InputError } from '@skipper/geo';
import { useState } from 'react';
import * as v from 'valibot';

/** What a field's controls hold. Only a length has inches, and only a signed number has a sign switch. */
export interface FieldInput {
  readonly text: string;
  readonly inchesText?: string;
  readonly isNegative?: boolean;
}

/** The rules of one kind of input. */
export interface FieldFormat<Value> {
  /** Throws InputError or ValiError, whose message is shown under the field. Never receives empty input. */
  parseInput(input: FieldInput): Value;
  formatValue(value: Value): FieldInput;
}

export interface Field<Value, Format = FieldFormat<Value>> {
  readonly format: Format;
  readonly input: FieldInput;
  /** null when the input is empty or invalid. A value that was not typed keeps its full precision. */
  readonly value: Value | null;
  readonly isValid: boolean;
  readonly isEdited: boolean;
  /** null until the field has lost focus or readFieldValues has run. */
  readonly errorMessage: string | null;
  setInput(input: FieldInput): void;
  setValue(value: Value | null): void;
  /** Returns to defaultValue. */
  resetField(): void;
  showError(): void;
}

interface FieldOptions<Value> {
  /** The field follows this value until the user edits it. */
  readonly defaultValue?: Value | null;
  /** Makes the field required, and says what to enter. */
  readonly requiredMessage?: string;
}

function parseField<Value>(format: FieldFormat<Value>, input: FieldInput): { value: Value | null; error?: string } {
  if (input.text.trim() === '' && !input.inchesText?.trim()) return { value: null };
  try {
    return { value: format.parseInput(input) };
  } catch (error) {
    if (error instanceof InputError || v.isValiError(error)) return { value: null, error: error.message };
    throw error;
  }
}

export function useField<Value, Format>(
  format: Format & FieldFormat<Value>,
  { defaultValue = null, requiredMessage }: FieldOptions<NoInfer<Value>> = {},
): Field<Value, Format> {
  const [edit, setEdit] = useState<{ input: FieldInput } | { value: Value | null } | null>(null);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const source = edit ?? { value: defaultValue };
  const { value, error } = 'input' in source ? parseField(format, source.input) : { ...source, error: undefined };
  const errorMessage = error ?? (value === null ? requiredMessage : undefined) ?? null;
  const formatInput = (): FieldInput => (value === null ? { text: '' } : format.formatValue(value));

  function applyEdit(nextEdit: typeof edit): void {
    setEdit(nextEdit);
    setIsErrorShown(false);
  }

  return {
    format,
    value,
    input: 'input' in source ? source.input : formatInput(),
    isValid: errorMessage === null,
    isEdited: edit !== null,
    errorMessage: isErrorShown ? errorMessage : null,
    setInput: (input) => applyEdit({ input }),
    setValue: (nextValue) => applyEdit({ value: nextValue }),
    resetField: () => applyEdit(null),
    showError: () => setIsErrorShown(true),
  };
}

type FieldSet = Record<string, Pick<Field<unknown>, 'isValid' | 'showError' | 'value'>>;
type FieldValues<Fields extends FieldSet> = { [Name in keyof Fields]: Fields[Name]['value'] };
type CompleteValues<Fields extends FieldSet> = { [Name in keyof Fields]: NonNullable<Fields[Name]['value']> };

function collectValues<Fields extends FieldSet>(fields: Fields): FieldValues<Fields> {
  return Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, field.value])) as FieldValues<Fields>;
}

/** For saving a form: returns the values. If a field is invalid, shows every error and throws InputError. */
export function readFieldValues<Fields extends FieldSet>(fields: Fields): FieldValues<Fields> {
  for (const field of Object.values(fields)) field.showError();
  if (Object.values(fields).some((field) => !field.isValid)) throw new InputError('Check the marked fields.');
  return collectValues(fields);
}

/** For a calculator: returns the values when every field has one, or else the name of the first that has none. */
export function getCompleteValues<Fields extends FieldSet>(
  fields: Fields,
): { values: CompleteValues<Fields>; missingName: null } | { values: null; missingName: keyof Fields } {
  const missingName = Object.keys(fields).find((name) => fields[name]?.value === null);
  if (missingName !== undefined) return { values: null, missingName };
  return { values: collectValues(fields) as CompleteValues<Fields>, missingName: null };
}
