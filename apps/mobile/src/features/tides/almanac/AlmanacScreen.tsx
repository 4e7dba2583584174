import { formatClockTime, formatDate, getUtcOffsetMin, MINUTE_MS } from '@skipper/geo';
import { sortEvents, type TideExtreme } from '@skipper/tides';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState, type ReactNode } from 'react';
import { LoadFailureBanner } from '../../../components/LoadFailureBanner';
import { Screen } from '../../../components/screen/Screen';
import { EXTREME_NAMES } from '../../../components/tides/tide-text';
import { joinDetails } from '../../../format/details';
import { useAction } from '../../../hooks/use-action';
import { useAsyncValue } from '../../../hooks/use-async-value';
import { useDiscardGuard } from '../../../hooks/use-discard-guard';
import { useRouteParams } from '../../../hooks/use-navigation';
import { useServices } from '../../../hooks/use-services';
import { useTimeZone } from '../../../hooks/use-time';
import type { SavedAlmanac } from '../../../services/tides/almanac-repository';
import { Button, IconButton } from '../../../ui/controls/Button';
import { SwitchRow } from '../../../ui/controls/ListRow';
import { useConfirmation } from '../../../ui/feedback/confirmation';
import { Skeleton } from '../../../ui/feedback/Skeleton';
import { NAME_FORMAT } from '../../../ui/fields/text-formats';
import { TextField } from '../../../ui/fields/TextField';
import { readFieldValues, useField } from '../../../ui/fields/use-field';
import { Section } from '../../../ui/layout/Section';
import { Column, Row } from '../../../ui/layout/Stack';
import { Icon } from '../../../ui/text/Icon';
import { Caption, Text } from '../../../ui/text/Text';
import { useUnits } from '../../../ui/units';
import { EXTREME_ICONS } from '../extreme-icons';
import { DifferenceFields, readDifferences, useDifferenceForm } from './DifferenceFields';
import { ExtremeFields, useExtremeForm } from './ExtremeFields';
import { TableZoneFields, useTableZoneForm } from './TableZoneFields';

interface Entry extends TideExtreme {
  /** The zone that was selected when the entry was typed. */
  readonly timeZone: string;
}

/** Keeps the entry's clock time as typed when the table's zone changes. */
function convertEntryToZone({ timeZone, ...extreme }: Entry, tableTimeZone: string): TideExtreme {
  const shiftMin = getUtcOffsetMin(extreme.timestampMs, timeZone) - getUtcOffsetMin(extreme.timestampMs, tableTimeZone);
  return { ...extreme, timestampMs: extreme.timestampMs + shiftMin * MINUTE_MS };
}

function EntryRow({ entry, onRemove }: { entry: Entry; onRemove: () => void }): ReactNode {
  const { type, timestampMs, heightM, timeZone } = entry;
  const title = `${EXTREME_NAMES[type]} ${formatClockTime(timestampMs, timeZone)}`;
  return (
    <Row gap="md">
      <Icon icon={EXTREME_ICONS[type]} color="accent" />
      <Column gap="none" isFlexible>
        <Text weight="strong">{joinDetails(title, useUnits().formatLength(heightM, { fractionDigits: 2 }).text)}</Text>
        <Caption>{formatDate(timestampMs, timeZone)}</Caption>
      </Column>
      <IconButton icon={X} label={`Remove ${title}`} onPress={onRemove} />
    </Row>
  );
}

