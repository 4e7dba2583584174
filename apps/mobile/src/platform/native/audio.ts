import { SECOND_MS } from '@skipper/geo';
import type { AudioPlayer, RecordingOptions } from 'expo-audio';
import type { Audio, RecordingHandle } from '../audio';
import type { Clock } from '../clock';
import type { Device } from '../device';
import { PLAYBACK_AUDIO_MODE } from './audio-mode';

/** Android's recognizer does not resample, so the transcriber passes the same values. */
export const RECORDING_FORMAT = { sampleRate: 16_000, numberOfChannels: 1, bitRate: 32_000 } as const;
const SILENCE_DB = -160;
const PROGRESS_INTERVAL_MS = 200;

export function disposePlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}

export function createNativeAudio(loadAudio: () => typeof import('expo-audio'), clock: Clock, os: Device['os']): Audio {
  let isRecording = false;

  return {
    async startRecording({ maximumDurationMs, onEnd }) {
      const { AudioModule, RecordingPresets, setAudioModeAsync } = loadAudio();
      const options: RecordingOptions = {
        ...RecordingPresets.HIGH_QUALITY,
        ...RECORDING_FORMAT,
        // Unlike MPEG-4, ADTS has no index to write at the end, so it outlives a crash. Android cannot seek in it.
        extension: '.aac',
        android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
        isMeteringEnabled: true,
      };
      await setAudioModeAsync({ ...PLAYBACK_AUDIO_MODE, allowsRecording: true });
      // Unlike prepareToRecordAsync, the constructor does not flatten the options of the system.
      const recorder = new AudioModule.AudioRecorder({ ...options, ...options[os] });

      async function releaseRecorder(): Promise<void> {
        isRecording = false;
        recorder.release();
        // The recording is complete at this point, and every later playback sets the mode again.
        await Promise.allSettled([setAudioModeAsync(PLAYBACK_AUDIO_MODE)]);
      }

      let uri: string;
      try {
        await recorder.prepareToRecordAsync(options);
        if (!recorder.uri) throw new Error('AudioRecorder.uri is empty after prepareToRecordAsync');
        uri = recorder.uri;
        recorder.record({ forDuration: maximumDurationMs / SECOND_MS });
      } catch (error) {
        await releaseRecorder();
        throw error;
      }
      isRecording = true;

      // The recorder resets its duration when it ends, so the last reading is extrapolated.
      let reading = { durationMs: 0, monotonicTimeMs: clock.getMonotonicTimeMs() };
      let finalDurationMs: number | null = null;
      let wasCapturing = false;
      let pendingRecording: ReturnType<RecordingHandle['stopRecording']> | null = null;
      const subscription = recorder.addListener('recordingStatusUpdate', ({ isFinished, hasError }) => {
        if (finalDurationMs !== null || !(isFinished || hasError)) return;
        finalDurationMs = reading.durationMs + clock.getMonotonicTimeMs() - reading.monotonicTimeMs;
        onEnd();
      });

      async function finishRecording(): ReturnType<RecordingHandle['stopRecording']> {
        subscription.remove();
        try {
          const durationMs = finalDurationMs ?? (recorder.getStatus().durationMillis || reading.durationMs);
          if (finalDurationMs === null) await recorder.stop();
          return { durationMs: Math.round(Math.min(durationMs, maximumDurationMs)) };
        } finally {
          await releaseRecorder();
        }
      }

      return {
        // The recorder writes to Audio/ (Android) or ExpoAudio/ (iOS) in the cache directory.
        path: `cache/${uri.split('/').slice(-2).join('/')}`,
        getLevelDb() {
          if (pendingRecording || finalDurationMs !== null) return SILENCE_DB;
          const { durationMillis, isRecording: isCapturing, metering = SILENCE_DB } = recorder.getStatus();
          // A call pauses the recorder with no event, so the pause is detected here.
          if (wasCapturing && !isCapturing) onEnd();
          wasCapturing = isCapturing;
          if (durationMillis > 0) reading = { durationMs: durationMillis, monotonicTimeMs: clock.getMonotonicTimeMs() };
          return Math.max(SILENCE_DB, metering);
        },
        stopRecording: () => (pendingRecording ??= finishRecording()),
      };
    },

    playAudio(uri, listener) {
      let player: AudioPlayer | null = null;
      let isStopped = false;
      let isPaused = false;

      function stopPlayback(): void {
        if (isStopped) return;
        isStopped = true;
        if (player) disposePlayer(player);
      }

      function endPlayback(error?: unknown): void {
        if (isStopped) return;
        stopPlayback();
        listener.onEnd(error);
      }

      async function startPlayback(): Promise<void> {
        if (!isRecording) await loadAudio().setAudioModeAsync(PLAYBACK_AUDIO_MODE);
        if (isStopped) return;
        player = loadAudio().createAudioPlayer({ uri }, { updateInterval: PROGRESS_INTERVAL_MS });
        player.addListener('playbackStatusUpdate', ({ currentTime, didJustFinish, error, playing }) => {
          if (error) endPlayback(new Error(`Playback of uri=${uri} failed: ${error}`));
          else if (didJustFinish) endPlayback();
          else if (playing && !isStopped) listener.onProgress(currentTime * SECOND_MS);
        });
        if (!isPaused) player.play();
      }

      startPlayback().catch(endPlayback);
      return {
        stopPlayback,
        setPaused(shouldPause) {
          isPaused = shouldPause;
          if (!isStopped) player?.[isPaused ? 'pause' : 'play']();
        },
      };
    },
  };
}
