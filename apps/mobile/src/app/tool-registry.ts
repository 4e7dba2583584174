import type { ToolDescriptor } from '../components/tools/tool-descriptor';
import { accountTool } from '../features/account/tool';
import { anchorAlarmTool } from '../features/anchor-alarm/tool';
import { anchorageHistoryTool } from '../features/anchorage-history/tool';
import { helpTool } from '../features/help/tool';
import { instrumentsTool } from '../features/instruments/tool';
import { mobTool } from '../features/mob/tool';
import { remoteAnchorTool } from '../features/remote-anchor/tool';
import { scopeCalculatorTool } from '../features/scope-calculator/tool';
import { vesselsTool } from '../features/vessels/tool';
import { LOGBOOK_TOOLS } from './registry/logbook-tools';
import { NAVIGATION_TOOLS } from './registry/navigation-tools';
import { TIDE_TOOLS } from './registry/tide-tools';
import { WEATHER_TOOLS } from './registry/weather-tools';

/** In the order of Home's tiles, the status chips and the Settings sections. */
export const TOOLS: readonly ToolDescriptor[] = [
  mobTool,
  vesselsTool,
  anchorAlarmTool,
  scopeCalculatorTool,
  anchorageHistoryTool,
  remoteAnchorTool,
  ...LOGBOOK_TOOLS,
  ...TIDE_TOOLS,
  ...WEATHER_TOOLS,
  ...NAVIGATION_TOOLS,
  instrumentsTool,
  accountTool,
  helpTool,
];
