import { expect } from 'vitest';
import { getMediaPath, listMediaFileNames } from '../../../src/services/media/media-paths';
import { startTestPhone } from '../../support/test-phone';
import { DEPARTURE } from './sample-logbook.mts';

/** A phone at DEPARTURE at 09:00 UTC, whose fixes come from emitFix alone. */
export async function startLogbookPhone(state = {}, host = {}) {
  const boat = { ...DEPARTURE, accuracyM: 5, cogDeg: null, sogKn: 0, headingDeg: null };
  return startTestPhone({
    time: '2027-06-09T09:00:00Z',
    state: { scenario: null, boat, permissions: { location: true }, ...state },
    host,
  });
}

/** Oldest first. */
export async function listEntries(phone, filter = {}) {
  await phone.waitUntilIdle();
  return (
    await phone.services.logbook.queryEntries({ voyageId: null, searchText: '', limit: 10_000, ...filter }).loadResult()
  ).reverse();
}

export function addNote({ services }, text: string, isoTime?: string) {
  return services.entryEditor.saveEntry('new', {
    text,
    time: isoTime && { occurredAtMs: Date.parse(isoTime), timeZone: 'UTC' },
  });
}

export async function addPhoto(phone, text: string, content: BlobPart = text) {
  const { entryEditor } = phone.services;
  phone.filesToPick.splice(0, Infinity, new File([content], 'photo.jpg'));
  await entryEditor.attachMedia({ kind: 'photo', source: 'library' });
  await entryEditor.saveEntry('new', { text });
}

/** Asserts that every row has its files and every file its row. Returns the number of files. */
export async function expectMediaConsistency(phone) {
  await phone.waitUntilIdle();
  const rows = await phone.simulator.executeSql(
    ['log_entries', 'log_drafts', 'voice_recordings']
      .map((name) => `select media_name from ${name} where media_name not null`)
      .join(' union '),
  );
  const paths = (await phone.host.blobStorage.listPaths()).filter((path) => !path.startsWith('cache/export'));
  expect(paths.sort()).toEqual(rows.flat().flatMap(listMediaFileNames).map(getMediaPath).sort());
  return paths.length;
}

/**
 * Runs task, and at its platform call number callIndex either ends the process or makes the call throw. Then restarts
 * the app. Returns whether the fault occurred, and whether task resolved.
 */
export async function runWithFault(
  phone,
  fault: 'termination' | 'exception',
  callIndex: number,
  task: () => Promise<unknown>,
) {
  let [callCount, hasFaultOccurred] = [0, false];
  let unsubscribe;
  const termination = new Promise((resolve) => {
    unsubscribe = phone.subscribeToPlatformCalls((callName) => {
      if (!/^(sqlDriver|fileStore|camera)\./.test(callName) || callCount++ !== callIndex) return;
      hasFaultOccurred = true;
      if (fault === 'exception') throw new Error(`injected fault: callName=${callName}`);
      phone.changeAppState('terminated');
      resolve(false);
    });
  });
  const isConfirmed = await Promise.race([
    termination,
    task().then(
      () => true,
      () => false,
    ),
  ]);
  unsubscribe();
  await phone.restartApp();
  return { hasFaultOccurred, isConfirmed };
}
