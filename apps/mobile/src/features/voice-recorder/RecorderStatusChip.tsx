export function RecorderStatusChip({ onPress }: { onPress: () => void }): ReactNode {
  const { store } = useServices().voiceRecorder;
  const phase = useStore(store, (state) => state.phase);
  const elapsedText = useStore(store, (state) => formatStopwatch(state.elapsedMs));
  if (phase === 'idle') return null;
  return phase === 'recording' ? (
    <ChipButton icon={Mic} tone="accent" text={`Recording · ${elapsedText}`} onPress={onPress} />
  ) : (
    <ChipButton icon={Mic} tone="warning" text="Recording not saved" onPress={onPress} />
  );
}
