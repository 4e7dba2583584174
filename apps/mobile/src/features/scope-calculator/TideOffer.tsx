import { formatUtcOffset } from '@skipper/geo';
import { findTideChange, type TideChange, type TideSource } from '@skipper/tides';
import Waves from 'lucide-react-native/icons/waves';
import { useMemo, type ReactNode } from 'react';
import { formatNearbyTime } from '../../components/planning/planning-text';
import { useStayRange } from '../../components/planning/use-stay-range';
import { StationCautions } from '../../components/tides/TideNotes';
import { joinDetails } from '../../format/details';
import { useTimeZone } from '../../hooks/use-time';
import { ListRow } from '../../ui/controls/ListRow';
import { Caption } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';

interface TideOfferProps {
  readonly source: TideSource;
  /** When the depth was entered. Absent while there is no depth. */
  readonly measuredAtMs: number | undefined;
  readonly onAccept: (change: Pick<TideChange, 'riseM' | 'fallM'>) => void;
}

/** Offers the predicted rise and fall until the departure that the outlook uses. */
export function TideOffer({ source, measuredAtMs, onAccept }: TideOfferProps): ReactNode {
  const { formatLength } = useUnits();
  const timeZone = useTimeZone();
  const range = useStayRange();
  const tide = useMemo(
    () => findTideChange(source, measuredAtMs ?? range.startMs, range),
    [source, measuredAtMs, range],
  );
  const period = `until ${formatNearbyTime(range.endMs, range.startMs, timeZone)} ${formatUtcOffset(range.endMs, timeZone)}`;
  if (!tide) return <Caption color="warning">{`${source.name} lacks some tides ${period}.`}</Caption>;
  const [riseM, fallM] = [Math.max(0, tide.riseM), Math.max(0, tide.fallM)];
  return (
    <>
      <ListRow
        icon={Waves}
        title="Use predicted tide"
        detail={joinDetails(
          `Rises ${formatLength(riseM).text}, falls ${formatLength(fallM).text} ${period}`,
          source.name,
          source.allowanceM > 0 && `with ${formatLength(source.allowanceM).text} allowance`,
        )}
        accessory={null}
        onPress={() => onAccept({ riseM, fallM })}
      />
      <StationCautions station={source.station} />
    </>
  );
}
