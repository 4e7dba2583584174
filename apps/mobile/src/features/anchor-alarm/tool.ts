import Anchor from 'lucide-react-native/icons/anchor';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { ANCHOR_TOOL_ID } from '../../services/anchor/anchor-alarms';
import { AnchorAlarmDetail } from './AnchorAlarmDetail';
import { AnchorAlarmScreen } from './AnchorAlarmScreen';
import { AnchorStatusChip } from './AnchorStatusChip';
import { AnchorTile } from './AnchorTile';

export const anchorAlarmTool: ToolDescriptor = {
  id: ANCHOR_TOOL_ID,
  title: 'Anchor Alarm',
  icon: Anchor,
  route: 'AnchorAlarm',
  screens: { AnchorAlarm: AnchorAlarmScreen },
  tile: { group: 'Anchor', columnCount: 1, LiveTile: AnchorTile },
  StatusChip: AnchorStatusChip,
  AlarmDetail: AnchorAlarmDetail,
};
