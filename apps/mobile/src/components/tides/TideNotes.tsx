import type { TimeRange } from '@skipper/geo';
import { DISTANT_STATION_NM, type TideSource, type TideStation } from '@skipper/tides';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { formatRangeOffset } from '../../format/date-time';
import { joinDetails } from '../../format/details';
import { useAppNavigation } from '../../hooks/use-navigation';
import { Button } from '../../ui/controls/Button';
import { Chip } from '../../ui/controls/Chip';
import { Row } from '../../ui/layout/Stack';
import { Caption } from '../../ui/text/Text';
import { FontScaleLimit } from '../../ui/theme/FontScaleLimit';
import { useStationDistanceNm } from './use-tide-source';

/** Marks an estimated station, and one that is far from the boat. Renders nothing for any other source. */
export function StationCautions({ station }: { station: TideStation | null }): ReactNode {
  const isDistant = (useStationDistanceNm(station) ?? 0) > DISTANT_STATION_NM;
  if (!isDistant && !station?.isEstimated) return null;
  return (
    <FontScaleLimit maximum={1.3}>
      <Row canWrap gap="xs">
        {station?.isEstimated && <Chip icon={Info} text="Estimated station" />}
        {isDistant && <Chip tone="warning" icon={TriangleAlert} text="Far from the boat" />}
      </Row>
    </FontScaleLimit>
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
