import { HOUR_MS, MINUTE_MS } from '@skipper/geo';
import type { ReactNode } from 'react';
import type { TileProps } from '../../components/tools/tool-descriptor';
import { ToolTile } from '../../components/tools/ToolTile';
import { createPressureAxis } from '../../components/weather/Meteogram';
import { createQuantity } from '../../format/unit-formatter';
import { usePolling } from '../../hooks/use-polling';
import { useServices } from '../../hooks/use-services';
import { Sparkline } from '../../ui/charts/Sparkline';
import { Readout } from '../../ui/text/Readout';
import { Caption } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';
import { formatTrend, useBarometer } from './use-barometer';

export function BarometerTile({ tool }: TileProps): ReactNode {
  usePolling(useServices().barometer.takeReading, 5 * MINUTE_MS);
  const { source, pressure, tendency, series, ...range } = useBarometer(12 * HOUR_MS);
  const { minimumSpan } = createPressureAxis(useUnits());
  if (source === 'none' || source === 'pending')
    return <ToolTile tool={tool} badge={source === 'none' ? 'No sensor' : undefined} />;
  const trendText = tendency ? formatTrend(tendency) : 'No trend yet';
  return (
    <ToolTile tool={tool} summary={`${pressure.text}, ${source}, ${trendText}`} spokenValue={pressure.spokenText}>
      <Readout label="Pressure" isLabelHidden quantity={createQuantity(pressure.value)} />
      <Caption>{`${pressure.unit}, ${source}`}</Caption>
      <Caption color={tendency?.trend === 'falling fast' ? 'warning' : 'textSecondary'}>{trendText}</Caption>
      {series.points.length > 1 && (
        <Sparkline
          label={null}
          {...range}
          heightDp={32}
          minimumSpan={minimumSpan}
          dotMs={range.endMs}
          series={[series]}
        />
      )}
    </ToolTile>
  );
}
