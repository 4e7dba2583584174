export const voiceRecorderTool: ToolDescriptor = {
  id: 'voice-recorder',
  title: 'Voice Recorder',
  icon: Mic,
  route: 'VoiceRecorder',
  screens: { VoiceRecorder: VoiceRecorderScreen },
  tile: { group: 'Logbook', shortTitle: 'Recorder', columnCount: 3 },
  StatusChip: RecorderStatusChip,
};
