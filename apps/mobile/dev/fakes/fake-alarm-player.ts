import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AlarmPlayer, AlarmSound } from '../../src/platform/alarm-player';
import type { FakeContext } from './phone-host';

interface AlarmOutput {
  readonly sound: AlarmSound | null;
  readonly isVibrating: boolean;
}

export function createFakeAlarmPlayer({ host, state }: FakeContext): {
  player: AlarmPlayer;
  output: StoreApi<AlarmOutput>;
} {
  const output = createStore<AlarmOutput>(() => ({ sound: null, isVibrating: false }));
  output.subscribe(({ sound }) => host.setSound(sound));
  return {
    output,
    player: {
      playSound: async (sound) => output.setState({ sound }),
      stopSound: async () => output.setState({ sound: null }),
      getVolume: async () => state.getState().volume,
      async setVolume(volume) {
        if (state.getState().os === 'android') state.setState({ volume });
      },
      setVibration: (isVibrating) => output.setState({ isVibrating }),
      vibrateOnce: () => undefined,
    },
  };
}
