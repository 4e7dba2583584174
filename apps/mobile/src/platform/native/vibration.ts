import type { Vibration } from 'react-native';
import type { AlarmPlayer } from '../alarm-player';

/** Delay, vibration and pause. */
export const ALARM_VIBRATION_PATTERN_MS = [0, 800, 400];
const CONFIRMATION_DURATION_MS = 60;

type Vibrator = Pick<AlarmPlayer, 'setVibration' | 'vibrateOnce'>;

/** The part of AlarmPlayer that differs between the systems. */
export type SoundPlayer = Omit<AlarmPlayer, keyof Vibrator>;

export function createVibrator(vibration: typeof Vibration): Vibrator {
  let isPatternActive = false;
  return {
    setVibration(isRepeating) {
      isPatternActive = isRepeating;
      if (isRepeating) vibration.vibrate(ALARM_VIBRATION_PATTERN_MS, true);
      else vibration.cancel();
    },
    vibrateOnce() {
      // On Android a new vibration replaces the repeating one.
      if (!isPatternActive) vibration.vibrate(CONFIRMATION_DURATION_MS);
    },
  };
}
