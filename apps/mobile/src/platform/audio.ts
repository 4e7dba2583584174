import type { Unsubscribe } from './subscription';

export interface AudioRecording {
  /** Names a temporary file. */
  readonly uri: string;
  readonly durationMs: number;
}

export interface RecordingHandle {
  /** Input level in dBFS, -160 to 0. */
  getLevelDb(): number;
  /** Ends the recording and releases the microphone. Also returns a recording that has already ended by itself. */
  stopRecording(): Promise<AudioRecording>;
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
  /** Plays uri from startMs. The returned function stops playback and releases the player. */
  playAudio(uri: string, startMs: number, listener: PlaybackListener): Unsubscribe;
}
