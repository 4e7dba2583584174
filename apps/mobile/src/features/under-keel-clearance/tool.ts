import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { UnderKeelClearanceScreen } from './UnderKeelClearanceScreen';

export const underKeelClearanceTool: ToolDescriptor = {
  id: 'under-keel-clearance',
  title: 'Under Keel Clearance',
  icon: ArrowDownToLine,
  route: 'UnderKeelClearance',
  screens: { UnderKeelClearance: UnderKeelClearanceScreen },
  tile: { group: 'Navigation & Safety', columnCount: 2 },
};
