import Anchor from 'lucide-react-native/icons/anchor';
import type { ReactNode } from 'react';
import { StatusChipButton } from '../../components/screen/StatusChips';
import { joinDetails } from '../../format/details';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useUnits } from '../../ui/units';
import { useAnchorStatus } from './use-anchor-status';

export function AnchorStatusChip({ onPress }: { onPress: () => void }): ReactNode {
  const { watch, isArmed, hasCurrentFix, distanceM, chip, issues } = useAnchorStatus();
  const sharingFault = useStore(useServices().remotePublisher.store, (state) => state.fault);
  const units = useUnits();
  if (!watch) return null;
  const issueTitle = isArmed && (issues[0]?.title ?? (sharingFault && `Sharing ${sharingFault}`));
  const text = joinDetails(chip.text, issueTitle || (isArmed && hasCurrentFix && units.formatRange(distanceM).text));
  const tone = issueTitle && chip.tone === 'ok' ? 'warning' : chip.tone;
  return <StatusChipButton icon={Anchor} tone={tone} text={text} onPress={onPress} />;
}
