import type { Audio } from '../../src/platform/audio';
import type { Unsubscribe } from '../../src/platform/subscription';
import type { Transcriber } from '../../src/platform/transcriber';
import { createBlobUri, resolveBlobUri } from './blob-uris';
import type { FakeContext } from './phone-host';

/** The phone's 32 kbit/s. */
const BYTES_PER_MS = 4;
const PROGRESS_INTERVAL_MS = 250;

/** Records and plays in virtual time. A recording has the size of a real one, and no sound. */
export function createFakeAudio({ time }: FakeContext): Audio {
  return {
    async startRecording({ maximumDurationMs, onEnd }) {
      const startMs = time.getTimeMs();
      const cancelTimer = time.startTimer(onEnd, maximumDurationMs);
      return {
        getLevelDb: () => -30 + 12 * Math.sin(time.getTimeMs() / 130) + 8 * Math.sin(time.getTimeMs() / 470),
        async stopRecording() {
          cancelTimer();
          const durationMs = Math.min(time.getTimeMs() - startMs, maximumDurationMs);
          return { durationMs, uri: createBlobUri(new Blob([new Uint8Array(durationMs * BYTES_PER_MS)])) };
        },
      };
    },
    playAudio(uri, startMs, listener) {
      const durationMs = resolveBlobUri(uri).size / BYTES_PER_MS;
      let cancelTimer: Unsubscribe;
      function scheduleProgress(positionMs: number): void {
        cancelTimer = time.startTimer(() => {
          if (positionMs >= durationMs) return listener.onEnd();
          scheduleProgress(positionMs + PROGRESS_INTERVAL_MS);
          listener.onProgress(positionMs);
        }, PROGRESS_INTERVAL_MS);
      }
      scheduleProgress(startMs + PROGRESS_INTERVAL_MS);
      return () => cancelTimer();
    },
  };
}

export function createFakeTranscriber({ state }: FakeContext): Transcriber {
  return { transcribeAudio: async () => state.getState().transcription };
}
