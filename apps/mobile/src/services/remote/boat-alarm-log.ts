import type { AlarmCause, BoatAlarm } from '@skipper/api';
import * as v from 'valibot';
import { ANCHOR_ALARM_IDS } from '../anchor/anchor-alarms';
import type { AnchorMonitor } from '../anchor/anchor-monitor';
import { getAnchorDistanceM } from '../anchor/anchor-state';
import type { CoreServices } from '../create-core-services';

const CAUSES_BY_ALARM_ID: Readonly<Record<string, AlarmCause>> = {
  [ANCHOR_ALARM_IDS.dragging]: 'anchor_drag',
  [ANCHOR_ALARM_IDS.gpsLost]: 'gps_lost',
  [ANCHOR_ALARM_IDS.dragWarning]: 'drag_warning',
  [ANCHOR_ALARM_IDS.lowBattery]: 'low_battery',
  [ANCHOR_ALARM_IDS.shallowWater]: 'shallow_water',
  [ANCHOR_ALARM_IDS.highWind]: 'high_wind',
  [ANCHOR_ALARM_IDS.instrumentsLost]: 'instruments_lost',
};

const occurrenceSchema = v.object({
  id: v.string(),
  occurrenceId: v.string(),
  raisedAtMs: v.number(),
  distanceM: v.nullable(v.number()),
});

/** Keeps the latest occurrence of each alarm until the server has it, so one that comes and goes offline is delivered. */
export interface BoatAlarmLog {
  recordAlarm(id: string): void;
  listAlarms(): BoatAlarm[];
  /** Drops the cleared ones among the alarms that the server has accepted. */
  confirmAlarms(postedAlarms: readonly BoatAlarm[]): void;
  /** Records each active alarm that has no occurrence, such as one raised before sharing started or resumed. */
  recordMissingAlarms(): void;
  clearLog(): void;
}

export function createBoatAlarmLog(
  dependencies: Pick<CoreServices, 'alarms' | 'platform' | 'settings'> & { anchor: AnchorMonitor },
): BoatAlarmLog {
  const { alarms, anchor, settings } = dependencies;
  const { clock, device } = dependencies.platform;
  const occurrences = settings.defineSetting({
    key: 'sharedAlarms',
    scope: 'device',
    schema: v.array(occurrenceSchema),
    defaultValue: [],
    description: 'remote anchor state',
  });

  const createOccurrence = (id: string): v.InferOutput<typeof occurrenceSchema> => ({
    id,
    occurrenceId: device.createUuid(),
    raisedAtMs: clock.getTimeMs(),
    distanceM: getAnchorDistanceM(anchor.store.getState()),
  });

  return {
    recordAlarm: (id) =>
      occurrences.setValue([...occurrences.getState().filter((other) => other.id !== id), createOccurrence(id)]),
    recordMissingAlarms() {
      const recorded = occurrences.getState();
      const missing = alarms.store
        .getState()
        .filter(({ id, isCauseActive }) => isCauseActive && !recorded.some((other) => other.id === id));
      if (missing.length > 0) occurrences.setValue([...recorded, ...missing.map(({ id }) => createOccurrence(id))]);
    },
    clearLog: () => occurrences.setValue([]),
    listAlarms: () =>
      occurrences.getState().flatMap(({ id, occurrenceId, raisedAtMs, distanceM }) => {
        const cause = CAUSES_BY_ALARM_ID[id];
        const alarm = alarms.store.getState().find((candidate) => candidate.id === id);
        if (!cause) return [];
        return {
          cause,
          distanceM,
          alarmId: occurrenceId,
          ageMs: Math.max(0, clock.getTimeMs() - raisedAtMs),
          isActive: alarm?.isCauseActive === true,
          isAcknowledged: !alarm?.isRinging,
        };
      }),
    confirmAlarms(postedAlarms) {
      const clearedIds = postedAlarms.filter((alarm) => !alarm.isActive).map((alarm) => alarm.alarmId);
      if (clearedIds.length === 0) return;
      occurrences.setValue(occurrences.getState().filter(({ occurrenceId }) => !clearedIds.includes(occurrenceId)));
    },
  };
}
