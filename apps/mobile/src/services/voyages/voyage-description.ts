import { getIsoDate, MINUTE_MS, padNumber } from '@skipper/geo';
import { groups } from 'd3-array';
import { createQuantity, type FormattedQuantity, type UnitFormatter } from '../../format/unit-formatter';
import { computeAverageSpeedKn, sumRuns, type Run } from './odometer';
import type { Voyage } from './voyage-service';

/** Distance, time under way ('4:52 h') and average speed. */
export function listRunReadings(run: Run, units: UnitFormatter): { label: string; quantity: FormattedQuantity }[] {
  const minuteCount = Math.round(run.underWayMs / MINUTE_MS);
  return [
    { label: 'Distance', quantity: units.formatDistance(run.distanceNm) },
    {
      label: 'Under way',
      quantity: createQuantity(`${Math.floor(minuteCount / 60)}:${padNumber(minuteCount % 60, 2)}`, 'h'),
    },
    { label: 'Average', quantity: units.formatSpeed(computeAverageSpeedKn(run)) },
  ];
}

export interface Season extends Run {
  readonly year: string;
  readonly voyages: readonly Voyage[];
}

/** Groups voyages by the calendar year of their start, keeping their order. */
export function groupVoyagesBySeason(allVoyages: readonly Voyage[]): Season[] {
  return groups(allVoyages, ({ startedAtMs, timeZone }) => getIsoDate(startedAtMs, timeZone).slice(0, 4)).map(
    ([year, voyages]) => ({ year, voyages, ...sumRuns(voyages) }),
  );
}
