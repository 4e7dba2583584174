import { formatStopwatch } from '@skipper/geo';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { StatusChipButton } from '../../components/screen/StatusChips';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';

export function RecorderStatusChip({ onPress }: { onPress: () => void }): ReactNode {
  const { store } = useServices().voiceRecorder;
  const phase = useStore(store, (state) => state.phase);
  const elapsedText = useStore(store, (state) => formatStopwatch(state.elapsedMs));
  if (phase === 'idle') return null;
  return phase === 'recording' ? (
    <StatusChipButton icon={Mic} tone="accent" text={`Recording · ${elapsedText}`} onPress={onPress} />
  ) : (
    <StatusChipButton icon={Mic} tone="warning" text="Recording not saved" onPress={onPress} />
  );
}
