import { memo, type ReactNode } from 'react';
import { Caption, Text } from '../text/Text';

export interface FieldLabelProps {
  readonly label: string;
  /** Says what the field takes, or where its value comes from. */
  readonly hint?: string;
}

export const FieldLabel = memo(function FieldLabel({ label, hint }: FieldLabelProps): ReactNode {
  return (
    <>
      <Text weight="strong">{label}</Text>
      {hint ? <Caption>{hint}</Caption> : null}
    </>
  );
});

export function FieldError({ message }: { message: string | null }): ReactNode {
  return message ? (
    <Text role="alert" size="caption" weight="strong" color="alarm">
      {message}
    </Text>
  ) : null;
}
