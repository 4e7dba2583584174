import { createNanoEvents } from 'nanoevents';
import type { AppState } from 'react-native';
import type { Device } from '../device';

export interface ForegroundState extends Pick<Device, 'isForeground' | 'subscribeToForeground'> {
  /** Android reports 'background' under a permission prompt. The state stays foreground until showPrompt settles. */
  runSystemPrompt<Result>(showPrompt: () => Promise<Result>): Promise<Result>;
}

export function createForegroundState(appState: typeof AppState): ForegroundState {
  const emitter = createNanoEvents<{ change(isForeground: boolean): void }>();
  const isVisible = (): boolean => appState.currentState === 'active' || appState.currentState === 'inactive';
  let isForeground = isVisible();
  let promptCount = 0;

  function updateState(): void {
    if (isForeground === isVisible() || (isForeground && promptCount > 0)) return;
    isForeground = !isForeground;
    emitter.emit('change', isForeground);
  }

  appState.addEventListener('change', updateState);
  return {
    isForeground: () => isForeground,
    subscribeToForeground: (listener) => emitter.on('change', listener),
    async runSystemPrompt(showPrompt) {
      promptCount++;
      try {
        return await showPrompt();
      } finally {
        promptCount--;
        updateState();
      }
    },
  };
}
