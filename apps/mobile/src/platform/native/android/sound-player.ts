import type Sound from 'react-native-sound';
import type { AlarmSound } from '../../alarm-player';
import type { SoundPlayer } from '../vibration';

/** The library truncates volume × step count, so an exact fraction can land one step too low. */
const VOLUME_ROUNDING_MARGIN = 0.001;

export function createAndroidSoundPlayer(
  loadSound: () => typeof import('react-native-sound'),
  loadVolumeManager: () => typeof import('react-native-volume-manager'),
): SoundPlayer {
  let playback: { readonly sound: AlarmSound; readonly player: Sound } | null = null;

  function loadPlayer(sound: AlarmSound): Promise<Sound> {
    const NativeSound = loadSound();
    // Without mixWithOthers, another app that takes audio focus pauses the alarm.
    NativeSound.setCategory('Alarm', true);
    return new Promise((resolve, reject) => {
      // The empty base path selects res/raw. An absolute path would force the music stream.
      const player: Sound = new NativeSound(`${sound}.wav`, '', (error) => {
        if (error) reject(new Error(`Loading ${sound}.wav failed: ${JSON.stringify(error)}`));
        else resolve(player);
      });
    });
  }

  function releasePlayer(): void {
    playback?.player.release();
    playback = null;
  }

  return {
    async playSound(sound) {
      if (playback?.sound !== sound) {
        const loadedPlayer = await loadPlayer(sound);
        releasePlayer();
        playback = { sound, player: loadedPlayer.setNumberOfLoops(-1) };
      }
      const { player } = playback;
      // play has no effect on a playing MediaPlayer. A loop ends only by an error, after which it must be reloaded.
      player.play(() => {
        if (playback?.player === player) releasePlayer();
      });
    },
    stopSound: async () => releasePlayer(),
    async getVolume() {
      // The declared type omits the streams other than music.
      const volumes = await loadVolumeManager().getVolume();
      return 'alarm' in volumes && typeof volumes.alarm === 'number' ? volumes.alarm : null;
    },
    setVolume: async (volume) =>
      loadVolumeManager().setVolume(Math.min(1, volume + VOLUME_ROUNDING_MARGIN), { type: 'alarm' }),
  };
}
