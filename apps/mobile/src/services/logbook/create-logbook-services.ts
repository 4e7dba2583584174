import { createBackupService, type BackupService } from '../backup/backup-service';
import type { BaseServices } from '../create-base-services';
import { createCloudScanner, type CloudScanner } from '../media/cloud-scanner';
import { createMediaStore, type MediaStore } from '../media/media-store';
import { createRecordingList, type RecordingList } from '../media/recording-list';
import { createVoiceRecorder, type VoiceRecorder } from '../media/voice-recorder';
import { createVoyageExporter, type VoyageExporter } from '../voyages/voyage-exporter';
import { createVoyageService, type VoyageService } from '../voyages/voyage-service';
import { startAutomaticEntries } from './automatic-entries';
import { createEntryEditor, type EntryEditor } from './entry-editor';
import { createLogbookService, type LogbookService } from './logbook-service';
import { createSnapshotService, type SnapshotService } from './snapshot-service';

export interface LogbookServices {
  readonly backup: BackupService;
  readonly cloudScanner: CloudScanner;
  readonly entryEditor: EntryEditor;
  readonly logbook: LogbookService;
  readonly media: MediaStore;
  readonly recordings: RecordingList;
  readonly snapshots: SnapshotService;
  readonly voiceRecorder: VoiceRecorder;
  readonly voyageExporter: VoyageExporter;
  readonly voyages: VoyageService;
}

export function createLogbookServices(base: BaseServices): LogbookServices {
  const media = createMediaStore(base);
  const dependencies = { ...base, media };
  const voyages = createVoyageService(dependencies);
  startAutomaticEntries(base);
  return {
    backup: createBackupService({ ...dependencies, voyages }),
    cloudScanner: createCloudScanner(dependencies),
    entryEditor: createEntryEditor({ ...dependencies, voyages }),
    logbook: createLogbookService(dependencies),
    media,
    recordings: createRecordingList(dependencies),
    snapshots: createSnapshotService(base),
    voiceRecorder: createVoiceRecorder(dependencies),
    voyageExporter: createVoyageExporter({ ...base, voyages }),
    voyages,
  };
}
