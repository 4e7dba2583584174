import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { LoadFailureBanner } from '../../components/LoadFailureBanner';
import { EntryReadings, SharePositionButton } from '../../components/logbook/EntryReadings';
import { useEntry } from '../../components/logbook/use-entry';
import { Screen } from '../../components/screen/Screen';
import { ScreenBody } from '../../components/screen/ScreenBody';
import { formatDateTime } from '../../format/date-time';
import { useAction } from '../../hooks/use-action';
import { useAppNavigation, useRouteParams } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { describeEntryHistory, ENTRY_TYPE_NAMES } from '../../services/logbook/entry-description';
import { getMediaType } from '../../services/media/media-paths';
import { Button } from '../../ui/controls/Button';
import { useConfirmation } from '../../ui/feedback/confirmation';
import { Column } from '../../ui/layout/Stack';
import { Caption, Text } from '../../ui/text/Text';
import { MediaView } from './MediaView';

export function EntryDetail({ entryId, onDelete }: { entryId: string; onDelete?: () => void }): ReactNode {
  const { logbook } = useServices();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const { runAction, errorMessage } = useAction();
  const { value: entry, hasFailed } = useEntry(entryId);
  if (!entry) return <ScreenBody>{hasFailed && <LoadFailureBanner />}</ScreenBody>;
  const { type, title, text, transcript, mediaName, durationMs, waveform, occurredAtMs, timeZone } = entry;
  const history = describeEntryHistory(entry);

  const confirmDeletion = (): void =>
    requestConfirmation({
      title: 'Delete this entry?',
      message: mediaName ? `Its ${getMediaType(mediaName)} goes too. This can’t be undone.` : 'This can’t be undone.',
      onConfirm: () => runAction(() => logbook.deleteEntry(entry).then(onDelete)),
    });

  return (
    <ScreenBody errorMessage={errorMessage}>
      <Column gap="none">
        <Text size="title" weight="bold">
          {title || ENTRY_TYPE_NAMES[type]}
        </Text>
        <Caption>{formatDateTime(occurredAtMs, timeZone)}</Caption>
      </Column>
      {mediaName ? <MediaView mediaName={mediaName} durationMs={durationMs} waveform={waveform} /> : null}
      {text ? <Text selectable>{text}</Text> : null}
      {transcript ? <Text selectable>{`“${transcript}”`}</Text> : null}
      <EntryReadings entry={entry} />
      {history ? <Caption>{history}</Caption> : null}
      <Column>
        <Button icon={Pencil} label="Edit entry" onPress={() => navigation.navigate('LogEntryForm', { entryId })} />
        <SharePositionButton entry={entry} />
        {mediaName ? (
          <Button
            icon={Share2}
            label={`Share ${getMediaType(mediaName)}`}
            onPress={() => runAction(() => logbook.shareMedia(entry))}
          />
        ) : null}
        <Button variant="destructive" icon={Trash} label="Delete entry" onPress={confirmDeletion} />
      </Column>
    </ScreenBody>
  );
}

export function EntryScreen(): ReactNode {
  return (
    <Screen title="Log entry" hasOwnScrolling>
      <EntryDetail entryId={useRouteParams<'LogEntry'>().entryId} onDelete={useAppNavigation().goBack} />
    </Screen>
  );
}
