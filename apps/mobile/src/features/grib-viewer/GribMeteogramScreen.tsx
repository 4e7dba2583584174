import { DAY_MS, HOUR_MS, MINUTE_MS } from '@skipper/geo';
import type { GribSummary } from '@skipper/grib';
import { range } from 'd3-array';
import { useCallback, type ReactNode } from 'react';
import { MeteogramScreen } from '../../components/weather/MeteogramScreen';
import { formatModelRun } from '../../components/weather/weather-text';
import { joinDetails } from '../../format/details';
import { useRouteParams } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useRoundedTimeMs } from '../../hooks/use-time';
import { Banner } from '../../ui/feedback/Banner';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { Caption } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';
import { formatPeriod } from './grib-text';
import { GribTaskStatus } from './GribTaskStatus';
import { LAYER_STYLES } from './layer-styles';
import { useGribTask } from './use-grib-task';

/** The range of GFS. An archive file can span years. */
const MAXIMUM_OFFSET_MS = 16 * DAY_MS;

function listHoursMs({ startTimeMs, endTimeMs }: GribSummary, timeMs: number): number[] {
  const firstMs = Math.max(startTimeMs, Math.floor(timeMs / HOUR_MS) * HOUR_MS - MAXIMUM_OFFSET_MS);
  return range(firstMs, Math.min(endTimeMs, timeMs + MAXIMUM_OFFSET_MS) + 1, HOUR_MS);
}

export function GribMeteogramScreen(): ReactNode {
  const { grib } = useServices();
  const { fileId, position, timeMs } = useRouteParams<'GribMeteogram'>();
  const nowMs = useRoundedTimeMs(MINUTE_MS);
  const task = useGribTask(
    useCallback(
      async (options) => {
        const { record, forecast } = await grib.openFile(fileId, options);
        const series = await forecast.sampleSeries(position, listHoursMs(record.summary, timeMs), options);
        const hasValues = series.some((hour) =>
          Object.values(LAYER_STYLES).some(({ quantity }) => hour[quantity] !== null),
        );
        return { ...record, series: hasValues ? series : [] };
      },
      [fileId, grib, position, timeMs],
    ),
  );
  const { fileName, summary, series = [] } = task.value ?? {};
  return (
    <MeteogramScreen
      title="Meteogram"
      subtitle={useUnits().formatPosition(position)}
      series={series}
      position={position}
      nowMs={nowMs}
      initialTimeMs={timeMs}
      notices={
        <>
          <GribTaskStatus task={task} />
          {summary && summary.endTimeMs < nowMs && (
            <Banner tone="warning" title="This file has expired" message={formatPeriod(summary)} />
          )}
          {summary && series.length === 0 && (
            <EmptyState title="No data here" message="Go back and tap inside the coloured area." />
          )}
        </>
      }
    >
      <Caption>
        {joinDetails(fileName, summary?.sourceName, summary && formatModelRun(summary.referenceTimeMs))}
      </Caption>
    </MeteogramScreen>
  );
}
