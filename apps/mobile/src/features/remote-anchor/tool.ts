import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { REMOTE_TOOL_ID } from '../../services/remote/remote-alarms';
import { RemoteAnchorScreen } from './RemoteAnchorScreen';
import { RemoteAlarmDetail, RemoteStatusChip } from './RemoteStatusViews';

export const remoteAnchorTool: ToolDescriptor = {
  id: REMOTE_TOOL_ID,
  title: 'Pair',
  icon: RadioTower,
  route: 'RemoteAnchor',
  screens: { RemoteAnchor: RemoteAnchorScreen },
  tile: { group: 'Anchor', columnCount: 4 },
  StatusChip: RemoteStatusChip,
  AlarmDetail: RemoteAlarmDetail,
};
