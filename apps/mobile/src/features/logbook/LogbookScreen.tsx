import CameraIcon from 'lucide-react-native/icons/camera';
import FileDown from 'lucide-react-native/icons/file-down';
import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Sailboat from 'lucide-react-native/icons/sailboat';
import { useMemo, useState, type ReactNode } from 'react';
import { LoadFailureBanner } from '../../components/LoadFailureBanner';
import { LowStorageBanner } from '../../components/logbook/LowStorageBanner';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenBody';
import { useTools } from '../../components/tools/use-tools';
import { formatCount } from '../../format/plural';
import { useAction } from '../../hooks/use-action';
import { useLiveQuery } from '../../hooks/use-async-value';
import { useAppNavigation, useRouteParams } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { NEW_ENTRY_DRAFT_ID } from '../../services/logbook/entry-editor';
import { groupVoyagesBySeason } from '../../services/voyages/voyage-description';
import type { Voyage } from '../../services/voyages/voyage-service';
import { Button, IconButton } from '../../ui/controls/Button';
import { ListRow } from '../../ui/controls/ListRow';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { InputBox } from '../../ui/fields/InputBox';
import { Column, Row } from '../../ui/layout/Stack';
import { useWindowLayout } from '../../ui/layout/WindowLayout';
import { SPACING_DP } from '../../ui/theme/tokens';
import { EntryList } from './EntryList';
import { useVoyageList } from './use-voyage';
import { VoyageCard } from './VoyageCard';
import { RecordingFaultBanner } from './VoyageStatus';

function DraftRows(): ReactNode {
  const { entryEditor } = useServices();
  const navigation = useAppNavigation();
  const drafts = useLiveQuery(useMemo(() => entryEditor.queryDrafts(), [entryEditor])).value;
  return drafts
    ?.filter(({ text, transcript, mediaName }) => text || transcript || mediaName)
    .map(({ id, text, transcript }) => (
      <ListRow
        key={id}
        icon={Pencil}
        title="Continue draft"
        detail={(text ?? transcript)?.trim().split('\n')[0]?.slice(0, 60)}
        background="accentSurface"
        onPress={() => navigation.navigate('LogEntryForm', id === NEW_ENTRY_DRAFT_ID ? undefined : { entryId: id })}
      />
    ));
}

function LogbookSummary({
  allVoyages,
  filteredVoyage,
}: {
  allVoyages: readonly Voyage[];
  filteredVoyage?: Voyage;
}): ReactNode {
  const navigation = useAppNavigation();
  const [season] = useMemo(() => groupVoyagesBySeason(allVoyages), [allVoyages]);
  const openVoyage = allVoyages.find(({ endedAtMs }) => endedAtMs === null);
  const caption = openVoyage
    ? `Now: ${openVoyage.title}`
    : season && `Season ${season.year} · ${formatCount(season.voyages.length, 'voyage')}`;
  return (
    <>
      {season && (
        <VoyageCard
          title={filteredVoyage?.title ?? 'All entries'}
          caption={filteredVoyage ? undefined : caption}
          voyage={filteredVoyage ?? openVoyage}
          season={season}
        />
      )}
      {openVoyage && <RecordingFaultBanner />}
      {!openVoyage && !filteredVoyage && (
        <Button icon={Sailboat} label="Start voyage" onPress={() => navigation.navigate('NewVoyage')} />
      )}
    </>
  );
}

export function LogbookScreen(): ReactNode {
  const { entryEditor, logbook } = useServices();
  const navigation = useAppNavigation();
  const { isWide } = useWindowLayout();
  const { requirePremium } = useTools();
  const { runAction, isRunning, errorMessage } = useAction();
  const [searchText, setSearchText] = useState('');
  const requestedId = useRouteParams<'Logbook'>()?.voyageId;
  const allVoyages = useVoyageList().value;
  const filteredVoyage = allVoyages?.find(({ id }) => id === requestedId);
  const voyageId = filteredVoyage?.id ?? null;
  const { value: entryCount, hasFailed } = useLiveQuery(
    useMemo(() => logbook.queryEntryCount(voyageId), [logbook, voyageId]),
  );
  const exportedId = voyageId ?? allVoyages?.[0]?.id;
  const isEmpty = entryCount === 0;
  const openForm = (): void => navigation.navigate('LogEntryForm');
  const takePhoto = (): void =>
    runAction(async () => (await entryEditor.attachMedia({ kind: 'photo', source: 'camera' })) && openForm());

  const header = (
    <Column style={{ paddingBottom: SPACING_DP.md }}>
      {allVoyages && <LogbookSummary allVoyages={allVoyages} filteredVoyage={filteredVoyage} />}
      <LowStorageBanner />
      <DraftRows />
      {!isEmpty && (
        <InputBox
          label="Search"
          placeholder="Search"
          enterKeyHint="search"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
    </Column>
  );
  const footer = (
    <Row align="stretch" isFlexible>
      <Button
        variant="primary"
        icon={Plus}
        label={isEmpty ? 'Add first entry' : 'Add entry'}
        isFlexible
        onPress={openForm}
      />
      {!isEmpty && (
        <>
          <IconButton
            variant="secondary"
            icon={Mic}
            label="Voice note"
            onPress={() => navigation.navigate('VoiceRecorder')}
          />
          <IconButton
            variant="secondary"
            icon={CameraIcon}
            label="Take photo"
            isDisabled={isRunning}
            onPress={() => requirePremium(takePhoto)}
          />
        </>
      )}
    </Row>
  );
  const footerProps = { errorMessage, footer: entryCount !== undefined && footer };
  return (
    <Screen
      title="Logbook"
      subtitle={
        entryCount === undefined ? undefined : isEmpty ? 'No entries' : formatCount(entryCount, 'entry', 'entries')
      }
      headerAction={
        exportedId ? (
          <IconButton
            icon={FileDown}
            label="Export"
            onPress={() => navigation.navigate('VoyageExport', { voyageId: exportedId })}
          />
        ) : null
      }
      hasOwnScrolling={!isEmpty && !hasFailed}
      {...(isWide && entryCount ? {} : footerProps)}
    >
      {hasFailed && <LoadFailureBanner />}
      {isEmpty && (
        <EmptyState
          title="Your log starts here"
          message="Each entry gets its time and position, with or without a signal."
        />
      )}
      {isEmpty && header}
      {entryCount && allVoyages ? (
        <EntryList
          voyageId={voyageId}
          searchText={searchText}
          header={header}
          detailFooter={<ScreenFooter {...footerProps} />}
        />
      ) : null}
    </Screen>
  );
}
