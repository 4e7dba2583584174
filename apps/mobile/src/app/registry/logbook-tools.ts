export const LOGBOOK_TOOLS: readonly ToolDescriptor[] = [logbookTool, snapshotTool, voiceRecorderTool, cloudScannerTool, backupTool];
