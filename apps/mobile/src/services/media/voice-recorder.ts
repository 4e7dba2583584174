import { clampNumber, InputError, MINUTE_MS } from '@skipper/geo';
import { Mutex } from 'async-mutex';
import { mean, range } from 'd3-array';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { voiceRecordings } from '../../db/schema/logbook';
import type { RecordingHandle } from '../../platform/audio';
import type { StoragePath } from '../../platform/file-store';
import type { Unsubscribe } from '../../platform/subscription';
import type { CoreServices } from '../create-core-services';
import type { ReadonlyStore } from '../runtime/store';
import { getInstant, startInterval } from '../runtime/time';
import type { MediaStore } from './media-store';

export const MAXIMUM_RECORDING_DURATION_MS = 10 * MINUTE_MS;
const LEVEL_INTERVAL_MS = 100;
const LEVELS_PER_CHECKPOINT = 20;
const METER_FLOOR_DB = -60;
export const WAVEFORM_BAR_COUNT = 40;

/** `system` is the duration limit, a call or a recorder error; `termination` is the death of the process. */
export type StopCause = 'user' | 'alarm' | 'background' | 'system' | 'termination';

interface RecorderState {
  /** `unsaved`: the recording has ended, and saving it failed. stopRecording tries again. */
  readonly phase: 'idle' | 'recording' | 'unsaved';
  readonly elapsedMs: number;
  /** The latest input levels, in the format of a stored waveform. */
  readonly waveform: string;
  readonly stopCause: StopCause | null;
}

/** What the next process needs to save a recording that this one has not saved. */
const CHECKPOINT_SCHEMA = v.object({
  path: v.custom<StoragePath>((path) => typeof path === 'string'),
  id: v.string(),
  recordedAtMs: v.number(),
  lat: v.optional(v.number()),
  lon: v.optional(v.number()),
  durationMs: v.number(),
  waveform: v.string(),
});

interface RecordingSession {
  readonly handle: RecordingHandle;
  readonly stopMeter: Unsubscribe;
  saveCheckpoint(durationMs: number): void;
}

export interface VoiceRecorder {
  readonly store: ReadonlyStore<RecorderState>;
  startRecording(): Promise<void>;
  /** Adds the recording to the recorder's list. */
  stopRecording(): Promise<void>;
}

function computeWaveform(levels: readonly number[]): string {
  const getIndex = (barIndex: number): number => Math.floor((barIndex * levels.length) / WAVEFORM_BAR_COUNT);
  return range(WAVEFORM_BAR_COUNT)
    .map((barIndex) => Math.round(mean(levels.slice(getIndex(barIndex), getIndex(barIndex + 1) + 1)) ?? 0))
    .join('');
}

export function createVoiceRecorder(dependencies: CoreServices & { media: MediaStore }): VoiceRecorder {
  const { alarms, lifecycle, location, media, permissions, settings } = dependencies;
  const { audio, clock, device, fileStore } = dependencies.platform;
  const store = createStore<RecorderState>(() => ({ phase: 'idle', elapsedMs: 0, waveform: '', stopCause: null }));
  const checkpoint = settings.defineSetting({
    key: 'recordingCheckpoint',
    scope: 'device',
    schema: v.nullable(CHECKPOINT_SCHEMA),
    defaultValue: null,
    description: 'recording',
  });
  const mutex = new Mutex();
  const isAlarmRinging = (): boolean => alarms.store.getState().some((alarm) => alarm.isRinging);
  let session: RecordingSession | null = null;

  /** Moves the recording of the checkpoint to the list. A repeat after a crash adds no second row. */
  async function storeRecording(stopCause: StopCause): Promise<void> {
    const recording = checkpoint.getState();
    if (!recording) return store.setState({ phase: 'idle' });
    const { path, ...row } = recording;
    try {
      if (await fileStore.getSizeBytes(path)) {
        const source = { type: 'audio', uri: await fileStore.getUri(path), durationMs: row.durationMs } as const;
        await media.addMedia(source, (orm, mediaName) =>
          orm
            .insert(voiceRecordings)
            .values({ ...row, mediaName, updatedAtMs: clock.getTimeMs() })
            .onConflictDoNothing(),
        );
        store.setState({ stopCause });
      }
      await fileStore.deletePath(path);
      checkpoint.setValue(null);
    } finally {
      store.setState({ phase: checkpoint.getState() ? 'unsaved' : 'idle' });
    }
  }

  async function saveSession(stopCause: StopCause): Promise<void> {
    try {
      session?.stopMeter();
      session?.saveCheckpoint((await session.handle.stopRecording()).durationMs);
    } finally {
      session = null;
      await storeRecording(stopCause);
    }
  }

  function handleInterruption(stopCause: StopCause): void {
    lifecycle.runTask('saveSession', () => mutex.runExclusive(() => saveSession(stopCause)));
  }

  async function startSession(): Promise<void> {
    if (session || checkpoint.getState()) return;
    if (!(await permissions.requestPermission('microphone'))) {
      throw new InputError('The microphone is not allowed. Allow it in the phone’s settings.');
    }
    await media.requireFreeSpace(0);
    if (isAlarmRinging()) throw new InputError('Acknowledge the alarm first.');
    const handle = await audio.startRecording({
      maximumDurationMs: MAXIMUM_RECORDING_DURATION_MS,
      onEnd: () => handleInterruption('system'),
    });
    const start = getInstant(clock);
    const levels: number[] = [];
    const { lat, lon } = location.getCurrentFix() ?? {};
    const values = { path: handle.path, id: device.createUuid(), recordedAtMs: start.timeMs, lat, lon };
    const saveCheckpoint = (durationMs: number): void =>
      checkpoint.setValue({ ...values, durationMs: Math.round(durationMs), waveform: computeWaveform(levels) });

    function sampleLevel(): void {
      levels.push(Math.round(9 * clampNumber(1 - handle.getLevelDb() / METER_FLOOR_DB, 0, 1)));
      const elapsedMs = clock.getMonotonicTimeMs() - start.monotonicTimeMs;
      store.setState({ elapsedMs, waveform: levels.slice(-WAVEFORM_BAR_COUNT).join('') });
      if (levels.length % LEVELS_PER_CHECKPOINT === 0) saveCheckpoint(elapsedMs);
    }

    saveCheckpoint(0);
    session = { handle, saveCheckpoint, stopMeter: startInterval(clock, sampleLevel, LEVEL_INTERVAL_MS) };
    store.setState({ phase: 'recording', elapsedMs: 0, waveform: '', stopCause: null });
  }

  void settings.loaded.then(() => !session && handleInterruption('termination'));
  alarms.store.subscribe(() => isAlarmRinging() && handleInterruption('alarm'));
  // The system pauses a recording in the background.
  lifecycle.addCleanup(
    device.subscribeToForeground((isForeground) => !isForeground && handleInterruption('background')),
  );
  lifecycle.addCleanup(() => lifecycle.runTask('stopRecording', () => session?.handle.stopRecording()));
  return {
    store,
    startRecording: () => mutex.runExclusive(startSession),
    stopRecording: () => mutex.runExclusive(() => saveSession('user')),
  };
}
