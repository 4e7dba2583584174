import type { ExternalFile } from '../../platform/file-store';

export type LogbookRoutes = {
  /** voyageId filters the entries. */
  Logbook: { readonly voyageId: string | null } | undefined;
  LogEntry: { readonly entryId: string };
  LogEntryForm: { readonly entryId: string } | undefined;
  Voyages: undefined;
  Voyage: { readonly voyageId: string };
  VoyageExport: { readonly voyageId: string };
  NewVoyage: { readonly title: string } | undefined;
  /** With no entryId, the screen takes a snapshot. */
  Snapshot: { readonly entryId: string } | undefined;
  VoiceRecorder: undefined;
  CloudScanner: undefined;
  /** file comes from "Open with". */
  Backup: { readonly file: ExternalFile } | undefined;
};
