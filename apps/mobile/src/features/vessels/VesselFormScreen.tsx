import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { createBoatFormat } from '../../components/fields/boat-formats';
import { Screen } from '../../components/screen/Screen';
import { useAction } from '../../hooks/use-action';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useAppNavigation, useRouteParams } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import type { Vessel } from '../../services/vessels/vessel-service';
import { Button } from '../../ui/controls/Button';
import { Choice } from '../../ui/controls/Choice';
import { useConfirmation } from '../../ui/feedback/confirmation';
import { SCOPE_RATIO_FORMAT } from '../../ui/fields/number-formats';
import { NumberField } from '../../ui/fields/NumberField';
import { NAME_FORMAT } from '../../ui/fields/text-formats';
import { TextField } from '../../ui/fields/TextField';
import { readFieldValues, useField } from '../../ui/fields/use-field';
import { Caption } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';

const RODE_TYPE_OPTIONS = [
  { value: 'chain', label: 'Chain' },
  { value: 'rope', label: 'Rope' },
  { value: 'mixed', label: 'Mixed' },
] as const;

function VesselForm({ vessel, canSkip }: { vessel?: Vessel; canSkip?: boolean }): ReactNode {
  const { vessels } = useServices();
  const navigation = useAppNavigation();
  const units = useUnits();
  const requestConfirmation = useConfirmation();
  const { runAction, errorMessage } = useAction();
  const initialRodeType = vessel?.rodeType ?? 'chain';
  const [rodeType, setRodeType] = useState(initialRodeType);
  const fields = {
    name: useField(NAME_FORMAT, { defaultValue: vessel?.name, requiredMessage: 'Enter your boat’s name.' }),
    lengthM: useField(createBoatFormat(units, 'boatLength'), { defaultValue: vessel?.lengthM }),
    draftM: useField(createBoatFormat(units, 'draft'), { defaultValue: vessel?.draftM }),
    beamM: useField(createBoatFormat(units, 'beam'), { defaultValue: vessel?.beamM }),
    airDraftM: useField(createBoatFormat(units, 'airDraft'), { defaultValue: vessel?.airDraftM }),
    bowHeightM: useField(createBoatFormat(units, 'bowHeight'), { defaultValue: vessel?.bowHeightM }),
    rodeLengthM: useField(createBoatFormat(units, 'rode'), { defaultValue: vessel?.rodeLengthM }),
    defaultScope: useField(SCOPE_RATIO_FORMAT, { defaultValue: vessel?.defaultScope }),
  };
  const leaveScreen = useDiscardGuard(
    rodeType !== initialRodeType || Object.values(fields).some((field) => field.isEdited),
  );

  async function saveVessel(): Promise<void> {
    const { name, ...values } = readFieldValues(fields);
    await vessels.saveVessel({ ...values, name: name ?? '', rodeType }, vessel?.id);
    leaveScreen();
  }

  const confirmDeletion = ({ id, name }: Vessel): void =>
    requestConfirmation({
      title: `Delete ${name}?`,
      message: 'Her anchorages and logbook entries are kept.',
      onConfirm: () => runAction(() => vessels.deleteVessel(id).then(leaveScreen)),
    });

  return (
    <Screen
      title={vessel ? 'Edit vessel' : 'Create vessel'}
      errorMessage={errorMessage}
      footer={
        <>
          {canSkip && <Button label="Skip" size="primary" isFlexible onPress={navigation.goBack} />}
          <Button variant="primary" icon={Check} label="Save" isFlexible onPress={() => runAction(saveVessel)} />
        </>
      }
    >
      <TextField label="Name" autoCapitalize="words" autoCorrect={false} field={fields.name} />
      <Caption>The rest is optional. The tools use what you fill in.</Caption>
      <NumberField label="Length" hint="Overall" field={fields.lengthM} />
      <NumberField label="Draft" hint="Waterline to keel" field={fields.draftM} />
      <NumberField label="Beam" field={fields.beamM} />
      <NumberField label="Air draft" hint="To the masthead" field={fields.airDraftM} />
      <NumberField label="Bow height" hint="Water to roller" field={fields.bowHeightM} />
      <Choice label="Rode type" options={RODE_TYPE_OPTIONS} value={rodeType} onChange={setRodeType} />
      <NumberField label="Rode length" hint="All that you carry" field={fields.rodeLengthM} />
      <NumberField label="Default scope" field={fields.defaultScope} />
      {vessel && (
        <Button variant="destructive" icon={Trash} label="Delete vessel" onPress={() => confirmDeletion(vessel)} />
      )}
    </Screen>
  );
}

export function VesselFormScreen(): ReactNode {
  const vesselId = useRouteParams<'VesselForm'>()?.vesselId;
  const { vessels } = useStore(useServices().vessels.store);
  return <VesselForm vessel={vessels.find(({ id }) => id === vesselId)} />;
}

export function FirstVesselScreen(): ReactNode {
  return <VesselForm canSkip />;
}
