import type { ToolDescriptor } from '../components/tools/tool-descriptor';
import { accountTool } from '../features/account/tool';
import { anchorAlarmTool } from '../features/anchor-alarm/tool';
import { anchorageHistoryTool } from '../features/anchorage-history/tool';
import { backupTool } from '../features/backup/tool';
import { barometerTool } from '../features/barometer/tool';
import { bearingDistanceTool } from '../features/bearing-distance/tool';
import { cloudScannerTool } from '../features/cloud-scanner/tool';
import { departureWindowTool } from '../features/departure-window/tool';
import { gribViewerTool } from '../features/grib-viewer/tool';
import { helpTool } from '../features/help/tool';
import { instrumentsTool } from '../features/instruments/tool';
import { logbookTool } from '../features/logbook/tool';
import { mobTool } from '../features/mob/tool';
import { outlookTool } from '../features/outlook/tool';
import { passageTool } from '../features/passage/tool';
import { remoteAnchorTool } from '../features/remote-anchor/tool';
import { scopeCalculatorTool } from '../features/scope-calculator/tool';
import { snapshotTool } from '../features/snapshot/tool';
import { sunMoonTool } from '../features/sun-moon/tool';
import { tideGateTool } from '../features/tide-gate/tool';
import { tidesTool } from '../features/tides/tool';
import { underKeelClearanceTool } from '../features/under-keel-clearance/tool';
import { vesselsTool } from '../features/vessels/tool';
import { voiceRecorderTool } from '../features/voice-recorder/tool';
import { watchAlarmTool } from '../features/watch-alarm/tool';
import { weatherTool } from '../features/weather/tool';

/** In the order of Home's tiles, the status chips and the Settings sections. */
export const TOOLS: readonly ToolDescriptor[] = [
  mobTool,
  vesselsTool,
  anchorAlarmTool,
  outlookTool,
  scopeCalculatorTool,
  anchorageHistoryTool,
  remoteAnchorTool,
  logbookTool,
  snapshotTool,
  voiceRecorderTool,
  tidesTool,
  weatherTool,
  barometerTool,
  tideGateTool,
  gribViewerTool,
  cloudScannerTool,
  sunMoonTool,
  bearingDistanceTool,
  passageTool,
  departureWindowTool,
  underKeelClearanceTool,
  watchAlarmTool,
  instrumentsTool,
  backupTool,
  accountTool,
  helpTool,
];
