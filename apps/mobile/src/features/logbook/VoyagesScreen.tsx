import { formatDate } from '@skipper/geo';
import BookOpen from 'lucide-react-native/icons/book-open';
import Sailboat from 'lucide-react-native/icons/sailboat';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { LoadFailureBanner } from '../../components/LoadFailureBanner';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { joinDetails } from '../../format/details';
import { formatCount } from '../../format/plural';
import { useAppNavigation } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { groupVoyagesBySeason, type Season } from '../../services/voyages/voyage-description';
import type { Voyage } from '../../services/voyages/voyage-service';
import { Button } from '../../ui/controls/Button';
import { ListRow } from '../../ui/controls/ListRow';
import { Card } from '../../ui/layout/Card';
import { Text } from '../../ui/text/Text';
import { SPACING_DP } from '../../ui/theme/tokens';
import { useUnits } from '../../ui/units';
import { useVoyageList } from './use-voyage';
import { RunReadouts } from './VoyageCard';

function SeasonCard({ season }: { season: Season }): ReactNode {
  return (
    <Card isInstrument>
      <Text
        role="heading"
        aria-level={2}
        size="heading"
        weight="bold"
      >{`Season ${season.year} · ${formatCount(season.voyages.length, 'voyage')}`}</Text>
      <RunReadouts run={season} />
    </Card>
  );
}

/** Lists the voyages under their season's totals. Choosing one filters the logbook. */
export function VoyagesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const units = useUnits();
  const openVoyage = useStore(useServices().voyages.store);
  const { value: allVoyages, hasFailed } = useVoyageList();
  const items = useMemo(
    () => groupVoyagesBySeason(allVoyages ?? []).flatMap((season) => [season, ...season.voyages]),
    [allVoyages],
  );
  const showEntries = (voyageId: string | null): void => navigation.popTo('Logbook', { voyageId });

  function renderItem({ item }: { item: Season | Voyage }): ReactElement {
    if ('year' in item) return <SeasonCard season={item} />;
    const details = [
      formatDate(item.startedAtMs, item.timeZone),
      units.formatDistance(item.distanceNm).text,
      item.endedAtMs === null && 'open',
    ];
    return (
      <ListRow
        icon={Sailboat}
        title={item.title}
        detail={joinDetails(...details)}
        onPress={() => showEntries(item.id)}
      />
    );
  }

  return (
    <Screen
      title="Voyages"
      hasOwnScrolling
      footer={
        !openVoyage && (
          <Button
            variant="primary"
            icon={Sailboat}
            label="Start voyage"
            isFlexible
            onPress={() => navigation.navigate('NewVoyage')}
          />
        )
      }
    >
      <ScreenList
        data={items}
        keyExtractor={(item) => ('year' in item ? item.year : item.id)}
        getItemType={(item) => ('year' in item ? 'season' : 'voyage')}
        renderItem={renderItem}
        ListHeaderComponent={
          <ListRow
            icon={BookOpen}
            title="All entries"
            style={{ marginBottom: SPACING_DP.sm }}
            onPress={() => showEntries(null)}
          />
        }
        ListEmptyComponent={hasFailed ? <LoadFailureBanner /> : null}
      />
    </Screen>
  );
}
