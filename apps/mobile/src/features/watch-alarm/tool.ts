import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { WATCH_ALARM_TOOL_ID } from '../../services/watch-alarm/watch-alarm-monitor';
import { WatchAlarmScreen } from './WatchAlarmScreen';
import { WatchAlarmStatusChip, WatchAlarmTile } from './WatchCountdown';

export const watchAlarmTool: ToolDescriptor = {
  id: WATCH_ALARM_TOOL_ID,
  title: 'Watch Alarm',
  icon: AlarmClock,
  route: 'WatchAlarm',
  screens: { WatchAlarm: WatchAlarmScreen },
  tile: { group: 'Navigation & Safety', columnCount: 2, LiveTile: WatchAlarmTile },
  StatusChip: WatchAlarmStatusChip,
};
