import type { ReactNode } from 'react';
import type { Alarm } from '../services/alarms/alarm-state';
import { Text } from '../ui/text/Text';

export function AlarmBodyText({ alarm }: { alarm: Pick<Alarm, 'body'> }): ReactNode {
  return (
    <Text size="heading" weight="strong" align="center">
      {alarm.body}
    </Text>
  );
}
