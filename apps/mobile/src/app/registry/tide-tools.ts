import type { ToolDescriptor } from '../../components/tools/tool-descriptor';

export const TIDE_TOOLS: readonly ToolDescriptor[] = [];
