import Fence from 'lucide-react-native/icons/fence';
import type { ReactNode } from 'react';
import { formatCount } from '../../format/plural';
import { useLiveQuery } from '../../hooks/use-async-value';
import { useAppNavigation } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { ListRow } from '../../ui/controls/ListRow';

/** Opens the saved gates, also after Premium lapses. Renders nothing while there are none. */
export function SavedGatesRow(): ReactNode {
  const navigation = useAppNavigation();
  const { value: gates = [] } = useLiveQuery(useServices().tideGates.gatesQuery);
  if (gates.length === 0) return null;
  return (
    <ListRow
      icon={Fence}
      title="My gates"
      detail={formatCount(gates.length, 'saved gate')}
      onPress={() => navigation.navigate('TideGateList')}
    />
  );
}
