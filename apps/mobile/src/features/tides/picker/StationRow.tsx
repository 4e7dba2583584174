import { computeDistanceNm, type Position } from '@skipper/geo';
import type { CurrentStation, TideStation } from '@skipper/tides';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { formatStationDistance } from '../../../components/tides/tide-text';
import { joinDetails } from '../../../format/details';
import { useServices } from '../../../hooks/use-services';
import { useStore } from '../../../hooks/use-store';
import { ListRow } from '../../../ui/controls/ListRow';
import { Touchable } from '../../../ui/controls/Touchable';
import { Row } from '../../../ui/layout/Stack';
import { useTheme } from '../../../ui/theme/theme';
import { CORNER_RADIUS_DP, ICON_SIZE_DP } from '../../../ui/theme/tokens';
import { useUnits } from '../../../ui/units';

export type ListedStation = TideStation | CurrentStation;

interface StationRowProps {
  readonly station: ListedStation;
  readonly boatPosition: Position | null;
  readonly onSelect: (station: ListedStation) => void;
}

/** Many NOAA stations share a name, so their number is shown. */
function describeOrigin(station: ListedStation): string | null {
  if ('isEstimated' in station && station.isEstimated) return 'estimated';
  return station.id.startsWith('noaa/') ? station.id.replace('noaa/', 'NOAA ') : null;
}

export function StationRow({ station, boatPosition, onSelect }: StationRowProps): ReactNode {
  const { tideSources } = useServices();
  const { colors } = useTheme();
  const isFavorite = useStore(tideSources.favoriteStationIds, (stationIds) => stationIds.includes(station.id));
  const distanceText = formatStationDistance(useUnits(), boatPosition && computeDistanceNm(boatPosition, station));
  return (
    <Row gap="none" align="stretch" style={{ backgroundColor: colors.surface, borderRadius: CORNER_RADIUS_DP.control }}>
      <ListRow
        title={station.name}
        detail={[station.area, joinDetails(distanceText, describeOrigin(station))].filter(Boolean).join('\n')}
        accessory={null}
        style={{ flex: 1, paddingRight: 0 }}
        onPress={() => onSelect(station)}
      />
      <Touchable
        role="checkbox"
        aria-checked={isFavorite}
        label={`Favourite, ${station.name}`}
        style={{ alignItems: 'center', justifyContent: 'center' }}
        onPress={() => tideSources.toggleFavorite(station.id)}
      >
        <Star
          size={ICON_SIZE_DP.control}
          color={isFavorite ? colors.accent : colors.outline}
          fill={isFavorite ? colors.accent : 'none'}
        />
      </Touchable>
    </Row>
  );
}
