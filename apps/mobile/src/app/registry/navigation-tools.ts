import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { bearingDistanceTool } from '../../features/bearing-distance/tool';
import { departureWindowTool } from '../../features/departure-window/tool';
import { outlookTool } from '../../features/outlook/tool';
import { passageTool } from '../../features/passage/tool';
import { sunMoonTool } from '../../features/sun-moon/tool';
import { watchAlarmTool } from '../../features/watch-alarm/tool';

export const NAVIGATION_TOOLS: readonly ToolDescriptor[] = [
  outlookTool,
  sunMoonTool,
  bearingDistanceTool,
  passageTool,
  departureWindowTool,
  watchAlarmTool,
];
