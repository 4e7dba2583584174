import type { AudioMode } from 'expo-audio';

/**
 * The one audio mode of the app, so that no feature can leave a mode that mutes an alarm. iOS activates only a
 * mixable session in the background. setAudioModeAsync resets omitted fields, which stops a recording.
 */
export const PLAYBACK_AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'duckOthers',
};
