import type { ToolDescriptor } from '../../components/tools/tool-descriptor';

export const WEATHER_TOOLS: readonly ToolDescriptor[] = [];
