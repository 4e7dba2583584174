import { sessionCodeSchema } from '@skipper/api';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen/Screen';
import { useAction } from '../../hooks/use-action';
import { useServices } from '../../hooks/use-services';
import { END_MESSAGES, type Pairing } from '../../services/remote/pairing';
import { Button } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { createSchemaFormat, NAME_FORMAT } from '../../ui/fields/text-formats';
import { TextField } from '../../ui/fields/TextField';
import { readFieldValues, useField } from '../../ui/fields/use-field';
import { Caption, Text } from '../../ui/text/Text';

const CODE_MESSAGE = 'Enter the 6 letters and digits shown on the boat phone.';
const CODE_FORMAT = createSchemaFormat(sessionCodeSchema, CODE_MESSAGE);

export function PairForm({ endedPairing }: { endedPairing: Pairing | null }): ReactNode {
  const { permissions, remoteReceiver } = useServices();
  const { runAction, isRunning, errorMessage } = useAction();
  const fields = { code: useField(CODE_FORMAT, { requiredMessage: CODE_MESSAGE }), name: useField(NAME_FORMAT) };

  async function joinSession(): Promise<void> {
    const { code, name } = readFieldValues(fields);
    await permissions.requestAlarmPermissions();
    await remoteReceiver.joinSession(code ?? '', name);
  }

  return (
    <Screen
      title="Pair"
      errorMessage={errorMessage}
      footer={
        <Button
          variant="primary"
          icon={RadioTower}
          label="Join"
          isFlexible
          isDisabled={isRunning}
          onPress={() => runAction(joinSession)}
        />
      }
    >
      {endedPairing?.endReason && (
        <Banner tone="warning" title="Watch ended" message={END_MESSAGES[endedPairing.endReason]} />
      )}
      {endedPairing?.isRemembered && (
        <Banner
          title={`${endedPairing.vesselName ?? 'The boat'} remembers this phone`}
          message="It gets the alerts of her next shared watch with no new code."
          action={{ label: 'Forget this boat', onPress: remoteReceiver.leaveSession }}
        />
      )}
      <Text>
        Get the boat’s anchor alerts on this phone, free. On the phone that stays aboard, arm the Anchor Alarm and tap
        Share.
      </Text>
      <TextField
        label="Code"
        autoCapitalize="characters"
        autoCorrect={false}
        typography={{ size: 'title', weight: 'bold' }}
        field={fields.code}
      />
      <TextField
        label="Your name"
        hint="Optional. The skipper sees who is watching."
        autoCapitalize="words"
        field={fields.name}
      />
      <Caption>
        Allow notifications, so that alerts ring. Location “Always” keeps the app running, so that it can tell you when
        this phone loses its signal. This phone’s position is not sent anywhere.
      </Caption>
    </Screen>
  );
}
