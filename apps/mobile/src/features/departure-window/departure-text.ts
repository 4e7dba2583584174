import { formatWeekday, getIsoDate, roundToMinuteMs, type TimeRange } from '@skipper/geo';
import { formatPredictedTime } from '../../components/tides/tide-text';
import { DEPARTURE_SEARCH_DAY_COUNT, type DeparturePlan } from '../../services/planning/departure-plan';

/** '05:36 and 08:15', '22:10 and Thu 01:05' */
export function formatWindowEnds({ startMs, endMs }: TimeRange, timeZone: string): string {
  const [firstMs, lastMs] = [roundToMinuteMs(startMs), roundToMinuteMs(endMs)];
  const endDay =
    getIsoDate(firstMs, timeZone) === getIsoDate(lastMs, timeZone) ? '' : `${formatWeekday(lastMs, timeZone)} `;
  return `${formatPredictedTime(firstMs, timeZone)} and ${endDay}${formatPredictedTime(lastMs, timeZone)}`;
}

const joinNames = (constraints: readonly { name: string }[]): string =>
  [...new Set(constraints.map(({ name }) => name))].join(' and ');

/** Names the constraints that exclude every departure, and the gates that cannot be checked. */
export function listPlanProblems({ blockingConstraints, rows }: DeparturePlan): { title: string; message: string }[] {
  const joinUnknownNames = (kind: 'gate' | 'deleted-gate'): string =>
    joinNames(
      rows.filter((row) => row.constraint.kind === kind && row.unknownRanges.length > 0).map((row) => row.constraint),
    );
  const [deletedNames, uncoveredNames] = [joinUnknownNames('deleted-gate'), joinUnknownNames('gate')];
  const problems = [];
  if (deletedNames)
    problems.push({
      title: `Deleted: ${deletedNames}`,
      message: 'No departure is offered while a waypoint has a deleted gate.',
    });
  if (uncoveredNames)
    problems.push({
      title: `Tides missing for ${uncoveredNames}`,
      message: 'Times without tides are not offered. Add them in Tide Gate.',
    });
  if (blockingConstraints.length > 0) {
    const isSingle = blockingConstraints.length === 1;
    const period = `in the next ${DEPARTURE_SEARCH_DAY_COUNT} days`;
    problems.unshift({
      title: `${joinNames(blockingConstraints)} ${isSingle ? 'rules' : 'rule'} out every departure`,
      message: isSingle
        ? `No departure ${period} meets it.`
        : `No departure ${period} meets them together. Try another speed, or plan a stop.`,
    });
  }
  return problems;
}
