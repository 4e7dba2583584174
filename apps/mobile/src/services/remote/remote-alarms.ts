import { ALERT_TYPES, PUSH_TITLES, type AlertType, type RemoteAlert } from '@skipper/api';
import * as v from 'valibot';
import { ALARM_PRIORITY, type AlarmDefinition } from '../alarms/alarm-state';
import { getToolId, type NotificationId } from '../alarms/notification-service';
import type { CoreServices } from '../create-core-services';

export const REMOTE_TOOL_ID = 'remote-anchor';
const MAXIMUM_KNOWN_ALERT_COUNT = 200;

const ALERT_STYLES: Record<AlertType, Pick<AlarmDefinition, 'body' | 'sound' | 'priority'>> = {
  anchor_drag: { body: 'The boat is outside her circle.', sound: 'alarm', priority: ALARM_PRIORITY.danger },
  shallow_water: { body: 'The depth is below the limit set aboard.', sound: 'alarm', priority: ALARM_PRIORITY.danger },
  gps_lost: {
    body: 'The boat phone has no position, so it cannot detect dragging.',
    sound: 'alarm',
    priority: ALARM_PRIORITY.monitoringLost,
  },
  boat_silent: {
    body: 'Stale: no update for 3 min. Check the boat.',
    sound: 'alarm',
    priority: ALARM_PRIORITY.monitoringLost,
  },
  drag_warning: {
    body: 'The boat is moving away from her anchor.',
    sound: 'warning',
    priority: ALARM_PRIORITY.caution,
  },
  high_wind: { body: 'The wind is above the limit set aboard.', sound: 'warning', priority: ALARM_PRIORITY.caution },
  instruments_lost: {
    body: 'The depth or wind alarm aboard cannot ring.',
    sound: 'warning',
    priority: ALARM_PRIORITY.caution,
  },
  low_battery: { body: 'The watch stops when it runs out.', sound: 'warning', priority: ALARM_PRIORITY.caution },
  test: {
    body: 'The boat can reach this phone. This is only a test.',
    sound: 'alarm',
    priority: ALARM_PRIORITY.caution,
  },
};

export const OFFLINE_ALARM: AlarmDefinition = {
  id: `${REMOTE_TOOL_ID}/offline`,
  title: 'This phone is offline',
  body: 'It cannot hear from the boat. Find a signal.',
  sound: 'warning',
  priority: ALARM_PRIORITY.monitoringLost,
};

const getAlarmId = (type: AlertType): NotificationId => `${REMOTE_TOOL_ID}/${type}`;

/** Rings each alert once, whether a push or a poll brings it first. */
export interface RemoteAlarms {
  raiseAlert(code: string, alert: Pick<RemoteAlert, 'id' | 'type' | 'distanceM'>): void;
  /** Takes the server's list, newest first. */
  syncAlerts(code: string, alerts: readonly RemoteAlert[]): void;
  /** Silences the alarms of a watch that has ended. One from the boat's next watch rings until it is acknowledged. */
  removeAlarms(code: string): void;
}

export function createRemoteAlarms(
  dependencies: Pick<CoreServices, 'alarms' | 'platform' | 'preferences' | 'settings'>,
): RemoteAlarms {
  const { alarms, platform, preferences, settings } = dependencies;
  const knownAlerts = settings.defineSetting({
    key: 'knownRemoteAlerts',
    scope: 'device',
    schema: v.array(v.object({ alertId: v.string(), code: v.string(), type: v.picklist(ALERT_TYPES) })),
    defaultValue: [],
    description: 'remote anchor state',
  });

  // A lost acknowledgement is sent again by the next syncAlerts.
  const sendAcknowledgement = ({ code, alertId }: { code: string; alertId: string }): void =>
    void platform.remoteSessionClient
      .callEndpoint('acknowledgeAlert', { params: { code, alertId } })
      .catch(() => undefined);

  const raiseAlert: RemoteAlarms['raiseAlert'] = (code, { id: alertId, type, distanceM }) => {
    if (knownAlerts.getState().some((known) => known.alertId === alertId)) return;
    const alarm = { ...ALERT_STYLES[type], id: getAlarmId(type), title: PUSH_TITLES[type] };
    if (distanceM !== null && (type === 'anchor_drag' || type === 'drag_warning')) {
      alarm.body = `${preferences.getUnitFormatter().formatRange(distanceM).text} from the anchor when the alert was raised.`;
    }
    // The end of an earlier cause of this type may have fallen between two polls.
    alarms.clearAlarmCause(alarm.id);
    alarms.raiseAlarm(alarm);
    if (type === 'test') alarms.clearAlarmCause(alarm.id);
    knownAlerts.updateValue((known) => [...known, { alertId, code, type }].slice(-MAXIMUM_KNOWN_ALERT_COUNT));
  };

  const findLatestAlert = (alarmId: string): { code: string; alertId: string } | undefined =>
    knownAlerts
      .getState()
      .filter(({ type }) => getAlarmId(type) === alarmId)
      .at(-1);

  alarms.subscribeToEvents((event) => {
    const alert = findLatestAlert(event.alarm.id);
    if (alert && event.type === 'acknowledged') sendAcknowledgement(alert);
  });

  return {
    raiseAlert,
    syncAlerts(code, alerts) {
      for (const alert of alerts.filter(({ isAcknowledged }) => !isAcknowledged).reverse()) {
        raiseAlert(code, alert);
        const isRinging = alarms.store
          .getState()
          .some((alarm) => alarm.id === getAlarmId(alert.type) && alarm.isRinging);
        if (!isRinging) sendAcknowledgement({ code, alertId: alert.id });
      }
      for (const type of ALERT_TYPES) {
        if (!alerts.some((alert) => alert.type === type && alert.isActive)) alarms.clearAlarmCause(getAlarmId(type));
      }
    },
    removeAlarms(code) {
      for (const { id } of alarms.store.getState().filter((alarm) => getToolId(alarm.id) === REMOTE_TOOL_ID)) {
        if ((findLatestAlert(id)?.code ?? code) === code) alarms.removeAlarm(id);
        else alarms.clearAlarmCause(id);
      }
    },
  };
}
