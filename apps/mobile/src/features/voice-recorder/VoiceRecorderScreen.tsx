import { formatDuration, formatStopwatch } from '@skipper/geo';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { LoadFailureBanner } from '../../components/LoadFailureBanner';
import { LowStorageBanner } from '../../components/logbook/LowStorageBanner';
import { Waveform } from '../../components/logbook/Waveform';
import { useLocationRequestOnMount } from '../../components/logbook/use-location-request-on-mount';
import { Screen } from '../../components/screen/Screen';
import { ScrollingContent } from '../../components/screen/ScreenBody';
import { ScreenList } from '../../components/screen/ScreenList';
import { formatDateTime } from '../../format/date-time';
import { createQuantity } from '../../format/unit-formatter';
import { useAction } from '../../hooks/use-action';
import { useLiveQuery } from '../../hooks/use-async-value';
import { useAppNavigation } from '../../hooks/use-navigation';
import { useScreenAwake } from '../../hooks/use-screen-awake';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useTimeZone } from '../../hooks/use-time';
import type { VoiceRecording } from '../../services/media/recording-list';
import { MAXIMUM_RECORDING_DURATION_MS, type StopCause } from '../../services/media/voice-recorder';
import { Button } from '../../ui/controls/Button';
import { ListRow } from '../../ui/controls/ListRow';
import { Banner } from '../../ui/feedback/Banner';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { Card } from '../../ui/layout/Card';
import { Column } from '../../ui/layout/Stack';
import { Readout } from '../../ui/text/Readout';
import { Caption } from '../../ui/text/Text';
import { SPACING_DP } from '../../ui/theme/tokens';
import { RecordingPanel } from './RecordingPanel';

const INTERRUPTION_TITLES: Readonly<Record<Exclude<StopCause, 'user'>, string>> = {
  alarm: 'An alarm stopped the recording',
  background: 'Leaving the app stopped the recording',
  system: 'The time limit or a call stopped the recording',
  termination: 'The app closed during a recording',
};

function LevelMeter(): ReactNode {
  const { elapsedMs, waveform } = useStore(useServices().voiceRecorder.store);
  useScreenAwake();
  return (
    <Card isInstrument>
      <Readout label="Recording" size="large" align="center" quantity={createQuantity(formatStopwatch(elapsedMs))} />
      <Waveform waveform={waveform} activeFraction={1} heightDp={96} />
      <Caption align="center">{`Up to ${formatDuration(MAXIMUM_RECORDING_DURATION_MS)}`}</Caption>
    </Card>
  );
}

function StoredRecordings({ notices }: { notices: ReactNode }): ReactNode {
  const { recordings } = useServices();
  const navigation = useAppNavigation();
  const timeZone = useTimeZone();
  const { value: rows, hasFailed } = useLiveQuery(useMemo(() => recordings.queryRecordings(), [recordings]));
  const [chosenId, setChosenId] = useState<string>();
  const [isSaved, setIsSaved] = useState(false);
  const selected = isSaved ? undefined : (rows?.find(({ id }) => id === chosenId) ?? rows?.[0]);

  function selectRecording(recordingId: string): void {
    setChosenId(recordingId);
    setIsSaved(false);
  }

  function renderRow({ item: row }: { item: VoiceRecording }): ReactElement {
    if (row === selected) return <RecordingPanel key={row.id} recording={row} onSave={() => setIsSaved(true)} />;
    return (
      <ListRow
        icon={Mic}
        title={formatDateTime(row.recordedAtMs, timeZone)}
        detail={`${formatStopwatch(row.durationMs)} · ${row.entryId ? 'text in the logbook' : 'not in the logbook'}`}
        onPress={() => selectRecording(row.id)}
      />
    );
  }

  const header = (
    <Column gap="md" style={{ paddingBottom: SPACING_DP.sm }}>
      {notices}
      {hasFailed && <LoadFailureBanner />}
      {isSaved && (
        <Banner
          tone="ok"
          icon={Check}
          title="Saved to the logbook"
          action={{ label: 'Open logbook', onPress: () => navigation.popTo('Logbook') }}
        />
      )}
    </Column>
  );
  return rows?.length ? (
    <ScreenList
      data={rows}
      keyExtractor={({ id }) => id}
      getItemType={(row) => (row === selected ? 'panel' : 'row')}
      renderItem={renderRow}
      ListHeaderComponent={header}
    />
  ) : (
    <ScrollingContent>
      {header}
      {rows && (
        <EmptyState
          title="Speak your log"
          message="Record a note and turn it into text. The sound never leaves this phone."
        />
      )}
    </ScrollingContent>
  );
}

export function VoiceRecorderScreen(): ReactNode {
  const { store, startRecording, stopRecording } = useServices().voiceRecorder;
  const { runAction, errorMessage } = useAction(
    'That didn’t work. Another app may be using the microphone, or the storage may be full.',
  );
  useLocationRequestOnMount();
  const phase = useStore(store, (state) => state.phase);
  const stopCause = useStore(store, (state) => state.stopCause);
  const { action, ...buttonProps } = {
    idle: { label: 'Record', icon: Mic, action: startRecording },
    recording: { label: 'Stop', icon: Square, action: stopRecording },
    unsaved: { label: 'Retry', action: stopRecording },
  }[phase];
  const notices = (
    <>
      <LowStorageBanner />
      {phase === 'unsaved' && (
        <Banner tone="warning" title="Recording not saved yet" message="Free some storage, then tap Retry." />
      )}
      {phase === 'idle' && stopCause && stopCause !== 'user' && (
        <Banner title={INTERRUPTION_TITLES[stopCause]} message="What you said is kept." />
      )}
    </>
  );
  return (
    <Screen
      title="Voice Recorder"
      errorMessage={errorMessage}
      hasOwnScrolling
      footer={<Button variant="primary" {...buttonProps} isFlexible onPress={() => runAction(action)} />}
    >
      {phase === 'recording' ? (
        <ScrollingContent>
          {notices}
          <LevelMeter />
        </ScrollingContent>
      ) : (
        <StoredRecordings notices={notices} />
      )}
    </Screen>
  );
}
