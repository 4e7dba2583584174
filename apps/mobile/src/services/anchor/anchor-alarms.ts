import { MINUTE_MS } from '@skipper/geo';
import type { UnitFormatter } from '../../format/unit-formatter';
import { ALARM_PRIORITY, type AlarmDefinition } from '../alarms/alarm-state';
import { getToolId, type ToolNotification } from '../alarms/notification-service';
import { getAnchorDistanceM, type AnchorState } from './anchor-state';

export const ANCHOR_TOOL_ID = 'anchor-alarm';

/** Every alarm of an armed watch. Each is recorded with the anchorage and is removed when the watch ends. */
export const ANCHOR_ALARM_IDS = {
  dragging: 'anchor-alarm/dragging',
  gpsLost: 'anchor-alarm/gps-lost',
  dragWarning: 'anchor-alarm/drag-warning',
  lowBattery: 'anchor-alarm/low-battery',
  shallowWater: 'anchor-alarm/shallow-water',
  highWind: 'anchor-alarm/high-wind',
  instrumentsLost: 'anchor-alarm/instruments-lost',
} as const;

export function isAnchorAlarm(alarm: Pick<AlarmDefinition, 'id'>): boolean {
  return getToolId(alarm.id) === ANCHOR_TOOL_ID;
}

export function createDraggingAlarm(state: AnchorState, { formatRange }: UnitFormatter): AlarmDefinition {
  const distanceM = getAnchorDistanceM(state);
  return {
    id: ANCHOR_ALARM_IDS.dragging,
    title: 'Anchor dragging',
    acknowledgedTitle: 'Still dragging',
    body:
      distanceM === null
        ? 'The boat was last seen outside the circle.'
        : `${formatRange(distanceM).text} from anchor · limit ${formatRange(state.watch?.radiusM).text}`,
    sound: 'alarm',
    priority: ALARM_PRIORITY.danger,
    repeatDelayMs: MINUTE_MS,
  };
}

export const GPS_LOST_ALARM: AlarmDefinition = {
  id: ANCHOR_ALARM_IDS.gpsLost,
  title: 'GPS lost',
  body: 'No good position for 2 min. Move the phone to where it can see the sky.',
  sound: 'alarm',
  priority: ALARM_PRIORITY.monitoringLost,
  repeatDelayMs: MINUTE_MS,
};

export function createLowBatteryAlarm(batteryPercent: number): AlarmDefinition {
  return {
    id: ANCHOR_ALARM_IDS.lowBattery,
    title: 'Battery low',
    body: `${batteryPercent}% left. Plug the phone in, or the anchor watch will stop.`,
    sound: 'warning',
    priority: ALARM_PRIORITY.caution,
  };
}

export const WATCHDOG_NOTIFICATION: ToolNotification = {
  id: 'anchor-alarm/watchdog',
  title: 'Anchor watch stopped',
  body: 'Your anchor is not being watched. Open the app to resume.',
  sound: 'alarm',
};

export const NOT_ARMED_NOTIFICATION: ToolNotification = {
  id: 'anchor-alarm/not-armed',
  title: 'Anchor alarm not armed',
  body: 'You marked the anchor but have not armed the alarm.',
  sound: null,
};
