import type { StoragePath } from './file-store';

export interface RecordingHandle {
  /** The temporary file that is being written. It stays playable if the process dies; the caller deletes it. */
  readonly path: StoragePath;
  /** Input level in dBFS, -160 to 0. */
  getLevelDb(): number;
  /** Ends the recording, unless it has ended by itself, and releases the microphone. Every call has the same result. */
  stopRecording(): Promise<{ readonly durationMs: number }>;
}

export interface PlaybackHandle {
  setPaused(isPaused: boolean): void;
  /** Releases the player. */
  stopPlayback(): void;
}

export interface PlaybackListener {
  onProgress(positionMs: number): void;
  /** error is undefined when the file played to its end. */
  onEnd(error?: unknown): void;
}

export interface Audio {
  /**
   * Requires the microphone permission. onEnd reports that the recording ended by itself: at maximumDurationMs, or
   * by an error. It reports an interruption, such as a call, at the next getLevelDb.
   */
  startRecording(options: { readonly maximumDurationMs: number; readonly onEnd: () => void }): Promise<RecordingHandle>;
  playAudio(uri: string, listener: PlaybackListener): PlaybackHandle;
}
