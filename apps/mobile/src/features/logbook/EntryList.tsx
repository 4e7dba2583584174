import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { LoadFailureBanner } from '../../components/LoadFailureBanner';
import { ScreenList } from '../../components/screen/ScreenList';
import { SidePanelLayout } from '../../components/screen/SidePanelLayout';
import { useLiveQuery } from '../../hooks/use-async-value';
import { useAppNavigation } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { describeEntryDay, groupByDay } from '../../services/logbook/entry-description';
import type { LogEntry } from '../../services/logbook/entry-repository';
import { Banner } from '../../ui/feedback/Banner';
import { Column } from '../../ui/layout/Stack';
import { useWindowLayout } from '../../ui/layout/WindowLayout';
import { Caption } from '../../ui/text/Text';
import { SPACING_DP } from '../../ui/theme/tokens';
import { EntryDetail } from './EntryDetail';
import { EntryRow } from './EntryRow';

const INITIAL_ENTRY_LIMIT = 40;

/** A string is the heading of a day. */
type ListItem = LogEntry | string;

interface EntryListProps {
  readonly voyageId: string | null;
  readonly searchText: string;
  readonly header: ReactElement;
  /** Under the selected entry in a wide window, so that the list has the whole height. */
  readonly detailFooter: ReactNode;
}

/** The timeline, most recent first. In a wide window the selected entry is shown beside it. */
export function EntryList({ voyageId, searchText, header, detailFooter }: EntryListProps): ReactNode {
  const { logbook } = useServices();
  const navigation = useAppNavigation();
  const { isWide } = useWindowLayout();
  const filterKey = `${voyageId} ${searchText}`;
  const [extension, setExtension] = useState({ filterKey, limit: INITIAL_ENTRY_LIMIT });
  const limit = extension.filterKey === filterKey ? extension.limit : INITIAL_ENTRY_LIMIT;
  const { value: entries, hasFailed } = useLiveQuery(
    useMemo(() => logbook.queryEntries({ voyageId, searchText, limit }), [logbook, voyageId, searchText, limit]),
  );
  const items = useMemo(
    (): ListItem[] => groupByDay(entries ?? [], describeEntryDay).flatMap((group) => [group.day, ...group.items]),
    [entries],
  );
  const [chosenId, setChosenId] = useState<string>();
  const selectedId = isWide ? (entries?.find(({ id }) => id === chosenId) ?? entries?.[0])?.id : undefined;
  const openEntry = useCallback(
    (entryId: string) => (isWide ? setChosenId(entryId) : navigation.navigate('LogEntry', { entryId })),
    [isWide, navigation],
  );

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
    return typeof item === 'string' ? (
      <Caption role="heading" aria-level={2} weight="bold" style={{ paddingBottom: SPACING_DP.sm }}>
        {item}
      </Caption>
    ) : (
      <EntryRow
        entry={item}
        isLastOfDay={typeof items[index + 1] !== 'object'}
        isSelected={item.id === selectedId}
        onOpen={openEntry}
      />
    );
  }

  const emptyBanner = entries && (
    <Banner
      title="No entries found"
      message={voyageId ? 'Try other words, or show all entries.' : 'Try other words.'}
    />
  );
  const list = (
    <ScreenList
      data={items}
      keyExtractor={(item, index) => (typeof item === 'string' ? `day ${index}` : item.id)}
      getItemType={(item) => typeof item}
      renderItem={renderItem}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      ListEmptyComponent={hasFailed ? <LoadFailureBanner /> : emptyBanner}
      // Doubling keeps the total cost of scrolling proportional to the number of entries passed.
      onEndReached={() => entries?.length === limit && setExtension({ filterKey, limit: 2 * limit })}
    />
  );
  return isWide ? (
    <SidePanelLayout panel={list}>
      <Column isFlexible>{selectedId ? <EntryDetail key={selectedId} entryId={selectedId} /> : null}</Column>
      {detailFooter}
    </SidePanelLayout>
  ) : (
    list
  );
}
