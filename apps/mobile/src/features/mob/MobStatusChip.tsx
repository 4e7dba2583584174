import { formatStopwatch } from '@skipper/geo';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { StatusChipButton } from '../../components/screen/StatusChips';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import type { MobEvent } from '../../services/mob/mob-state';
import { useUnits } from '../../ui/units';
import { useMobGuidance } from './use-mob-guidance';

function OpenEventChip({ event, onPress }: { event: MobEvent; onPress: () => void }): ReactNode {
  const { distanceM, elapsedMs } = useMobGuidance(event);
  const details = `${useUnits().formatRange(distanceM).text} · ${formatStopwatch(elapsedMs)}`;
  return (
    <StatusChipButton
      icon={LifeBuoy}
      tone="alarm"
      label={`Man overboard · ${details}`}
      text={`Overboard · ${details}`}
      onPress={onPress}
    />
  );
}

export function MobStatusChip({ onPress }: { onPress: () => void }): ReactNode {
  const event = useStore(useServices().mob.store);
  return event && <OpenEventChip event={event} onPress={onPress} />;
}
