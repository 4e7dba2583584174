import type { ReactNode } from 'react';
import { Text } from '../text/Text';
import { Column } from './Stack';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column>
      <Text role="heading" aria-level={2} weight="bold">
        {title}
      </Text>
      {children}
    </Column>
  );
}
