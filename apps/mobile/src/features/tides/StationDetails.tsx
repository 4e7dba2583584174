import type { Station } from '@skipper/tides';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { SwitchRow } from '../../ui/controls/ListRow';
import { Card } from '../../ui/layout/Card';
import { Section } from '../../ui/layout/Section';
import { Caption, Text } from '../../ui/text/Text';
import { SPACING_DP } from '../../ui/theme/tokens';
import { useUnits } from '../../ui/units';

const DATUM_NAMES: Readonly<Record<string, string>> = {
  CD: 'chart datum',
  LAT: 'lowest astronomical tide',
  LLWLT: 'lower low water, large tide',
  MLLW: 'mean lower low water',
  MLWS: 'mean low water springs',
  MSL: 'mean sea level',
  NLLW: 'nearly lowest low water',
  TLT: 'theoretical lowest tide',
};

export function StationDetails({
  station,
  datum,
  children,
}: {
  station: Station;
  datum?: string;
  children?: ReactNode;
}): ReactNode {
  const { tideSources } = useServices();
  const units = useUnits();
  const isFavorite = useStore(tideSources.favoriteStationIds, (stationIds) => stationIds.includes(station.id));
  return (
    <Section title="About this station">
      {children}
      <SwitchRow
        icon={Star}
        title="Favourite"
        isOn={isFavorite}
        onChange={() => tideSources.toggleFavorite(station.id)}
      />
      <Card style={{ gap: SPACING_DP.xs }}>
        <Text weight="strong">{`${station.name}, ${station.area}`}</Text>
        <Text>{units.formatPosition(station)}</Text>
        <Text>{`Time zone: ${station.timeZone.replace(/_/g, ' ')}`}</Text>
        {datum ? <Text>{`Datum: ${DATUM_NAMES[datum] ?? datum}`}</Text> : null}
        <Caption>{station.attribution}</Caption>
      </Card>
      <Caption>
        Computed on this phone; not the official tables. Wind, pressure and rivers change the real tide.
      </Caption>
    </Section>
  );
}
