import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';
import { AlarmBodyText } from '../../components/AlarmBodyText';
import { StatusChipButton } from '../../components/screen/StatusChips';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import type { Alarm } from '../../services/alarms/alarm-state';
import { AnchorPlot } from '../../ui/map/AnchorPlot';
import { Readout } from '../../ui/text/Readout';
import { useUnits } from '../../ui/units';
import { useRemoteStatus } from './use-remote-status';

function WatchingChip({ vesselName, onPress }: { vesselName: string; onPress: () => void }): ReactNode {
  const { text, tone } = useRemoteStatus();
  return <StatusChipButton icon={RadioTower} tone={tone} text={`${vesselName} · ${text}`} onPress={onPress} />;
}

export function RemoteStatusChip({ onPress }: { onPress: () => void }): ReactNode {
  const pairing = useStore(useServices().remoteReceiver.pairing);
  return pairing?.endReason === null && <WatchingChip vesselName={pairing.vesselName ?? 'Boat'} onPress={onPress} />;
}

export function RemoteAlarmDetail({ alarm }: { alarm: Alarm }): ReactNode {
  const { session, isLive, plotData } = useRemoteStatus();
  const distance = useUnits().formatRange(session?.distanceM);
  return (
    <>
      {isLive && plotData?.state === 'dragging' && (
        <Readout label="Distance to anchor" isLabelHidden size="large" align="center" quantity={distance} />
      )}
      <AlarmBodyText alarm={alarm} />
      {isLive && plotData && <AnchorPlot data={plotData} label={null} style={{ flexGrow: 1, minHeight: 100 }} />}
    </>
  );
}
