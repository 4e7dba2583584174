import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { tideGateTool } from '../../features/tide-gate/tool';
import { tidesTool } from '../../features/tides/tool';
import { underKeelClearanceTool } from '../../features/under-keel-clearance/tool';

export const TIDE_TOOLS: readonly ToolDescriptor[] = [tidesTool, tideGateTool, underKeelClearanceTool];