function AlmanacForm({ almanac, requestId }: { almanac?: SavedAlmanac; requestId?: string }): ReactNode {
  const { tideAlmanacs, tideSources } = useServices();
  const requestConfirmation = useConfirmation();
  const { runAction, errorMessage } = useAction();
  const phoneTimeZone = useTimeZone();
  const [timeZone] = useState(almanac?.timeZone ?? phoneTimeZone);
  const [savedEntries] = useState<readonly Entry[]>(
    () => almanac?.extremes.map((extreme) => ({ ...extreme, timeZone: almanac.tableTimeZone })) ?? [],
  );
  const [entries, setEntries] = useState(savedEntries);
  const [isSecondaryPort, setIsSecondaryPort] = useState(Boolean(almanac?.secondaryPort));
  const nameField = useField(NAME_FORMAT, { defaultValue: almanac?.name, requiredMessage: 'Enter the port’s name.' });
  const zoneForm = useTableZoneForm(timeZone, almanac?.tableTimeZone);
  const tableTimeZone = zoneForm.timeZone;
  const extremes = entries.map((entry) => convertEntryToZone(entry, tableTimeZone));
  const extremeForm = useExtremeForm(extremes.at(-1), tableTimeZone);
  const highForm = useDifferenceForm('high', almanac?.secondaryPort?.high);
  const lowForm = useDifferenceForm('low', almanac?.secondaryPort?.low);
  const leaveScreen = useDiscardGuard(
    entries !== savedEntries ||
      extremeForm.hasInput ||
      tableTimeZone !== (almanac?.tableTimeZone ?? timeZone) ||
      isSecondaryPort !== Boolean(almanac?.secondaryPort) ||
      [nameField, ...Object.values(highForm), ...Object.values(lowForm)].some((field) => field.isEdited),
  );

  async function addEntry(): Promise<void> {
    setEntries(sortEvents([...entries, { ...extremeForm.readExtreme(), timeZone: tableTimeZone }]));
    extremeForm.resetForm();
  }

  async function saveAlmanac(): Promise<void> {
    const { name } = readFieldValues({ name: nameField });
    if (zoneForm.kind === 'fixed') readFieldValues({ offset: zoneForm.offsetField });
    const values = {
      name: name ?? '',
      timeZone,
      tableTimeZone,
      extremes: extremeForm.hasInput ? sortEvents([...extremes, extremeForm.readExtreme()]) : extremes,
      secondaryPort: isSecondaryPort ? { high: readDifferences(highForm), low: readDifferences(lowForm) } : null,
    };
    const id = await tideAlmanacs.saveAlmanac(values, almanac?.id);
    if (!almanac) tideSources.pickSource({ requestId, reference: { kind: 'almanac', id } });
    leaveScreen();
  }

  const confirmDeletion = ({ id, name }: SavedAlmanac): void =>
    requestConfirmation({
      title: `Delete ${name}?`,
      message: 'Gates that use these tides will need another station.',
      onConfirm: () => runAction(() => tideAlmanacs.deleteAlmanac(id).then(leaveScreen)),
    });

  return (
    <Screen
      title="From the almanac"
      errorMessage={errorMessage}
      footer={<Button variant="primary" icon={Check} label="Save" isFlexible onPress={() => runAction(saveAlmanac)} />}
    >
      <TextField
        label="Name"
        hint="The port that these tides are for"
        autoCapitalize="words"
        autoCorrect={false}
        field={nameField}
      />
      <TableZoneFields form={zoneForm} localTimeZone={timeZone} />
      <Section title="High and low waters">
        <Caption>
          Enter each one, from before the time you need until after it. The curve between them is approximate, and wrong
          for double tides, as in the Solent.
        </Caption>
        {entries.map((entry, index) => (
          <EntryRow key={index} entry={entry} onRemove={() => setEntries(entries.filter((other) => other !== entry))} />
        ))}
        <ExtremeFields form={extremeForm} onAdd={() => runAction(addEntry)} />
      </Section>
      <SwitchRow
        title="Secondary port"
        detail="Correct the standard port’s tides above"
        isOn={isSecondaryPort}
        onChange={setIsSecondaryPort}
      />
      {isSecondaryPort && <DifferenceFields type="high" form={highForm} />}
      {isSecondaryPort && <DifferenceFields type="low" form={lowForm} />}
      {almanac && (
        <Button
          variant="destructive"
          icon={Trash}
          label="Delete these tides"
          onPress={() => confirmDeletion(almanac)}
        />
      )}
    </Screen>
  );
}

export function AlmanacScreen(): ReactNode {
  const { tideAlmanacs } = useServices();
  const { almanacId, requestId } = useRouteParams<'TideAlmanac'>();
  const loadAlmanac = useCallback(
    async () => (almanacId ? tideAlmanacs.findAlmanac(almanacId) : undefined),
    [tideAlmanacs, almanacId],
  );
  const { value: almanac, isLoading, hasFailed } = useAsyncValue(loadAlmanac);
  if (isLoading || hasFailed)
    return <Screen title="From the almanac">{hasFailed ? <LoadFailureBanner /> : <Skeleton />}</Screen>;
  return <AlmanacForm almanac={almanac} requestId={requestId} />;
}
