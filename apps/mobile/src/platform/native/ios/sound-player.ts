import type { AudioPlayer } from 'expo-audio';
import type { Paths } from 'expo-file-system';
import type Sound from 'react-native-sound';
import type { AlarmSound } from '../../alarm-player';
import { disposePlayer } from '../audio';
import { PLAYBACK_AUDIO_MODE } from '../audio-mode';
import type { SoundPlayer } from '../vibration';

/** getSystemVolume is public and uses no instance state, but the library's declarations omit it. */
interface SystemVolumeReader extends Sound {
  getSystemVolume(callback: (volume: number) => void): void;
}

export function createIosSoundPlayer(
  loadAudio: () => typeof import('expo-audio'),
  loadSound: () => typeof import('react-native-sound'),
  paths: typeof Paths,
): SoundPlayer {
  let playback: { readonly sound: AlarmSound; readonly player: AudioPlayer } | null = null;

  function releasePlayer(): void {
    const player = playback?.player;
    playback = null;
    if (player) disposePlayer(player);
  }

  function startPlayer(sound: AlarmSound): void {
    if (playback?.sound !== sound || playback.player.currentStatus.error) {
      const source = { uri: paths.join(paths.bundle, `${sound}.wav`) };
      const player = loadAudio().createAudioPlayer(source, { keepAudioSessionActive: true });
      player.loop = true;
      releasePlayer();
      playback = { sound, player };
    }
    // A phone call halves the volume, and removing headphones pauses the player.
    playback.player.volume = 1;
    playback.player.play();
  }

  return {
    async playSound(sound) {
      try {
        // Repeated on every call, because the camera and the video player change the session's category.
        await loadAudio().setAudioModeAsync(PLAYBACK_AUDIO_MODE);
      } finally {
        startPlayer(sound);
      }
    },
    stopSound: async () => releasePlayer(),
    getVolume: () => new Promise((resolve) => (loadSound().prototype as SystemVolumeReader).getSystemVolume(resolve)),
    setVolume: () => Promise.resolve(),
  };
}
