import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { useMemo, type ReactNode } from 'react';
import { LoadFailureBanner } from '../../components/LoadFailureBanner';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { formatCount } from '../../format/plural';
import { useAction } from '../../hooks/use-action';
import { useLiveQuery } from '../../hooks/use-async-value';
import { useAppNavigation } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { Button } from '../../ui/controls/Button';
import { ListRow } from '../../ui/controls/ListRow';
import { EmptyState } from '../../ui/feedback/EmptyState';

export function PassagesScreen(): ReactNode {
  const { passageMonitor, passages, platform } = useServices();
  const navigation = useAppNavigation();
  const { runAction, errorMessage } = useAction();
  const { value: summaries, hasFailed } = useLiveQuery(useMemo(() => passages.queryPassages(), [passages]));
  const activeId = useStore(passageMonitor.store, (state) => state.passage?.id);
  const passageCount = summaries?.length ?? 0;

  async function createPassage(): Promise<void> {
    const passageId = await passages.createPassage({ name: `Passage ${passageCount + 1}`, waypoints: [] });
    navigation.navigate('Passage', { passageId });
  }

  async function pickFile(): Promise<void> {
    const file = await platform.fileStore.pickFile();
    if (file) navigation.navigate('GpxImport', { file });
  }

  return (
    <Screen
      title="Passage/ETA"
      errorMessage={errorMessage}
      hasOwnScrolling={passageCount > 0}
      footer={
        <>
          <Button icon={FileDown} label="Import GPX" text="GPX" size="primary" onPress={() => runAction(pickFile)} />
          <Button
            variant="primary"
            icon={Plus}
            label="New passage"
            isFlexible
            onPress={() => runAction(createPassage)}
          />
        </>
      }
    >
      {hasFailed && <LoadFailureBanner />}
      {summaries?.length === 0 && (
        <EmptyState title="No passages yet" message="Plan one here, or import a route from your plotter." />
      )}
      {passageCount > 0 && (
        <ScreenList
          data={summaries}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ListRow
              icon={Route}
              title={item.name}
              detail={formatCount(item.waypointCount, 'waypoint') + (item.id === activeId ? ' · under way' : '')}
              onPress={() => navigation.navigate('Passage', { passageId: item.id })}
            />
          )}
        />
      )}
    </Screen>
  );
}
