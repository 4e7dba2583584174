import { MINUTE_MS } from '@skipper/geo';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Fence from 'lucide-react-native/icons/fence';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { LoadFailureBanner } from '../../components/LoadFailureBanner';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { describeGate } from '../../components/tides/gate-text';
import { useTools } from '../../components/tools/use-tools';
import { joinDetails } from '../../format/details';
import { useLiveQuery } from '../../hooks/use-async-value';
import { useAppNavigation } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useRoundedTimeMs } from '../../hooks/use-time';
import type { SavedGate } from '../../services/tides/tide-gate-service';
import { Button } from '../../ui/controls/Button';
import { ListRow } from '../../ui/controls/ListRow';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { useUnits } from '../../ui/units';
import { describeGateStatus, findUpcomingSchedule } from './gate-status';

function GateRow({ gate }: { gate: SavedGate }): ReactNode {
  const navigation = useAppNavigation();
  const nowMs = useRoundedTimeMs(MINUTE_MS);
  const status = gate.source && describeGateStatus(findUpcomingSchedule(gate, nowMs), nowMs, gate.source.timeZone);
  const statusText = status
    ? joinDetails(status.title, status.state !== 'unknown' && status.detail)
    : 'Needs a tide station';
  return (
    <ListRow
      icon={status?.state === 'open' ? CircleCheck : Fence}
      title={gate.name}
      detail={`${statusText}\n${describeGate(useUnits(), gate)}`}
      onPress={() => navigation.navigate('TideGate', { gateId: gate.id })}
    />
  );
}

export function GateListScreen(): ReactNode {
  const { openTool } = useTools();
  const { value: gates, hasFailed } = useLiveQuery(useServices().tideGates.gatesQuery);
  const hasGates = gates !== undefined && gates.length > 0;
  return (
    <Screen
      title="My gates"
      hasOwnScrolling={hasGates}
      footer={
        <Button variant="primary" icon={Plus} label="New gate" isFlexible onPress={() => openTool('tide-gate')} />
      }
    >
      {hasFailed && <LoadFailureBanner />}
      {gates?.length === 0 && (
        <EmptyState
          title="No saved gates"
          message="Name and save a bar, a bridge or a race, and its times are one tap away."
        />
      )}
      {hasGates && (
        <ScreenList data={gates} keyExtractor={({ id }) => id} renderItem={({ item }) => <GateRow gate={item} />} />
      )}
    </Screen>
  );
}
