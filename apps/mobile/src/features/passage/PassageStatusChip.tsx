import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StatusChipButton } from '../../components/screen/StatusChips';
import { useAppNavigation } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useUnits } from '../../ui/units';
import { useLivePlan } from './use-live-plan';

function UnderWayChip({ passageId }: { passageId: string }): ReactNode {
  const navigation = useAppNavigation();
  const plan = useLivePlan();
  const distance = useUnits().formatDistance(plan?.distanceNm);
  return (
    <StatusChipButton
      icon={Route}
      tone={plan?.hasCurrentFix ? 'accent' : 'warning'}
      text={plan?.hasCurrentFix ? `${distance.text} to go` : 'Under way · no fix'}
      onPress={() => navigation.navigate('Passage', { passageId })}
    />
  );
}

export function PassageStatusChip(): ReactNode {
  const passageId = useStore(useServices().passageMonitor.store, (state) => state.passage?.id);
  return passageId !== undefined && <UnderWayChip passageId={passageId} />;
}
