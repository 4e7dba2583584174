import type { ToolDescriptor } from '../components/tools/tool-descriptor';
import { anchorAlarmTool } from '../features/anchor-alarm/tool';
import { anchorageHistoryTool } from '../features/anchorage-history/tool';
import { mobTool } from '../features/mob/tool';
import { scopeCalculatorTool } from '../features/scope-calculator/tool';
import { vesselsTool } from '../features/vessels/tool';

/** In the order of Home's tiles, the status chips and the Settings sections. */
export const TOOLS: readonly ToolDescriptor[] = [
  mobTool,
  vesselsTool,
  anchorAlarmTool,
  scopeCalculatorTool,
  anchorageHistoryTool,
];
