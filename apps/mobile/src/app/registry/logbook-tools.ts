import type { ToolDescriptor } from '../../components/tools/tool-descriptor';

export const LOGBOOK_TOOLS: readonly ToolDescriptor[] = [];
