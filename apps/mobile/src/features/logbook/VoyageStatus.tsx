import ClockIcon from 'lucide-react-native/icons/clock';
import Route from 'lucide-react-native/icons/route';
import Sailboat from 'lucide-react-native/icons/sailboat';
import type { ReactNode } from 'react';
import { LocationPrompt } from '../../components/LocationPrompt';
import { StatusChipButton } from '../../components/screen/StatusChips';
import { useCurrentFix } from '../../hooks/use-current-fix';
import { useAppNavigation } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import type { Voyage } from '../../services/voyages/voyage-service';
import { SwitchRow } from '../../ui/controls/ListRow';
import { Banner } from '../../ui/feedback/Banner';
import { Column } from '../../ui/layout/Stack';
import { useUnits } from '../../ui/units';

/** What keeps the open voyage from being recorded, or null. */
function useRecordingFault(): 'no-fix' | 'foreground-only' | null {
  const { permissions, voyages } = useServices();
  const [recordsTrack, writesHourlyEntries] = [useStore(voyages.recordsTrack), useStore(voyages.writesHourlyEntries)];
  const isAllowedInBackground = useStore(permissions.store, (statuses) => statuses.backgroundLocation === 'granted');
  const hasFix = useCurrentFix() !== null;
  if (!recordsTrack && !writesHourlyEntries) return null;
  if (!hasFix) return 'no-fix';
  return isAllowedInBackground ? null : 'foreground-only';
}

function OpenVoyageChip({ voyage }: { voyage: Voyage }): ReactNode {
  const navigation = useAppNavigation();
  const fault = useRecordingFault();
  const distanceText = useUnits().formatDistance(voyage.distanceNm).text;
  const text = fault ? { 'no-fix': 'no GPS fix', 'foreground-only': 'screen on only' }[fault] : distanceText;
  return (
    <StatusChipButton
      icon={Sailboat}
      tone={fault ? 'warning' : 'accent'}
      text={`Voyage · ${text}`}
      onPress={() => navigation.navigate('Voyage', { voyageId: voyage.id })}
    />
  );
}

export function VoyageStatusChip(): ReactNode {
  const voyage = useStore(useServices().voyages.store);
  return voyage && <OpenVoyageChip voyage={voyage} />;
}

export function RecordingFaultBanner(): ReactNode {
  const { lifecycle, permissions, platform } = useServices();
  const fault = useRecordingFault();
  const isLocationAllowed = useStore(permissions.store, (statuses) => statuses.location === 'granted');
  if (!fault) return null;
  if (!isLocationAllowed) return <LocationPrompt reason="The voyage’s track needs your position." />;
  if (fault === 'no-fix')
    return <Banner tone="warning" title="No GPS fix" message="The track goes on at the next fix." />;
  const onPress = (): void => lifecycle.runTask('openSettings', () => platform.device.openSettings('app'));
  return (
    <Banner
      tone="warning"
      title="The track stops when the screen is off"
      message="Allow location all the time to record the whole voyage."
      action={{ label: 'Open Settings', onPress }}
    />
  );
}

export function RecordingSwitches(): ReactNode {
  const { recordsTrack, writesHourlyEntries } = useServices().voyages;
  return (
    <Column>
      <SwitchRow
        icon={Route}
        title="Record track"
        detail="Uses your location, also with the screen off"
        isOn={useStore(recordsTrack)}
        onChange={recordsTrack.setValue}
      />
      <SwitchRow
        icon={ClockIcon}
        title="Hourly entries"
        detail="Position, course, speed, distance and pressure"
        isOn={useStore(writesHourlyEntries)}
        onChange={writesHourlyEntries.setValue}
      />
    </Column>
  );
}
