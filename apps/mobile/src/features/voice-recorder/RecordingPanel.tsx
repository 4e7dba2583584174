import BookOpen from 'lucide-react-native/icons/book-open';
import Captions from 'lucide-react-native/icons/captions';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { AudioPlayer } from '../../components/logbook/AudioPlayer';
import { useAutosavedField } from '../../components/logbook/use-autosaved-field';
import { formatDateTime } from '../../format/date-time';
import { useAction } from '../../hooks/use-action';
import { useIsPremium } from '../../hooks/use-premium';
import { useServices } from '../../hooks/use-services';
import { useTimeZone } from '../../hooks/use-time';
import type { VoiceRecording } from '../../services/media/recording-list';
import { Button } from '../../ui/controls/Button';
import { Banner, ErrorBanner } from '../../ui/feedback/Banner';
import { useConfirmation } from '../../ui/feedback/confirmation';
import { NOTES_FORMAT } from '../../ui/fields/text-formats';
import { TextField } from '../../ui/fields/TextField';
import { readFieldValues } from '../../ui/fields/use-field';
import { Section } from '../../ui/layout/Section';
import { Row } from '../../ui/layout/Stack';
import { Caption } from '../../ui/text/Text';

/** One recording: play, transcribe, edit, save or delete it. */
export function RecordingPanel({ recording, onSave }: { recording: VoiceRecording; onSave: () => void }): ReactNode {
  const { id, recordedAtMs, mediaName, durationMs, waveform, entryId } = recording;
  const { recordings } = useServices();
  const requestConfirmation = useConfirmation();
  const isPremium = useIsPremium();
  const { runAction, errorMessage } = useAction();
  const transcription = useAction('Couldn’t transcribe this. The recording is kept.');
  const field = useAutosavedField(NOTES_FORMAT, recording.transcript, (text) => recordings.setTranscript(id, text));

  const transcribeRecording = (): void =>
    transcription.runAction(() => recordings.transcribeRecording(recording).then(field.resetField));
  const saveRecording = (): void =>
    runAction(async () => {
      await recordings.saveToLogbook({ ...recording, transcript: readFieldValues({ field }).field ?? '' });
      onSave();
    });
  const confirmDeletion = (): void =>
    requestConfirmation({
      title: 'Delete this recording?',
      message: entryId ? 'Its logbook entry stays.' : 'It is not in the logbook. This can’t be undone.',
      onConfirm: () => runAction(() => recordings.deleteRecording(recording)),
    });

  return (
    <Section title={formatDateTime(recordedAtMs, useTimeZone())}>
      {mediaName ? <AudioPlayer mediaName={mediaName} durationMs={durationMs} waveform={waveform} /> : null}
      {entryId ? (
        <Caption>Its text is in the logbook.</Caption>
      ) : (
        <>
          {!field.input.text && (
            <Button
              icon={Captions}
              label={transcription.isRunning ? 'Transcribing…' : 'Transcribe'}
              isDisabled={transcription.isRunning}
              onPress={transcribeRecording}
            />
          )}
          {transcription.errorMessage ? (
            <Banner tone="warning" title="Not transcribed" message={transcription.errorMessage} />
          ) : null}
          <TextField label="Transcript" multiline readOnly={transcription.isRunning} field={field} />
          {!isPremium && <Caption>The text goes into the logbook and the sound stays here. Premium logs both.</Caption>}
        </>
      )}
      <ErrorBanner message={errorMessage} />
      <Row align="stretch">
        <Button
          variant="destructive"
          icon={Trash}
          label="Delete recording"
          text={entryId ? undefined : null}
          isFlexible={entryId !== null}
          onPress={confirmDeletion}
        />
        {!entryId && (
          <Button
            variant="primary"
            size="minimum"
            icon={BookOpen}
            label="Save to logbook"
            isFlexible
            isDisabled={transcription.isRunning}
            onPress={saveRecording}
          />
        )}
      </Row>
    </Section>
  );
}
