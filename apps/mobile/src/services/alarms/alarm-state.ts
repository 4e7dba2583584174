import type { AlarmSound } from '../../platform/alarm-player';
import type { NotificationId } from './notification-service';

/** A higher priority takes the screen and chooses the sound. */
export const ALARM_PRIORITY = { danger: 3, monitoringLost: 2, caution: 1 } as const;

export interface AlarmDefinition {
  readonly id: NotificationId;
  readonly title: string;
  readonly body: string;
  readonly sound: AlarmSound;
  readonly priority: (typeof ALARM_PRIORITY)[keyof typeof ALARM_PRIORITY];
  /** An acknowledged alarm rings again after this delay while its cause lasts. Absent: only after the cause clears. */
  readonly repeatDelayMs?: number;
  /** Replaces title on the banner of the acknowledged alarm. */
  readonly acknowledgedTitle?: string;
}

/** An alarm exists while it rings or its cause lasts: it keeps ringing after the cause has cleared. */
export interface Alarm extends AlarmDefinition {
  readonly isRinging: boolean;
  readonly isCauseActive: boolean;
  readonly repeatAtMonotonicMs: number | null;
}

export type AlarmAction =
  | { readonly type: 'raise'; readonly definition: AlarmDefinition }
  | { readonly type: 'clear' | 'remove'; readonly id: string }
  | { readonly type: 'acknowledge'; readonly id: string; readonly monotonicTimeMs: number }
  | { readonly type: 'tick'; readonly monotonicTimeMs: number };

const RINGING_STATE = { isRinging: true, isCauseActive: true, repeatAtMonotonicMs: null };

const comparePriorities = (left: Alarm, right: Alarm): number => right.priority - left.priority;

function reduceAlarm(alarm: Alarm, action: AlarmAction): Alarm | null {
  if (action.type === 'tick') {
    const isDue = alarm.repeatAtMonotonicMs !== null && action.monotonicTimeMs >= alarm.repeatAtMonotonicMs;
    return isDue ? { ...alarm, ...RINGING_STATE } : alarm;
  }
  if (action.type === 'raise') {
    const { definition } = action;
    if (definition.id !== alarm.id) return alarm;
    if (!alarm.isCauseActive) return { ...definition, ...RINGING_STATE };
    const isUnchanged = (['title', 'body', 'sound', 'priority'] as const).every(
      (key) => definition[key] === alarm[key],
    );
    return isUnchanged ? alarm : { ...alarm, ...definition };
  }
  if (action.id !== alarm.id) return alarm;
  switch (action.type) {
    case 'remove':
      return null;
    case 'clear':
      if (!alarm.isRinging) return null;
      return alarm.isCauseActive ? { ...alarm, isCauseActive: false } : alarm;
    case 'acknowledge': {
      if (!alarm.isRinging) return alarm;
      if (!alarm.isCauseActive) return null;
      const repeatAtMonotonicMs = alarm.repeatDelayMs ? action.monotonicTimeMs + alarm.repeatDelayMs : null;
      return { ...alarm, isRinging: false, repeatAtMonotonicMs };
    }
  }
}

/** Returns the alarms by descending priority; the same array when action changes nothing. */
export function reduceAlarms(alarms: readonly Alarm[], action: AlarmAction): readonly Alarm[] {
  if (action.type === 'raise' && !alarms.some(({ id }) => id === action.definition.id)) {
    return [...alarms, { ...action.definition, ...RINGING_STATE }].sort(comparePriorities);
  }
  const nextAlarms = alarms.map((alarm) => reduceAlarm(alarm, action));
  const isUnchanged = nextAlarms.every((alarm, index) => alarm === alarms[index]);
  return isUnchanged ? alarms : nextAlarms.filter((alarm) => alarm !== null).sort(comparePriorities);
}
