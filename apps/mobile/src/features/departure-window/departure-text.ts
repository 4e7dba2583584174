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

/** Names the constraints that exclude every departure, and the gates that cannot be checked. */
export function listPlanProblems({ blockingConstraints, rows }: DeparturePlan): { title: string; message: string }[] {
  const problems = rows
    .filter(({ unknownRanges }) => unknownRanges.length > 0)
    .map(({ constraint: { kind, name } }) =>
      kind === 'deleted-gate'
        ? { title: `${name} was deleted`, message: 'No departure is offered until you take it off its waypoint.' }
        : {
            title: `Tides missing for ${name}`,
            message: 'Times without tides are not offered. Add them in Tide Gate.',
          },
    );
  if (blockingConstraints.length > 0) {
    const isSingle = blockingConstraints.length === 1;
    const period = `in the next ${DEPARTURE_SEARCH_DAY_COUNT} days`;
    problems.unshift({
      title: `${blockingConstraints.map(({ name }) => name).join(' and ')} ${isSingle ? 'rules' : 'rule'} out every departure`,
      message: isSingle
        ? `No departure ${period} meets it.`
        : `No departure ${period} meets them together. Try another speed, or plan a stop.`,
    });
  }
  return [...new Map(problems.map((problem) => [problem.title, problem])).values()];
}
