import BookOpen from 'lucide-react-native/icons/book-open';
import FileDown from 'lucide-react-native/icons/file-down';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { LoadFailureBanner } from '../../components/LoadFailureBanner';
import { useAutosavedField } from '../../components/logbook/use-autosaved-field';
import { MapScreen } from '../../components/screen/MapScreen';
import { formatDateTime } from '../../format/date-time';
import { useAction } from '../../hooks/use-action';
import { useAppNavigation, useRouteParams } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { Button, IconButton } from '../../ui/controls/Button';
import { ListRow } from '../../ui/controls/ListRow';
import { useConfirmation } from '../../ui/feedback/confirmation';
import { NAME_FORMAT } from '../../ui/fields/text-formats';
import { TextField } from '../../ui/fields/TextField';
import { Column, Row } from '../../ui/layout/Stack';
import { Caption, Text } from '../../ui/text/Text';
import { useVoyage } from './use-voyage';
import { RunReadouts } from './VoyageCard';
import { VoyageMap } from './VoyageMap';
import { RecordingFaultBanner, RecordingSwitches } from './VoyageStatus';

const SHEET_HEIGHT_DP = 250;
const DELETION_MESSAGES = {
  keep: 'Its track is deleted. Its entries stay in the logbook.',
  delete: 'Its track, entries, photos, videos and recordings are deleted. This can’t be undone.',
};

export function VoyageScreen(): ReactNode {
  const { voyages } = useServices();
  const { voyageId } = useRouteParams<'Voyage'>();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const { runAction, errorMessage } = useAction();
  const { value: voyage, hasFailed } = useVoyage(voyageId);
  const [isDeleting, setIsDeleting] = useState(false);
  const nameField = useAutosavedField(
    NAME_FORMAT,
    voyage?.title,
    (title) => title && voyages.renameVoyage(voyageId, title),
  );
  const isOpen = voyage?.endedAtMs === null;

  const confirmEnd = (): void =>
    requestConfirmation({
      title: 'End this voyage?',
      message: 'The track and the hourly entries stop.',
      onConfirm: () => runAction(voyages.endVoyage),
    });
  const confirmDeletion = (entryPolicy: keyof typeof DELETION_MESSAGES): void =>
    requestConfirmation({
      title: 'Delete this voyage?',
      message: DELETION_MESSAGES[entryPolicy],
      onConfirm: () => runAction(() => voyages.deleteVoyage(voyageId, entryPolicy).then(navigation.goBack)),
    });

  const footer = isDeleting ? (
    <Column isFlexible>
      <Text role="heading" aria-level={2} weight="bold">
        What becomes of its entries?
      </Text>
      <Button label="Keep entries" onPress={() => confirmDeletion('keep')} />
      <Button variant="destructive" label="Delete entries too" onPress={() => confirmDeletion('delete')} />
      <Button variant="plain" label="Don’t delete" onPress={() => setIsDeleting(false)} />
    </Column>
  ) : (
    <>
      {isOpen ? (
        <Button icon={Flag} label="End voyage" isFlexible onPress={confirmEnd} />
      ) : (
        <IconButton variant="destructive" icon={Trash} label="Delete voyage" onPress={() => setIsDeleting(true)} />
      )}
      <Button
        variant="primary"
        icon={FileDown}
        label="Export"
        isFlexible
        onPress={() => navigation.navigate('VoyageExport', { voyageId })}
      />
    </>
  );
  return (
    <MapScreen
      title="Voyage"
      subtitle={voyage?.title}
      map={<VoyageMap voyageId={voyageId} />}
      sheetHeightDp={SHEET_HEIGHT_DP}
      errorMessage={errorMessage}
      footer={voyage && footer}
    >
      {hasFailed && <LoadFailureBanner />}
      {voyage && (
        <>
          <Row>
            <RunReadouts run={voyage} />
          </Row>
          <Column gap="none">
            <Caption>{`${voyage.vesselName ? `${voyage.vesselName} left` : 'Started'} ${formatDateTime(voyage.startedAtMs, voyage.timeZone)}`}</Caption>
            {voyage.endedAtMs !== null && (
              <Caption>{`Ended ${formatDateTime(voyage.endedAtMs, voyage.timeZone)}`}</Caption>
            )}
          </Column>
          {isOpen && <RecordingFaultBanner />}
          <TextField label="Name" autoCapitalize="words" field={nameField} />
          {isOpen && <RecordingSwitches />}
          <ListRow icon={BookOpen} title="Show entries" onPress={() => navigation.popTo('Logbook', { voyageId })} />
        </>
      )}
    </MapScreen>
  );
}
