import { DAY_MS, formatUtcOffset, HOUR_MS, MINUTE_MS } from '@skipper/geo';
import type { TideSource } from '@skipper/tides';
import { useMemo, type ReactNode } from 'react';
import { useTidePoints } from '../../components/tides/curve-points';
import { EXTREME_NAMES, formatPredictedTime } from '../../components/tides/tide-text';
import { useCachedTideSource } from '../../components/tides/use-tide-source';
import type { TileProps } from '../../components/tools/tool-descriptor';
import { ToolTile } from '../../components/tools/ToolTile';
import { joinDetails } from '../../format/details';
import { createQuantity } from '../../format/unit-formatter';
import { useRoundedTimeMs, useTimeZone } from '../../hooks/use-time';
import { Sparkline } from '../../ui/charts/Sparkline';
import { Readout } from '../../ui/text/Readout';
import { Caption } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';

function NextExtremeTile({ tool, source }: TileProps & { source: TideSource }): ReactNode {
  const units = useUnits();
  const phoneTimeZone = useTimeZone();
  const nowMs = useRoundedTimeMs(MINUTE_MS);
  const range = useMemo(() => ({ startMs: nowMs - 4 * HOUR_MS, endMs: nowMs + 9 * HOUR_MS }), [nowMs]);
  const points = useTidePoints(source, range);
  const [extreme] = useMemo(() => source.findExtremes({ startMs: nowMs, endMs: nowMs + DAY_MS }), [source, nowMs]);
  if (!extreme) return <ToolTile tool={tool} />;
  const zoneText = formatUtcOffset(extreme.timestampMs, source.timeZone);
  const foreignZoneText = zoneText !== formatUtcOffset(extreme.timestampMs, phoneTimeZone) && zoneText;
  const time = createQuantity(formatPredictedTime(extreme.timestampMs, source.timeZone));
  const height = units.formatLength(extreme.heightM);
  const extremeName = EXTREME_NAMES[extreme.type];
  const heightText = joinDetails(foreignZoneText, `${extremeName} ${height.text}`);
  return (
    <ToolTile
      tool={tool}
      summary={`${time.text}, ${heightText}, ${source.name}`}
      spokenValue={`${extremeName} water, ${height.spokenText}`}
    >
      <Readout label={`${extremeName} water`} isLabelHidden quantity={time} />
      <Caption>{heightText}</Caption>
      <Caption numberOfLines={1}>{source.name}</Caption>
      <Sparkline label={null} {...range} heightDp={32} dotMs={nowMs} series={[{ points }]} />
    </ToolTile>
  );
}

export function TidesTile({ tool }: TileProps): ReactNode {
  const source = useCachedTideSource();
  return source ? <NextExtremeTile tool={tool} source={source} /> : <ToolTile tool={tool} />;
}
