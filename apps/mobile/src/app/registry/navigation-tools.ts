import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { bearingDistanceTool } from '../../features/bearing-distance/tool';
import { passageTool } from '../../features/passage/tool';
import { sunMoonTool } from '../../features/sun-moon/tool';
import { watchAlarmTool } from '../../features/watch-alarm/tool';

export const NAVIGATION_TOOLS: readonly ToolDescriptor[] = [
  sunMoonTool,
  bearingDistanceTool,
  passageTool,
  watchAlarmTool,
];
