import Check from 'lucide-react-native/icons/check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { LoadFailureBanner } from '../../components/LoadFailureBanner';
import { LocationPrompt } from '../../components/LocationPrompt';
import { EntryReadings, SharePositionButton } from '../../components/logbook/EntryReadings';
import { useAutosavedField } from '../../components/logbook/use-autosaved-field';
import { useEntry } from '../../components/logbook/use-entry';
import { Screen } from '../../components/screen/Screen';
import { formatDateTime } from '../../format/date-time';
import { useAction } from '../../hooks/use-action';
import { useAppNavigation, useRouteParams } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { Button } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { NOTES_FORMAT } from '../../ui/fields/text-formats';
import { TextField } from '../../ui/fields/TextField';

function SavedSnapshot({ entryId }: { entryId: string }): ReactNode {
  const { logbook } = useServices();
  const { value: entry, hasFailed } = useEntry(entryId);
  const noteField = useAutosavedField(NOTES_FORMAT, entry?.text, (text) => logbook.setEntryText(entryId, text));
  if (!entry) return hasFailed && <LoadFailureBanner />;
  return (
    <>
      <Banner
        tone="ok"
        icon={Check}
        title="Saved to the logbook"
        message={formatDateTime(entry.occurredAtMs, entry.timeZone)}
      />
      <EntryReadings entry={entry} />
      <LocationPrompt reason="A snapshot records where the boat is." />
      <SharePositionButton entry={entry} />
      <TextField label="Note" hint="Kept as you type" multiline field={noteField} />
    </>
  );
}

/** Opening the screen takes the snapshot. The route then holds its id, so that a remount takes no second one. */
export function SnapshotScreen(): ReactNode {
  const { snapshots } = useServices();
  const navigation = useAppNavigation();
  const entryId = useRouteParams<'Snapshot'>()?.entryId;
  const { runAction, errorMessage } = useAction();
  const takeSnapshot = (): void =>
    runAction(async () => navigation.setParams({ entryId: await snapshots.takeSnapshot() }));
  const handleOpen = useEffectEvent(takeSnapshot);
  useEffect(() => {
    if (entryId === undefined) handleOpen();
  }, [entryId]);
  return (
    <Screen
      title="Snapshot"
      errorMessage={errorMessage}
      footer={
        <>
          <Button
            icon={Crosshair}
            label={entryId ? 'Take another' : 'Take snapshot'}
            isFlexible
            onPress={takeSnapshot}
          />
          <Button variant="primary" label="Done" isFlexible onPress={navigation.goBack} />
        </>
      }
    >
      {entryId ? <SavedSnapshot key={entryId} entryId={entryId} /> : null}
    </Screen>
  );
}
