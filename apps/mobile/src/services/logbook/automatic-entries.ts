import { formatDuration } from '@skipper/geo';
import { joinDetails } from '../../format/details';
import type { AlarmDefinition } from '../alarms/alarm-state';
import { getToolId } from '../alarms/notification-service';
import type { BaseServices } from '../create-base-services';
import type { CoreServices } from '../create-core-services';
import type { MobMark } from '../mob/mob-state';
import { REMOTE_TOOL_ID } from '../remote/remote-alarms';
import {
  createEntry,
  getFixPosition,
  insertEntry,
  updateEntry,
  type EntryValues,
  type NewLogEntry,
} from './entry-repository';

/** Saves in the background, and retries while the database fails. */
export function queueEntry({ persistence }: Pick<CoreServices, 'persistence'>, entry: NewLogEntry): void {
  persistence.saveState(`entry:${entry.id}`, 'logbook entry', (orm) => insertEntry(orm, entry));
}

/** The watch alarm rings by design, and the other two say nothing about the boat. */
function isRoutineAlarm({ id }: AlarmDefinition): boolean {
  return getToolId(id) === 'watch-alarm' || id === `${REMOTE_TOOL_ID}/test` || id === `${REMOTE_TOOL_ID}/offline`;
}

/** Writes an entry for anchoring, weighing, each alarm and each step of a MOB event. */
export function startAutomaticEntries(dependencies: BaseServices): void {
  const { alarms, anchor, location, mob, persistence, platform, preferences } = dependencies;
  const writeEntry = (values: EntryValues): void => queueEntry(dependencies, createEntry(platform, values));
  const getLatestPosition = (): Partial<NewLogEntry> => getFixPosition(location.store.getState(), platform.clock);
  /** The marks whose entries were written with no position. */
  const unlocatedMarkIds = new Set<string>();

  anchor.subscribeToEvents(({ type, watch }) => {
    const { lat, lon, depthM, rodeM, radiusM, droppedAtMs, endedAtMs } = watch;
    if (type === 'armed') {
      const { formatLength, formatRange } = preferences.getUnitFormatter();
      const details = [
        depthM !== null && `Depth ${formatLength(depthM).text}`,
        rodeM !== null && `Rode ${formatRange(rodeM).text}`,
        `Alarm radius ${formatRange(radiusM).text}`,
      ];
      writeEntry({
        type: 'anchor',
        title: 'Anchored',
        text: joinDetails(...details),
        lat,
        lon,
        occurredAtMs: droppedAtMs,
      });
    } else if (endedAtMs !== null) {
      const text = `${formatDuration(Math.max(0, endedAtMs - droppedAtMs))} at anchor`;
      writeEntry({ type: 'anchor', title: 'Weighed anchor', text, ...getLatestPosition() });
    }
  });

  alarms.subscribeToEvents(({ type, alarm }) => {
    if (type !== 'raised' || isRoutineAlarm(alarm)) return;
    // A phone that receives a remote alert is not where the boat is.
    const position = getToolId(alarm.id) === REMOTE_TOOL_ID ? null : getLatestPosition();
    writeEntry({ type: 'alarm', title: `Alarm: ${alarm.title}`, text: alarm.body, ...position });
  });

  function getMarkPosition({ position }: MobMark): Partial<NewLogEntry> | null {
    return (
      position && {
        lat: position.lat,
        lon: position.lon,
        accuracyM: position.accuracyM,
        fixAgeMs: -position.fixOffsetMs,
      }
    );
  }

  mob.subscribeToChanges(({ type, event }) => {
    const mark = event.marks.at(-1);
    if (type === 'marked' && mark) {
      const title = event.marks.length === 1 ? 'Man overboard' : `Man overboard, mark ${event.marks.length}`;
      writeEntry({ id: mark.id, type: 'mob', title, ...getMarkPosition(mark) });
      if (!mark.position) unlocatedMarkIds.add(mark.id);
    } else if (type === 'recovered') {
      const text = `${formatDuration(Math.max(0, platform.clock.getTimeMs() - event.startedAtMs))} after the first mark`;
      writeEntry({ type: 'mob', title: 'Man overboard recovered', text, ...getLatestPosition() });
    }
    for (const locatedMark of event.marks) {
      const position = getMarkPosition(locatedMark);
      if (!position || !unlocatedMarkIds.delete(locatedMark.id)) continue;
      persistence.saveState(`entry-position:${locatedMark.id}`, 'logbook entry', (orm) =>
        updateEntry(orm, platform.clock, locatedMark.id, position),
      );
    }
  });
}
