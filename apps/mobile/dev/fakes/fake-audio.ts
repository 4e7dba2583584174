import type { Audio } from '../../src/platform/audio';
import type { StoragePath } from '../../src/platform/file-store';
import type { Unsubscribe } from '../../src/platform/subscription';
import type { Transcriber } from '../../src/platform/transcriber';
import { resolveBlobUri } from './blob-uris';
import type { FakeContext } from './phone-host';

/** The phone's 32 kbit/s. */
const BYTES_PER_MS = 4;
const PROGRESS_INTERVAL_MS = 250;
const FLUSH_INTERVAL_MS = 5000;

/** Records and plays in virtual time. A recording has the size of a real one, and no sound. */
export function createFakeAudio({ host, time }: FakeContext): Audio {
  return {
    async startRecording({ maximumDurationMs, onEnd }) {
      const startMs = time.getTimeMs();
      const path: StoragePath = `cache/Audio/${crypto.randomUUID()}.aac`;
      const cancelTimer = time.startTimer(onEnd, maximumDurationMs);
      let flushedAtMs = startMs;
      let result: Promise<{ durationMs: number }> | undefined;

      async function flushFile(): Promise<{ durationMs: number }> {
        flushedAtMs = time.getTimeMs();
        const durationMs = Math.round(Math.min(flushedAtMs - startMs, maximumDurationMs));
        await host.blobStorage.setBlob(path, new Blob([new Uint8Array(durationMs * BYTES_PER_MS)]));
        return { durationMs };
      }

      return {
        path,
        getLevelDb() {
          if (time.getTimeMs() - flushedAtMs >= FLUSH_INTERVAL_MS) void flushFile();
          return -30 + 12 * Math.sin(time.getTimeMs() / 130) + 8 * Math.sin(time.getTimeMs() / 470);
        },
        stopRecording() {
          cancelTimer();
          return (result ??= flushFile());
        },
      };
    },
    playAudio(uri, listener) {
      const durationMs = resolveBlobUri(uri).size / BYTES_PER_MS;
      let positionMs = 0;
      let cancelTimer: Unsubscribe | undefined;

      function setPaused(isPaused: boolean): void {
        cancelTimer?.();
        if (!isPaused) cancelTimer = time.startTimer(advancePosition, PROGRESS_INTERVAL_MS);
      }

      function advancePosition(): void {
        positionMs += PROGRESS_INTERVAL_MS;
        if (positionMs >= durationMs) return listener.onEnd();
        setPaused(false);
        listener.onProgress(positionMs);
      }

      setPaused(false);
      return { setPaused, stopPlayback: () => setPaused(true) };
    },
  };
}

export function createFakeTranscriber({ state }: FakeContext): Transcriber {
  return { transcribeAudio: async () => state.getState().transcription };
}
