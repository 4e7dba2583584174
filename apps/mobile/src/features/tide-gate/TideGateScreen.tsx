import { InputError } from '@skipper/geo';
import Check from 'lucide-react-native/icons/check';
import List from 'lucide-react-native/icons/list';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { LoadFailureBanner } from '../../components/LoadFailureBanner';
import { Screen } from '../../components/screen/Screen';
import { describeGate } from '../../components/tides/gate-text';
import { PredictionNote, StationCautions } from '../../components/tides/TideNotes';
import { TideSourceField } from '../../components/tides/TideSourceField';
import { useSelectedDay } from '../../components/tides/use-selected-day';
import { useTideSourceField } from '../../components/tides/use-tide-source';
import { formatLimitWorking } from '../../components/tides/working-text';
import { useTools } from '../../components/tools/use-tools';
import { joinDetails } from '../../format/details';
import { useAction } from '../../hooks/use-action';
import { useLiveQuery } from '../../hooks/use-async-value';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useAppNavigation, useRouteParams } from '../../hooks/use-navigation';
import { useIsPremium } from '../../hooks/use-premium';
import { useServices } from '../../hooks/use-services';
import { useTimeZone } from '../../hooks/use-time';
import type { GateValues, SavedGate } from '../../services/tides/tide-gate-service';
import { Button, IconButton } from '../../ui/controls/Button';
import { DayNavigator } from '../../ui/controls/DayNavigator';
import { Banner } from '../../ui/feedback/Banner';
import { useConfirmation } from '../../ui/feedback/confirmation';
import { NAME_FORMAT } from '../../ui/fields/text-formats';
import { TextField } from '../../ui/fields/TextField';
import { readFieldValues, useField } from '../../ui/fields/use-field';
import { useWindowLayout } from '../../ui/layout/WindowLayout';
import { Caption } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';
import { GateDay } from './GateDay';
import { GateFields, useGateForm } from './GateFields';
import { GateStatusCard } from './GateStatusCard';

function serializeGate({
  name,
  sourceReference,
  condition,
}: { [Name in keyof GateValues]?: GateValues[Name] | null }): string {
  return JSON.stringify([name, sourceReference?.id, condition]);
}

function GateEditor({ savedGate }: { savedGate: SavedGate | undefined }): ReactNode {
  const { tideGates } = useServices();
  const navigation = useAppNavigation();
  const units = useUnits();
  const { isWide } = useWindowLayout();
  const isPremium = useIsPremium();
  const { requirePremium } = useTools();
  const requestConfirmation = useConfirmation();
  const { runAction, errorMessage } = useAction();
  const form = useGateForm(savedGate?.condition);
  const sourceField = useTideSourceField(savedGate?.sourceReference);
  const nameField = useField(NAME_FORMAT, {
    defaultValue: savedGate?.name,
    requiredMessage: 'Enter a name for this gate.',
  });
  const { condition } = form;
  const { source } = sourceField;
  const phoneTimeZone = useTimeZone();
  const timeZone = source?.timeZone ?? phoneTimeZone;
  const day = useSelectedDay(timeZone);
  const gate = source && condition && { source, condition };
  const missingText = source || sourceField.isLoading ? form.missingText : 'Choose the tide station.';
  const isSaved =
    savedGate !== undefined &&
    serializeGate(savedGate) ===
      serializeGate({ name: nameField.value, sourceReference: sourceField.reference, condition });
  const leaveScreen = useDiscardGuard(savedGate ? !isSaved : nameField.value !== null);
  // Set as soon as the row exists, so that a second tap on Save cannot create another gate before gatesQuery reloads.
  const gateIdRef = useRef(savedGate?.id);

  async function saveGate(): Promise<void> {
    if (!gate) throw new InputError(missingText ?? 'The tides are still loading. Try again.');
    const name = readFieldValues({ name: nameField }).name ?? '';
    gateIdRef.current = await tideGates.saveGate(
      { name, sourceReference: gate.source.reference, condition: gate.condition },
      gateIdRef.current,
    );
    navigation.setParams({ gateId: gateIdRef.current });
  }

  const confirmDeletion = ({ id, name }: SavedGate): void =>
    requestConfirmation({
      title: `Delete ${name}?`,
      message: 'This can’t be undone.',
      onConfirm: () => runAction(() => tideGates.deleteGate(id).then(leaveScreen)),
    });

  const gateDay = source && <GateDay source={source} condition={condition} day={day} />;
  const notes = gate && (
    <>
      <Caption align="center">
        {gate.condition.kind === 'rule'
          ? describeGate(units, gate)
          : formatLimitWorking(units, gate.condition, gate.source.allowanceM)}
      </Caption>
      <PredictionNote source={gate.source} range={day.range} />
    </>
  );
  return (
    <Screen
      title="Tide Gate"
      subtitle={joinDetails(savedGate?.name, source && `${source.name} tides`)}
      headerAction={<IconButton icon={List} label="My gates" onPress={() => navigation.navigate('TideGateList')} />}
      errorMessage={errorMessage}
      renderSummary={() => (
        <>
          <GateStatusCard gate={gate} missingText={missingText} day={day} timeZone={timeZone} />
          {isWide && gateDay}
        </>
      )}
      footer={source && <DayNavigator {...day} />}
    >
      {sourceField.isInherited && <StationCautions station={source?.station ?? null} />}
      {!isWide && gateDay}
      {!source && isPremium && !sourceField.isLoading && <TideSourceField field={sourceField} />}
      {isPremium ? (
        <>
          <GateFields form={form} />
          {notes}
          {source && <TideSourceField field={sourceField} />}
          <TextField label="Name" hint="To keep this gate for next time" autoCapitalize="words" field={nameField} />
          {isSaved ? (
            <Banner tone="ok" icon={Check} title="Saved in My gates" />
          ) : (
            <Button variant="primary" icon={Check} label="Save" onPress={() => runAction(saveGate)} />
          )}
        </>
      ) : (
        <>
          {notes}
          <Banner
            title="Your saved gates stay readable"
            message="Changing them, or adding more, needs Premium."
            action={{ label: 'See Premium', onPress: () => requirePremium(() => undefined) }}
          />
        </>
      )}
      {savedGate && (
        <Button variant="destructive" icon={Trash} label="Delete gate" onPress={() => confirmDeletion(savedGate)} />
      )}
    </Screen>
  );
}

export function TideGateScreen(): ReactNode {
  const gateId = useRouteParams<'TideGate'>()?.gateId;
  const { value: gates, hasFailed } = useLiveQuery(useServices().tideGates.gatesQuery);
  if (gateId && !gates) return <Screen title="Tide Gate">{hasFailed && <LoadFailureBanner />}</Screen>;
  return <GateEditor savedGate={gates?.find(({ id }) => id === gateId)} />;
}
