/** Names a bundled file: alarm.wav or warning.wav. */
export type AlarmSound = 'alarm' | 'warning';

/** Calls that return a promise never overlap. */
export interface AlarmPlayer {
  /**
   * Loops sound past the silent switch, replacing any other sound. It is called every second while an alarm rings:
   * a repeated call resumes a player that the system paused and does not restart one that plays.
   */
  playSound(sound: AlarmSound): Promise<void>;
  stopSound(): Promise<void>;
  /** The system volume that the alarm plays at, 0 to 1, or null when unknown. */
  getVolume(): Promise<number | null>;
  /** Has no effect on iOS, where apps cannot set the volume. */
  setVolume(volume: number): Promise<void>;
  setVibration(isRepeating: boolean): void;
  /** One short pulse that confirms a tap. */
  vibrateOnce(): void;
}
