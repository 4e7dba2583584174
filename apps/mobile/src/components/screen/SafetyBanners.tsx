import { SECOND_MS } from '@skipper/geo';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { memo, type ReactNode } from 'react';
import { createQuantity } from '../../format/unit-formatter';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useNow } from '../../hooks/use-time';
import { ALARM_PRIORITY, type Alarm } from '../../services/alarms/alarm-state';
import { Button } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { Column } from '../../ui/layout/Stack';
import { useWindowLayout } from '../../ui/layout/WindowLayout';
import { Readout } from '../../ui/text/Readout';
import { SPACING_DP } from '../../ui/theme/tokens';

function RepeatCountdown({ repeatAtMonotonicMs }: { repeatAtMonotonicMs: number }): ReactNode {
  const remainingS = Math.max(0, Math.ceil((repeatAtMonotonicMs - useNow(SECOND_MS).monotonicTimeMs) / SECOND_MS));
  return (
    <Readout label="Sound returns in" isLabelHidden color="alarm" quantity={createQuantity(`${remainingS}`, 's')} />
  );
}

function AlarmBanner({ alarm }: { alarm: Alarm }): ReactNode {
  const { alarms } = useServices();
  const { id, title, acknowledgedTitle = title, repeatAtMonotonicMs } = alarm;
  if (alarm.isRinging) {
    const button = <Button variant="outlined" label="Acknowledge" onPress={() => alarms.acknowledgeAlarm(id)} />;
    return <Banner tone="alarm" icon={BellRing} title={title} accessory={button} />;
  }
  if (repeatAtMonotonicMs === null) {
    const tone = alarm.priority === ALARM_PRIORITY.danger ? 'alarm' : 'warning';
    return <Banner tone={tone} icon={BellOff} title={acknowledgedTitle} message={alarm.body} />;
  }
  const countdown = <RepeatCountdown repeatAtMonotonicMs={repeatAtMonotonicMs} />;
  return (
    <Banner tone="alarm" icon={BellOff} title={acknowledgedTitle} message="Sound returns in" accessory={countdown} />
  );
}

/** Acknowledged alarms whose cause lasts, and storage faults. */
export const SafetyBanners = memo(function SafetyBanners(props: { showsRingingAlarms?: boolean }): ReactNode {
  const { alarms, persistence } = useServices();
  const { marginDp } = useWindowLayout();
  const visibleAlarms = useStore(alarms.store).filter((alarm) => props.showsRingingAlarms || !alarm.isRinging);
  const { hasLoadFailed, unsavedDescriptions } = useStore(persistence.store);
  const unsavedText = unsavedDescriptions.length > 0 ? `Not saved: ${unsavedDescriptions.join(', ')}` : '';
  if (visibleAlarms.length === 0 && !hasLoadFailed && !unsavedText) return null;
  return (
    <Column gap="xs" style={{ paddingHorizontal: marginDp, paddingBottom: SPACING_DP.sm }}>
      {visibleAlarms.map((alarm) => (
        <AlarmBanner key={alarm.id} alarm={alarm} />
      ))}
      {hasLoadFailed && (
        <Banner
          tone="warning"
          title="Your saved data could not be opened"
          message={`Nothing was erased. Alarms and MOB still work, but check that yours are set. Free some space or update the app. ${unsavedText}`}
        />
      )}
      {!hasLoadFailed && unsavedText !== '' && (
        <Banner
          tone="warning"
          title={unsavedText}
          message="Alarms still work. Free some space and keep the app open."
        />
      )}
    </Column>
  );
});
