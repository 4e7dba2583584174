import { computeDistanceNm, type Position } from '@skipper/geo';
import { groups, sort } from 'd3-array';
import type { LiveQuery } from '../../db/database';
import type { Unsubscribe } from '../../platform/subscription';
import type { CoreServices } from '../create-core-services';
import { isWithinArea } from '../grib/grib-area';
import type { GribFileRecord, GribService } from '../grib/grib-service';
import { interpolateConditions, type Conditions } from './conditions';
import type { ForecastService, StoredForecast } from './forecast-service';

/** A point forecast covers one grid spacing of its model. */
export const FORECAST_COVERAGE_RADIUS_NM = 15;

export interface WindQuery {
  readonly position: Position;
  readonly timeMs: number;
}

export interface WindSample {
  readonly windSpeedKn: number;
  /** Degrees true. */
  readonly windFromDeg: number;
  /** null when the source has no gusts. */
  readonly gustKn: number | null;
  readonly source: {
    readonly kind: 'forecast' | 'grib';
    /** The model's name, or the file's name when a GRIB file names no known model. */
    readonly name: string;
    readonly runTimeMs: number;
  };
}

/** Wind from the stored forecasts and the imported GRIB files. It never uses the network. */
export interface WindOutlook {
  /** Returns one element per query, from the newest model run that covers it, or null when none does. */
  sampleWinds(queries: readonly WindQuery[]): Promise<(WindSample | null)[]>;
  subscribeToChanges(listener: () => void): Unsubscribe;
  /** Both of the above, for useLiveQuery. */
  createLiveQuery(queries: readonly WindQuery[]): LiveQuery<(WindSample | null)[]>;
}

interface Candidate {
  readonly source: WindSample['source'];
  sampleSeries(timesMs: readonly number[]): Promise<readonly (Conditions | null)[]>;
}

export function createWindOutlook(
  dependencies: Pick<CoreServices, 'platform'> & { forecasts: ForecastService; grib: GribService },
): WindOutlook {
  const { forecasts, grib } = dependencies;
  const { clock, logger } = dependencies.platform;

  const createForecastCandidate = ({ modelName, runTimeMs, getSeries }: StoredForecast): Candidate => ({
    source: { kind: 'forecast', name: modelName, runTimeMs },
    sampleSeries: async (timesMs) => timesMs.map((timeMs) => interpolateConditions(getSeries(), timeMs)),
  });

  const createGribCandidate = ({ id, fileName, summary }: GribFileRecord, position: Position): Candidate => ({
    source: { kind: 'grib', name: summary.sourceName ?? fileName, runTimeMs: summary.referenceTimeMs },
    async sampleSeries(timesMs) {
      if (!timesMs.some((timeMs) => timeMs >= summary.startTimeMs && timeMs <= summary.endTimeMs)) return [];
      try {
        const { forecast } = await grib.openFile(id);
        const quantities = ['windSpeedKn', 'windFromDeg', 'gustKn'] as const;
        return await forecast.sampleSeries(position, timesMs, { quantities, yieldControl: clock.yieldControl });
      } catch (error) {
        logger.logError(`sampleSeries failed: fileId=${id}`, error);
        return [];
      }
    },
  });

  /** Ordered by newest run. Within one run, GRIB files precede forecasts, and nearer forecasts precede others. */
  function listCandidates(files: readonly GribFileRecord[], position: Position): Candidate[] {
    const getDistanceNm = (forecast: StoredForecast): number => computeDistanceNm(forecast.position, position);
    const candidates = [
      ...files
        .filter(({ summary }) => summary.layers.includes('wind') && isWithinArea(summary.area, position))
        .map((file) => createGribCandidate(file, position)),
      ...sort(forecasts.store.getState(), getDistanceNm)
        .filter((forecast) => getDistanceNm(forecast) <= FORECAST_COVERAGE_RADIUS_NM)
        .map(createForecastCandidate),
    ];
    return sort(candidates, ({ source }) => -source.runTimeMs);
  }

  async function sampleWinds(queries: readonly WindQuery[]): Promise<(WindSample | null)[]> {
    const files = await grib.files.loadResult();
    const entries = queries.map((query) => ({ ...query, sample: null as WindSample | null }));
    for (const [, group] of groups(entries, ({ position }) => `${position.lat} ${position.lon}`)) {
      for (const { source, sampleSeries } of group[0] ? listCandidates(files, group[0].position) : []) {
        const pendingEntries = group.filter(({ sample }) => sample === null);
        const series = await sampleSeries(pendingEntries.map(({ timeMs }) => timeMs));
        for (const [index, entry] of pendingEntries.entries()) {
          const { windSpeedKn = null, windFromDeg = null, gustKn = null } = series[index] ?? {};
          if (windSpeedKn !== null && windFromDeg !== null) entry.sample = { windSpeedKn, windFromDeg, gustKn, source };
        }
      }
    }
    return entries.map(({ sample }) => sample);
  }

  function subscribeToChanges(listener: () => void): Unsubscribe {
    const subscriptions = [forecasts.store.subscribe(listener), grib.files.subscribeToChanges(listener)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return {
    sampleWinds,
    subscribeToChanges,
    createLiveQuery: (queries) => ({ subscribeToChanges, loadResult: () => sampleWinds(queries) }),
  };
}
