import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout/Stack';
import { Icon, type IconComponent } from '../../ui/text/Icon';
import { Caption, Text } from '../../ui/text/Text';
import type { ColorName } from '../../ui/theme/theme';

interface NoteRowProps {
  readonly icon: IconComponent;
  readonly color: ColorName;
  readonly title: string;
  readonly detail: string;
  readonly isCompact?: boolean;
}

export function NoteRow({ icon, color, title, detail, isCompact }: NoteRowProps): ReactNode {
  return (
    <Row accessible role="group" aria-label={`${title}, ${detail}`} gap="md">
      <Icon icon={icon} color={color} />
      <Column gap="none" isFlexible>
        <Text size={isCompact ? 'caption' : 'body'} weight="bold">
          {title}
        </Text>
        <Caption color={color}>{detail}</Caption>
      </Column>
    </Row>
  );
}
