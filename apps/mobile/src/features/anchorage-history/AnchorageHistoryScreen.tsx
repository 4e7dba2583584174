import { formatDateWithYear, formatDuration } from '@skipper/geo';
import Anchor from 'lucide-react-native/icons/anchor';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { LoadFailureBanner } from '../../components/LoadFailureBanner';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { SidePanelLayout } from '../../components/screen/SidePanelLayout';
import type { TileProps } from '../../components/tools/tool-descriptor';
import { ToolTile } from '../../components/tools/ToolTile';
import { joinDetails } from '../../format/details';
import { formatCount } from '../../format/plural';
import { useLiveQuery } from '../../hooks/use-async-value';
import { useAppNavigation } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useTimeZone } from '../../hooks/use-time';
import type { AnchorageSummary } from '../../services/anchor/anchorage-history';
import { Button } from '../../ui/controls/Button';
import { ListRow } from '../../ui/controls/ListRow';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { useWindowLayout } from '../../ui/layout/WindowLayout';
import { useUnits } from '../../ui/units';
import { AnchorageDetail } from './AnchorageDetail';

export function AnchorageHistoryTile({ tool }: TileProps): ReactNode {
  const { anchorages } = useServices();
  const count = useLiveQuery(useMemo(() => anchorages.queryAnchorageCount(), [anchorages])).value;
  return <ToolTile tool={tool} badge={count ? String(count) : undefined} />;
}

function AnchorageList({ summaries }: { summaries: readonly AnchorageSummary[] }): ReactNode {
  const navigation = useAppNavigation();
  const { isWide } = useWindowLayout();
  const timeZone = useTimeZone();
  const units = useUnits();
  const [chosenId, setChosenId] = useState<string>();
  const selectedId = isWide ? (summaries.find(({ id }) => id === chosenId) ?? summaries[0])?.id : undefined;

  function renderItem({ item }: { item: AnchorageSummary }): ReactElement {
    const details = [
      formatDateWithYear(item.droppedAtMs, timeZone),
      formatDuration(Math.max(0, (item.endedAtMs ?? 0) - item.droppedAtMs)),
      item.depthM && units.formatLength(item.depthM).text,
      item.alarmCount && formatCount(item.alarmCount, 'alarm'),
    ];
    return (
      <ListRow
        icon={Anchor}
        title={item.name || units.formatPosition(item)}
        detail={joinDetails(...details)}
        background={item.id === selectedId ? 'accentSurface' : 'surface'}
        onPress={() => (isWide ? setChosenId(item.id) : navigation.navigate('Anchorage', { watchId: item.id }))}
      />
    );
  }

  const list = <ScreenList data={summaries} keyExtractor={({ id }) => id} renderItem={renderItem} />;
  if (!selectedId) return list;
  return (
    <SidePanelLayout panel={list}>
      <AnchorageDetail key={selectedId} watchId={selectedId} />
    </SidePanelLayout>
  );
}

export function AnchorageHistoryScreen(): ReactNode {
  const { anchorages } = useServices();
  const navigation = useAppNavigation();
  const { value: summaries, hasFailed } = useLiveQuery(useMemo(() => anchorages.queryAnchorages(), [anchorages]));
  const isEmpty = summaries?.length === 0;
  const openAlarm = (): void => navigation.navigate('AnchorAlarm');
  return (
    <Screen
      title="Anchorage History"
      subtitle={summaries?.length ? formatCount(summaries.length, 'anchorage') : undefined}
      hasOwnScrolling={!isEmpty && !hasFailed}
      footer={
        isEmpty && <Button variant="primary" icon={Anchor} label="Open Anchor Alarm" isFlexible onPress={openAlarm} />
      }
    >
      {hasFailed && <LoadFailureBanner />}
      {isEmpty && <EmptyState title="No anchorages yet" message="Each anchor watch that you end is kept here." />}
      {summaries && !isEmpty && <AnchorageList summaries={summaries} />}
    </Screen>
  );
}
