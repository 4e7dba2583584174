import { clampNumber, InputError, MINUTE_MS } from '@skipper/geo';
import { Mutex } from 'async-mutex';
import { mean, range } from 'd3-array';
import { createStore } from 'zustand/vanilla';
import { voiceRecordings } from '../../db/schema/logbook';
import type { AudioRecording, RecordingHandle } from '../../platform/audio';
import type { Unsubscribe } from '../../platform/subscription';
import type { CoreServices } from '../create-core-services';
import type { ReadonlyStore } from '../runtime/store';
import { getInstant, startInterval } from '../runtime/time';
import type { MediaStore } from './media-store';

export const MAXIMUM_RECORDING_DURATION_MS = 10 * MINUTE_MS;
const LEVEL_INTERVAL_MS = 100;
const METER_FLOOR_DB = -60;
export const WAVEFORM_BAR_COUNT = 40;

/** `system` is the duration limit, a call or a recorder error. */
export type StopCause = 'user' | 'alarm' | 'background' | 'system';

interface RecorderState {
  /** `unsaved`: the recording has ended, and saving it failed. stopRecording tries again. */
  readonly phase: 'idle' | 'recording' | 'unsaved';
  readonly elapsedMs: number;
  /** The latest input levels, in the format of a stored waveform. */
  readonly waveform: string;
  readonly stopCause: StopCause | null;
}

interface RecordingSession {
  readonly handle: RecordingHandle;
  readonly levels: number[];
  readonly row: Pick<typeof voiceRecordings.$inferInsert, 'id' | 'recordedAtMs' | 'lat' | 'lon'>;
  readonly stopMeter: Unsubscribe;
  recording?: AudioRecording;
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
  const { alarms, lifecycle, location, media, permissions } = dependencies;
  const { audio, clock, device } = dependencies.platform;
  const store = createStore<RecorderState>(() => ({ phase: 'idle', elapsedMs: 0, waveform: '', stopCause: null }));
  const mutex = new Mutex();
  const isAlarmRinging = (): boolean => alarms.store.getState().some((alarm) => alarm.isRinging);
  let session: RecordingSession | null = null;

  async function saveSession(stopCause: StopCause): Promise<void> {
    if (!session) return;
    const { handle, levels, row, stopMeter } = session;
    stopMeter();
    try {
      const { uri, durationMs } = (session.recording ??= await handle.stopRecording());
      const values = { ...row, durationMs, waveform: computeWaveform(levels), updatedAtMs: clock.getTimeMs() };
      await media.addMedia({ type: 'audio', uri, durationMs }, (orm, mediaName) =>
        orm.insert(voiceRecordings).values({ ...values, mediaName }),
      );
      session = null;
    } finally {
      if (!session?.recording) session = null;
      store.setState({ phase: session ? 'unsaved' : 'idle', stopCause });
    }
  }

  function handleInterruption(stopCause: StopCause): void {
    lifecycle.runTask('saveSession', () => mutex.runExclusive(() => saveSession(stopCause)));
  }

  async function startSession(): Promise<void> {
    if (session) return;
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

    function sampleLevel(): void {
      levels.push(Math.round(9 * clampNumber(1 - handle.getLevelDb() / METER_FLOOR_DB, 0, 1)));
      const elapsedMs = clock.getMonotonicTimeMs() - start.monotonicTimeMs;
      store.setState({ elapsedMs, waveform: levels.slice(-WAVEFORM_BAR_COUNT).join('') });
    }

    const { lat, lon } = location.getCurrentFix() ?? {};
    const row = { id: device.createUuid(), recordedAtMs: start.timeMs, lat, lon };
    session = { handle, levels, row, stopMeter: startInterval(clock, sampleLevel, LEVEL_INTERVAL_MS) };
    store.setState({ phase: 'recording', elapsedMs: 0, waveform: '', stopCause: null });
  }

  alarms.store.subscribe(() => isAlarmRinging() && handleInterruption('alarm'));
  // The system pauses a recording in the background, and a paused file is unplayable if the process then dies.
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
