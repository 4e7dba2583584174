import { useEffect, useEffectEvent } from 'react';
import { useField, type Field, type FieldFormat } from '../../ui/fields/use-field';

/** A text field that passes each valid edit to saveText. */
export function useAutosavedField(
  format: FieldFormat<string>,
  storedText: string | undefined,
  saveText: (text: string) => void,
): Field<string> {
  const field = useField(format, { defaultValue: storedText });
  const editedText = field.isEdited && field.isValid ? (field.value ?? '') : null;
  const handleEdit = useEffectEvent(saveText);
  useEffect(() => {
    if (editedText !== null) handleEdit(editedText);
  }, [editedText]);
  return field;
}
