import Route from 'lucide-react-native/icons/route';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { formatCount } from '../../format/plural';
import { useAction } from '../../hooks/use-action';
import { useAppNavigation, useRouteParams } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { convertToWaypoints, readImportCandidates, type ImportCandidate } from '../../services/navigation/gpx-import';
import { ListRow } from '../../ui/controls/ListRow';
import { Banner } from '../../ui/feedback/Banner';

export function GpxImportScreen(): ReactNode {
  const { passages, platform } = useServices();
  const navigation = useAppNavigation();
  const { file } = useRouteParams<'GpxImport'>();
  const { runAction, errorMessage } = useAction(
    'The file could not be read or saved. The phone’s storage may be full.',
  );
  const [candidates, setCandidates] = useState<readonly ImportCandidate[]>();

  async function importCandidate(candidate: ImportCandidate): Promise<void> {
    const passageId = await passages.createPassage({ name: candidate.name, waypoints: convertToWaypoints(candidate) });
    navigation.replace('Passage', { passageId });
  }

  const readFile = useEffectEvent(() =>
    runAction(async () => {
      setCandidates(undefined);
      const [first, ...others] = await readImportCandidates(platform.fileStore, file);
      if (first && others.length === 0) await importCandidate(first);
      else if (first) setCandidates([first, ...others]);
    }),
  );
  useEffect(() => readFile(), [file]);

  if (!candidates) {
    return (
      <Screen title="Import GPX" subtitle={file.name}>
        {errorMessage ? (
          <Banner tone="alarm" title="Nothing was imported" message={errorMessage} />
        ) : (
          <Banner title="Reading the file…" />
        )}
      </Screen>
    );
  }
  return (
    <Screen title="Choose what to import" subtitle={file.name} errorMessage={errorMessage} hasOwnScrolling>
      <ScreenList
        data={candidates}
        renderItem={({ item }) => (
          <ListRow
            icon={Route}
            title={item.name}
            detail={`${item.kind} · ${formatCount(item.points.length, 'point')}${item.kind === 'Track' ? ' · its turns become waypoints' : ''}`}
            onPress={() => runAction(() => importCandidate(item))}
          />
        )}
      />
    </Screen>
  );
}
