import type { TimeRange } from '@skipper/geo';
import type { ReactNode } from 'react';
import { Drawing } from '../drawing/Drawing';
import { estimateLabelWidthDp } from '../drawing/SvgLabel';
import { createChartScales } from './chart-scales';
import type { ChartPanel } from './chart-types';
import { SeriesDot } from './ChartCursor';
import { PanelPlot } from './PanelPlot';

interface SparklineProps extends TimeRange, ChartPanel {
  readonly label: string | null;
  /** The time that a dot marks. */
  readonly dotMs: number;
}

/** One chart panel with no axes, for tiles and summaries. */
export function Sparkline({ label, startMs, endMs, dotMs, ...panel }: SparklineProps): ReactNode {
  const labelWidthDp = panel.limits?.[0] ? estimateLabelWidthDp(panel.limits[0].label) + 8 : 0;
  return (
    <Drawing label={label} style={{ height: panel.heightDp }}>
      {({ widthDp }) => {
        const scales = createChartScales(panel, {
          startMs,
          endMs,
          leftDp: 2,
          rightDp: widthDp - labelWidthDp - 7,
          topDp: 0,
        });
        return (
          <>
            <PanelPlot panel={panel} scales={scales} hasLimitLabelsOutside />
            {panel.series[0] && <SeriesDot scales={scales} timestampMs={dotMs} series={panel.series[0]} />}
          </>
        );
      }}
    </Drawing>
  );
}
