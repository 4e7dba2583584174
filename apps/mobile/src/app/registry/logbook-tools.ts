import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { backupTool } from '../../features/backup/tool';
import { cloudScannerTool } from '../../features/cloud-scanner/tool';
import { logbookTool } from '../../features/logbook/tool';
import { snapshotTool } from '../../features/snapshot/tool';
import { voiceRecorderTool } from '../../features/voice-recorder/tool';

export const LOGBOOK_TOOLS: readonly ToolDescriptor[] = [
  logbookTool,
  snapshotTool,
  voiceRecorderTool,
  cloudScannerTool,
  backupTool,
];
