import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { SnapshotScreen } from './SnapshotScreen';

export const snapshotTool: ToolDescriptor = {
  id: 'snapshot',
  title: 'Snapshot',
  icon: Crosshair,
  route: 'Snapshot',
  screens: { Snapshot: SnapshotScreen },
  tile: { group: 'Logbook', columnCount: 3 },
};
