import { MINUTE_MS } from '@skipper/geo';
import { expect, test } from 'vitest';
import { armWatch, emitFixesAt } from '../../../../test-support/anchoring';
import { expectMediaConsistency, listEntries, runWithFault, startLogbookPhone } from './support/logbook-phone';
import { DEPARTURE, storeEntitlement } from './support/sample-logbook.mts';

const listRecordings = (phone) =>
  phone.waitUntilIdle().then(() => phone.services.recordings.queryRecordings().loadResult());

async function startRecording(state = {}, isPremium = false) {
  const phone = await startLogbookPhone(state);
  await storeEntitlement(phone, isPremium);
  await phone.restartApp();
  await phone.services.voiceRecorder.startRecording();
  await phone.simulator.advanceTime(12_000);
  return phone;
}

test.each([
  { isPremium: false, expected: { type: 'text', text: 'Fog bank ahead', mediaName: null }, recordingCount: 1 },
  { isPremium: true, expected: { type: 'audio', transcript: 'Fog bank ahead', durationMs: 12_000 }, recordingCount: 0 },
])(
  'with isPremium=$isPremium a transcript is saved as a searchable $expected.type entry',
  async ({ isPremium, expected, recordingCount }) => {
    const phone = await startRecording({ transcription: { text: 'Fog bank ahead' } }, isPremium);
    const { recordings, voiceRecorder } = phone.services;
    await voiceRecorder.stopRecording();
    await recordings.transcribeRecording((await listRecordings(phone))[0]);
    await recordings.saveToLogbook((await listRecordings(phone))[0]);
    expect(await listEntries(phone, { searchText: 'FOG' })).toMatchObject([{ ...expected, ...DEPARTURE }]);
    expect(await listRecordings(phone)).toHaveLength(recordingCount);
    expect(await expectMediaConsistency(phone)).toBe(1);
  },
);

test('a failed transcription names its cause and keeps the recording until it is deleted', async () => {
  const phone = await startRecording({ transcription: { failure: 'language-missing' } });
  await phone.services.voiceRecorder.stopRecording();
  await expect(phone.services.recordings.transcribeRecording((await listRecordings(phone))[0])).rejects.toThrow(
    'language isn’t installed',
  );
  await phone.restartApp();
  expect(await expectMediaConsistency(phone)).toBe(1);
  await phone.services.recordings.deleteRecording((await listRecordings(phone))[0]);
  expect(await expectMediaConsistency(phone)).toBe(0);
});

test.each([
  {
    stopCause: 'alarm',
    durationMs: 12_000,
    triggerInterruption: (phone) => armWatch(phone).then(() => emitFixesAt(phone, 80)),
  },
  {
    stopCause: 'background',
    durationMs: 12_000,
    triggerInterruption: (phone) => phone.simulator.setAppState('background'),
  },
  { stopCause: 'termination', durationMs: 12_000, triggerInterruption: (phone) => phone.restartApp() },
  {
    stopCause: 'system',
    durationMs: 10 * MINUTE_MS,
    triggerInterruption: (phone) => phone.simulator.advanceTime(11 * MINUTE_MS),
  },
])('stopCause=$stopCause ends the recording and keeps it', async ({ stopCause, durationMs, triggerInterruption }) => {
  const phone = await startRecording();
  await triggerInterruption(phone);
  expect(await listRecordings(phone)).toMatchObject([{ durationMs, waveform: expect.stringMatching(/^\d{40}$/) }]);
  expect(phone.services.voiceRecorder.store.getState()).toMatchObject({ phase: 'idle', stopCause });
});

test('a recording that meets a full disk is saved by a retry', async () => {
  const phone = await startRecording();
  const { voiceRecorder } = phone.services;
  await phone.simulator.setFreeDiskSpace(0);
  await expect(voiceRecorder.stopRecording()).rejects.toThrow();
  expect(voiceRecorder.store.getState().phase).toBe('unsaved');
  await phone.simulator.setFreeDiskSpace(1e9);
  await voiceRecorder.stopRecording();
  expect(await listRecordings(phone)).toMatchObject([{ durationMs: 12_000 }]);
});

test.each(['termination', 'exception'] as const)(
  '%s at any step of saving keeps the recording once',
  async (fault) => {
    let callIndex = 0;
    for (let hasFaultOccurred = true; hasFaultOccurred; callIndex++) {
      const phone = await startRecording();
      ({ hasFaultOccurred } = await runWithFault(phone, fault, callIndex, phone.services.voiceRecorder.stopRecording));
      expect(await listRecordings(phone)).toMatchObject([{ durationMs: 12_000, ...DEPARTURE }]);
      expect(await expectMediaConsistency(phone)).toBe(1);
    }
    expect(callIndex).toBeGreaterThan(10);
  },
  60_000,
);

test('a crash before any sound was written leaves the recorder usable, and claims no recording', async () => {
  const phone = await startLogbookPhone();
  await phone.services.voiceRecorder.startRecording();
  await phone.waitUntilIdle();
  await phone.restartApp();
  expect(await listRecordings(phone)).toEqual([]);
  expect(phone.services.voiceRecorder.store.getState()).toMatchObject({ phase: 'idle', stopCause: null });
  await phone.services.voiceRecorder.startRecording();
  expect(phone.services.voiceRecorder.store.getState().phase).toBe('recording');
});
