import Waves from 'lucide-react-native/icons/waves';
import type { ReactNode } from 'react';
import { joinDetails } from '../../format/details';
import { ListRow } from '../../ui/controls/ListRow';
import { useUnits } from '../../ui/units';
import { LoadFailureBanner } from '../LoadFailureBanner';
import { formatStationDistance } from './tide-text';
import { EditAlmanacButton } from './TideNotes';
import { useStationDistanceNm, type TideSourceFieldState } from './use-tide-source';

/** Shows the tide source of a calculator, and opens the picker of stations and almanacs. */
export function TideSourceField({ field }: { field: TideSourceFieldState }): ReactNode {
  const { source } = field;
  const station = source?.station ?? null;
  const distanceText = formatStationDistance(useUnits(), useStationDistanceNm(station));
  if (!source) {
    return (
      <>
        {field.hasFailed && <LoadFailureBanner />}
        <ListRow
          icon={Waves}
          title="Choose tide station"
          detail="Or type the tides from an almanac"
          onPress={field.openPicker}
        />
      </>
    );
  }
  const detail = station
    ? joinDetails(station.isEstimated ? 'Estimated station' : 'Tide station', distanceText ?? 'distance unknown')
    : 'From the almanac';
  return (
    <>
      <ListRow
        icon={Waves}
        title={source.name}
        detail={detail}
        aria-label={`Change station, ${source.name}, ${detail}`}
        onPress={field.openPicker}
      />

      <EditAlmanacButton source={source} />
    </>
  );
}
