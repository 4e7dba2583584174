import { formatDateWithYear } from '@skipper/geo';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen/Screen';
import { formatCount } from '../../format/plural';
import { useAppNavigation, useRouteParams } from '../../hooks/use-navigation';
import { useScreenAwake } from '../../hooks/use-screen-awake';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useTimeZone } from '../../hooks/use-time';
import type { BackupResult } from '../../services/backup/backup-service';
import { Button } from '../../ui/controls/Button';
import { ListRow } from '../../ui/controls/ListRow';
import { Banner } from '../../ui/feedback/Banner';
import { ProgressBar } from '../../ui/feedback/ProgressBar';
import { Section } from '../../ui/layout/Section';
import { Column } from '../../ui/layout/Stack';
import { Text } from '../../ui/text/Text';

function useLastBackupText(): string {
  const timeZone = useTimeZone();
  const lastBackupAtMs = useStore(useServices().backup.lastBackupAtMs);
  return lastBackupAtMs === null
    ? 'No backup made on this phone'
    : `Last made ${formatDateWithYear(lastBackupAtMs, timeZone)}`;
}

function ResultBanner({ result }: { result: BackupResult }): ReactNode {
  switch (result.type) {
    case 'backed-up':
      return (
        <Banner
          tone="ok"
          icon={Check}
          title="Backup made"
          message="Make sure that you saved it somewhere other than this phone."
        />
      );
    case 'cancelled':
      return <Banner title="Cancelled" message="Nothing was changed." />;
    case 'failed':
      return (
        <Banner
          tone="alarm"
          title={result.jobType === 'backup' ? 'No backup was made' : 'Nothing was restored'}
          message={result.message}
        />
      );
    case 'restored': {
      const counts = `${formatCount(result.voyageCount, 'voyage')} and ${formatCount(result.entryCount, 'entry', 'entries')}`;
      const message = result.hasChanges
        ? `${counts} were added or updated, along with your other data.`
        : 'This phone already had everything in it.';
      return <Banner tone="ok" icon={Check} title="Backup restored" message={message} />;
    }
  }
}

export function BackupScreen(): ReactNode {
  const { anchor, backup, mob } = useServices();
  const file = useRouteParams<'Backup'>()?.file;
  const { job, result } = useStore(backup.store);
  // getRestoreBlocker reads both stores.
  useStore(anchor.store, backup.getRestoreBlocker);
  const blocker = useStore(mob.store, backup.getRestoreBlocker);
  const lastBackupText = useLastBackupText();
  const footer = (job ?? result) && (
    <Column isFlexible>
      {job && <JobProgressBar label={job.type === 'backup' ? 'Backing up' : 'Restoring'} fraction={job.fraction} />}
      {result && <ResultBanner result={result} />}
    </Column>
  );
  return (
    <Screen title="Backup and restore" subtitle={file?.name ?? lastBackupText} footer={footer}>
      <Column gap="xl">
        {!file && (
          <Section title="Keep a copy">
            <Text color="textSecondary">
              One file holds your logbook, photos, videos, recordings, vessels, anchorages, passages and settings.
              Anyone who has it can read it.
            </Text>
            <Button
              variant="primary"
              icon={HardDriveDownload}
              label="Create backup"
              isDisabled={job !== null}
              onPress={() => void backup.createBackup()}
            />
          </Section>
        )}
        <Section title="Bring a copy back">
          <Text color="textSecondary">
            A restore adds to what is on this phone. Where both have the same item, the later edit stays. Premium comes
            back through the Premium screen.
          </Text>
          {blocker ? <Banner title="A restore has to wait" message={blocker} /> : null}
          <Button
            icon={ArchiveRestore}
            variant={file && 'primary'}
            label={file ? 'Restore this file' : 'Restore from file'}
            isDisabled={job !== null || blocker !== null}
            onPress={() => void backup.restoreFromFile(file)}
          />
        </Section>
      </Column>
    </Screen>
  );
}

function JobProgressBar(props: { label: string; fraction: number }): ReactNode {
  // iOS suspends the app, and the job with it, when the screen locks.
  useScreenAwake();
  return <ProgressBar {...props} onCancel={useServices().backup.cancelJob} />;
}

export function BackupSettings(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Section title="Backup and restore">
      <ListRow
        icon={ArchiveRestore}
        title="Make or restore a backup"
        detail={useLastBackupText()}
        onPress={() => navigation.navigate('Backup')}
      />
    </Section>
  );
}
