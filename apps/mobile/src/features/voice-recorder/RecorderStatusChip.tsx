import { formatStopwatch } from '@skipper/geo';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { ChipButton } from '../../ui/controls/Chip';

export function RecorderStatusChip({ onPress }: { onPress: () => void }): ReactNode {
  const { store } = useServices().voiceRecorder;
  const phase = useStore(store, (state) => state.phase);
  const elapsedText = useStore(store, (state) => formatStopwatch(state.elapsedMs));
  if (phase === 'idle') return null;
  return phase === 'recording' ? (
    <ChipButton icon={Mic} tone="accent" text={`Recording · ${elapsedText}`} onPress={onPress} />
  ) : (
    <ChipButton icon={Mic} tone="warning" text="Recording not saved" onPress={onPress} />
  );
}
