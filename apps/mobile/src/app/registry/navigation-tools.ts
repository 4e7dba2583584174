import type { ToolDescriptor } from '../../components/tools/tool-descriptor';

export const NAVIGATION_TOOLS: readonly ToolDescriptor[] = [];
