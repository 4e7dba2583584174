import { parseDurationMin } from '@skipper/geo';
import Eye from 'lucide-react-native/icons/eye';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen/Screen';
import { useAction } from '../../hooks/use-action';
import { useServices } from '../../hooks/use-services';
import { useSettingsAction } from '../../hooks/use-settings-action';
import { useStore } from '../../hooks/use-store';
import { MAXIMUM_INTERVAL_MIN, MINIMUM_INTERVAL_MIN } from '../../services/watch-alarm/watch-alarm-monitor';
import { Button } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { useConfirmation } from '../../ui/feedback/confirmation';
import { createNumberFormat } from '../../ui/fields/number-formats';
import { NumberField } from '../../ui/fields/NumberField';
import { readFieldValues, useField } from '../../ui/fields/use-field';
import { Caption } from '../../ui/text/Text';
import { WatchCountdown } from './WatchCountdown';

const INTERVAL_FORMAT = createNumberFormat({
  unit: 'min',
  parseText: parseDurationMin,
  minimum: MINIMUM_INTERVAL_MIN,
  maximum: MAXIMUM_INTERVAL_MIN,
  step: 5,
});

function PermissionNotice(): ReactNode {
  const { backgroundLocation, location, notifications } = useStore(useServices().permissions.store);
  const action = useSettingsAction('app');
  if (notifications === 'denied') {
    return (
      <Banner
        tone="alarm"
        title="Notifications are blocked"
        message="The alarm may not ring with the screen off."
        action={action}
      />
    );
  }
  if (location === 'denied' || backgroundLocation === 'denied') {
    const message =
      'With the screen off, only a notification rings, and silent mode can mute it. Allow location “Always”.';
    return <Banner tone="warning" title="The app cannot stay running" message={message} action={action} />;
  }
  return (
    backgroundLocation !== 'granted' && (
      <Caption>
        To ring in silent mode with the screen off, the app asks for notifications and for location “Always”, which
        keeps it running.
      </Caption>
    )
  );
}

export function WatchAlarmScreen(): ReactNode {
  const { alarms, permissions, watchAlarm } = useServices();
  const isRunning = useStore(watchAlarm.store) !== null;
  const intervalMin = useStore(watchAlarm.intervalMin);
  const requestConfirmation = useConfirmation();
  const { runAction, errorMessage } = useAction();
  const field = useField(INTERVAL_FORMAT, { defaultValue: intervalMin, requiredMessage: 'Enter the interval.' });

  async function startInterval(): Promise<void> {
    watchAlarm.startInterval(readFieldValues({ field }).field ?? undefined);
    if (!isRunning)
      await permissions.requestAlarmPermissions().then(() => watchAlarm.store.getState() && watchAlarm.startInterval());
  }

  const confirmStop = (): void =>
    requestConfirmation({
      title: 'Stop the watch alarm?',
      message: 'It will not ring again.',
      onConfirm: watchAlarm.stopAlarm,
    });

  return (
    <Screen
      title="Watch Alarm"
      errorMessage={errorMessage}
      footer={
        <>
          {isRunning && <Button label="Stop" size="primary" onPress={confirmStop} />}
          <Button
            variant="primary"
            icon={isRunning ? Eye : Play}
            label={isRunning ? "I'm awake" : 'Start'}
            isFlexible
            onPress={() => runAction(startInterval)}
          />
        </>
      }
    >
      <WatchCountdown intervalMin={isRunning ? intervalMin : (field.value ?? intervalMin)} />
      <PermissionNotice />
      <NumberField
        label="Interval"
        hint={isRunning && field.value !== intervalMin ? "Applies with I'm awake" : 'Between alarms'}
        field={field}
      />
      <Button icon={Volume2} label="Test sound" onPress={() => alarms.testSound('warning')} />
    </Screen>
  );
}
