import { formatUtcOffset, MINUTE_MS, SECOND_MS } from '@skipper/geo';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { LoadFailureBanner } from '../../components/LoadFailureBanner';
import { LowStorageBanner } from '../../components/logbook/LowStorageBanner';
import { useEntry } from '../../components/logbook/use-entry';
import { useLocationRequestOnMount } from '../../components/logbook/use-location-request-on-mount';
import { Screen } from '../../components/screen/Screen';
import { ScreenBody } from '../../components/screen/ScreenBody';
import { useAction } from '../../hooks/use-action';
import { useLiveQuery } from '../../hooks/use-async-value';
import { useAppNavigation, useRouteParams } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useNow, useTimeZone } from '../../hooks/use-time';
import { isMeasuredEntry } from '../../services/logbook/entry-description';
import { NEW_ENTRY_DRAFT_ID, type LogDraft } from '../../services/logbook/entry-editor';
import type { LogEntry } from '../../services/logbook/entry-repository';
import { Button } from '../../ui/controls/Button';
import { Choice } from '../../ui/controls/Choice';
import { useConfirmation } from '../../ui/feedback/confirmation';
import { DateTimeField, useDateTimeField } from '../../ui/fields/DateTimeField';
import { NOTES_FORMAT } from '../../ui/fields/text-formats';
import { TextField } from '../../ui/fields/TextField';
import { readFieldValues, useField } from '../../ui/fields/use-field';
import { Column } from '../../ui/layout/Stack';
import { Caption } from '../../ui/text/Text';
import { AttachmentPanel } from './AttachmentPanel';

/** A new entry whose draft has lain longer than this keeps the draft's time. */
const STALE_DRAFT_AGE_MS = 10 * MINUTE_MS;

interface EntryFormProps {
  readonly draftId: string;
  /** null for a new entry. */
  readonly entry: LogEntry | null;
  readonly draft?: LogDraft;
}

function EntryForm({ draftId, entry, draft }: EntryFormProps): ReactNode {
  const { entryEditor } = useServices();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const [saveAction, mediaAction] = [useAction(), useAction()];
  const nowMs = useNow(15 * SECOND_MS).timeMs;
  const phoneZone = useTimeZone();
  const localZone = entry?.timeZone ?? phoneZone;
  const [timeZone, setTimeZone] = useState(localZone);
  const [draftTimeMs] = useState(() => {
    const isStale = !entry && (draft?.text || draft?.mediaName) && nowMs - draft.updatedAtMs > STALE_DRAFT_AGE_MS;
    return draft?.occurredAtMs ?? (isStale ? draft.updatedAtMs : null);
  });
  const fields = {
    text: useField(NOTES_FORMAT, { defaultValue: draft?.text ?? entry?.text }),
    transcript: useField(NOTES_FORMAT, { defaultValue: draft?.transcript ?? entry?.transcript }),
    time: useDateTimeField(draftTimeMs ?? entry?.occurredAtMs ?? nowMs, timeZone, nowMs),
  };
  const occurredAtMs = fields.time.isEdited ? fields.time.value : draftTimeMs;
  const [text, transcript] = [fields.text, fields.transcript].map((field) =>
    field.isEdited ? field.input.text : undefined,
  );

  useEffect(() => {
    if (text !== undefined || transcript !== undefined || occurredAtMs !== null)
      entryEditor.updateDraft(draftId, { text, transcript, occurredAtMs });
  }, [entryEditor, draftId, text, transcript, occurredAtMs]);

  async function saveEntry(): Promise<void> {
    const values = readFieldValues(fields);
    const time = occurredAtMs === null ? undefined : { occurredAtMs, timeZone: localZone };
    await entryEditor.saveEntry(draftId, {
      text: values.text?.trim() ?? '',
      transcript: values.transcript?.trim() ?? '',
      time,
    });
    navigation.goBack();
  }

  const confirmDiscard = (): void =>
    requestConfirmation({
      title: 'Discard this draft?',
      message: entry ? 'The entry stays as it was.' : 'Nothing is added to the logbook.',
      onConfirm: () => saveAction.runAction(() => entryEditor.discardDraft(draftId).then(navigation.goBack)),
    });

  const localZoneText = formatUtcOffset(fields.time.value ?? nowMs, localZone);
  const footer = (
    <>
      {draft && <Button label="Discard draft" text="Discard" onPress={confirmDiscard} />}
      <Button
        variant="primary"
        icon={Check}
        label="Save"
        isFlexible
        isDisabled={mediaAction.isRunning}
        onPress={() => saveAction.runAction(saveEntry)}
      />
    </>
  );
  return (
    <ScreenBody errorMessage={saveAction.errorMessage ?? mediaAction.errorMessage} footer={footer}>
      <TextField label="Entry text" multiline field={fields.text} />
      {entry?.type === 'audio' && <TextField label="Transcript" multiline field={fields.transcript} />}
      {!(entry && isMeasuredEntry(entry)) && (
        <Column>
          <DateTimeField label="Entry" field={fields.time} />
          {fields.time.isEdited && localZoneText !== 'UTC' && (
            <Choice
              label="Time zone"
              isLabelHidden
              options={[
                { value: localZone, label: `Local, ${localZoneText}` },
                { value: 'UTC', label: 'UTC' },
              ]}
              value={timeZone}
              onChange={setTimeZone}
            />
          )}
          {occurredAtMs !== null && (
            <Caption>An earlier time takes its position from the voyage’s track, if there is one.</Caption>
          )}
        </Column>
      )}
      <LowStorageBanner />
      {!entry && <AttachmentPanel draft={draft} action={mediaAction} />}
    </ScreenBody>
  );
}

export function EntryFormScreen(): ReactNode {
  const { entryEditor } = useServices();
  const draftId = useRouteParams<'LogEntryForm'>()?.entryId ?? NEW_ENTRY_DRAFT_ID;
  const entry = useEntry(draftId);
  const drafts = useLiveQuery(useMemo(() => entryEditor.queryDrafts(), [entryEditor]));
  const isNew = draftId === NEW_ENTRY_DRAFT_ID;
  useLocationRequestOnMount(isNew);
  return (
    <Screen title={isNew ? 'New entry' : 'Edit entry'} subtitle={entry.value?.title} hasOwnScrolling>
      {!isNew && entry.hasFailed ? (
        <ScreenBody>
          <LoadFailureBanner />
        </ScreenBody>
      ) : (
        !entry.isLoading &&
        !drafts.isLoading && (
          <EntryForm
            draftId={draftId}
            entry={entry.value ?? null}
            draft={drafts.value?.find(({ id }) => id === draftId)}
          />
        )
      )}
    </Screen>
  );
}
