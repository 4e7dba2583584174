import type { Position, TimeRange } from '@skipper/geo';
import type { TideSource } from '@skipper/tides';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/use-navigation';
import { Button } from '../../ui/controls/Button';
import { Chip } from '../../ui/controls/Chip';
import { Row } from '../../ui/layout/Stack';
import { Caption } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';
import { formatRangeOffset, formatStationDistance, joinDetails } from './tide-text';
import { useStationDistanceNm } from './use-tide-source';

const DISTANT_STATION_NM = 15;

/** Renders nothing while the station is near the boat, or the boat's position is unknown. */
export function DistantStationChip({ station }: { station: Position | null }): ReactNode {
  const units = useUnits();
  const distanceNm = useStationDistanceNm(station);
  if (distanceNm === null || distanceNm <= DISTANT_STATION_NM) return null;
  return (
    <Row>
      <View style={{ flexShrink: 1 }}>
        <Chip
          tone="warning"
          icon={TriangleAlert}
          text={`${formatStationDistance(units, distanceNm)}: your tide may differ`}
        />
      </View>
    </Row>
  );
}

export function PredictionNote({ source, range }: { source: TideSource; range: TimeRange }): ReactNode {
  return (
    <Caption align="center">
      {joinDetails(
        'Predictions only',
        source.isCurveApproximate && 'approximate curve',
        `above ${source.datum === 'CD' ? 'chart datum' : source.datum}`,
        formatRangeOffset(range, source.timeZone),
      )}
    </Caption>
  );
}

/** Renders nothing for a station. */
export function EditAlmanacButton({ source }: { source: TideSource }): ReactNode {
  const navigation = useAppNavigation();
  if (source.station) return null;
  return (
    <Button
      icon={Pencil}
      label="Edit almanac entries"
      onPress={() => navigation.navigate('TideAlmanac', { almanacId: source.reference.id })}
    />
  );
}
