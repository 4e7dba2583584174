import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { AnchorageScreen } from './AnchorageDetail';
import { AnchorageHistoryScreen, AnchorageHistoryTile } from './AnchorageHistoryScreen';

export const anchorageHistoryTool: ToolDescriptor = {
  id: 'anchorage-history',
  title: 'Anchorage History',
  icon: History,
  route: 'AnchorageHistory',
  screens: { AnchorageHistory: AnchorageHistoryScreen, Anchorage: AnchorageScreen },
  tile: { group: 'Anchor', shortTitle: 'History', columnCount: 4, LiveTile: AnchorageHistoryTile },
};
