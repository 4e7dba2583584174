import Sailboat from 'lucide-react-native/icons/sailboat';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen/Screen';
import { useAction } from '../../hooks/use-action';
import { useActiveVessel } from '../../hooks/use-active-vessel';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useRouteParams } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { Button } from '../../ui/controls/Button';
import { NAME_FORMAT } from '../../ui/fields/text-formats';
import { TextField } from '../../ui/fields/TextField';
import { readFieldValues, useField } from '../../ui/fields/use-field';
import { RecordingSwitches } from './VoyageStatus';

export function NewVoyageScreen(): ReactNode {
  const { voyages } = useServices();
  const { runAction, errorMessage } = useAction();
  const nameField = useField(NAME_FORMAT, { defaultValue: useRouteParams<'NewVoyage'>()?.title });
  const leaveScreen = useDiscardGuard(nameField.isEdited);

  async function startVoyage(): Promise<void> {
    await voyages.startVoyage(readFieldValues({ name: nameField }).name ?? '');
    leaveScreen();
  }

  return (
    <Screen
      title="New voyage"
      subtitle={useActiveVessel()?.name}
      errorMessage={errorMessage}
      footer={
        <Button
          variant="primary"
          icon={Sailboat}
          label="Start voyage"
          isFlexible
          onPress={() => runAction(startVoyage)}
        />
      }
    >
      <TextField
        label="Name"
        hint="Such as Fowey to St Mawes. You can change it later."
        autoCapitalize="words"
        field={nameField}
      />
      <RecordingSwitches />
    </Screen>
  );
}
