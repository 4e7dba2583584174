import Mic from 'lucide-react-native/icons/mic';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { RecorderStatusChip } from './RecorderStatusChip';
import { VoiceRecorderScreen } from './VoiceRecorderScreen';

export const voiceRecorderTool: ToolDescriptor = {
  id: 'voice-recorder',
  title: 'Voice Recorder',
  icon: Mic,
  route: 'VoiceRecorder',
  screens: { VoiceRecorder: VoiceRecorderScreen },
  tile: { group: 'Logbook', shortTitle: 'Recorder', columnCount: 3 },
  StatusChip: RecorderStatusChip,
};
