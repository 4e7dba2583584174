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
