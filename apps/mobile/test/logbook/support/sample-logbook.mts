import { DAY_MS, HOUR_MS, METERS_PER_NM, MINUTE_MS, computeDestination, normalizeSearchText } from '@skipper/geo';

export const DEPARTURE = { lat: 50.2, lon: -4.6 };
export const SEASON_START_MS = Date.parse('2027-04-01T08:00:00Z');
const NOTES = [
  'Wind backed south-west and freshened, one reef in the main',
  'Engine on, oil and cooling water checked',
  'Dolphins on the bow for twenty minutes',
  'Altered course to clear a line of crab pots',
  'Watch handed over, two ships to the north, both passing clear',
];

/** Stores an entitlement as the server would return it. Restart the app afterwards. */
export function storeEntitlement({ simulator }, isPremium: boolean) {
  const entitlement = { premium: isPremium, expiresAt: null, source: null };
  const account = { email: null, entitlement, isActivationPending: false, hasOpenedStore: false };
  return simulator.executeSql("insert or replace into device_settings values ('account', 0, ?)", [
    JSON.stringify(account),
  ]);
}

/** Sails legs of [hours, knots, course] from `from`, with one fix every stepMs, and returns the last position. */
export async function simulateLegs({ simulator }, legs: number[][], from = DEPARTURE, stepMs = 10 * MINUTE_MS) {
  let position = from;
  for (const [hourCount, sogKn, cogDeg] of legs) {
    for (let elapsedMs = 0; elapsedMs < hourCount * HOUR_MS; elapsedMs += stepMs) {
      await simulator.advanceTime(stepMs);
      position = computeDestination(position, cogDeg, (sogKn * METERS_PER_NM * stepMs) / HOUR_MS);
      await simulator.emitFix({ ...position, accuracyM: 5, sogKn, cogDeg });
    }
  }
  return position;
}

/** Inserts objects whose keys are SQL column names. */
export async function insertRows({ simulator }, tableName: string, rows: object[]) {
  const columnNames = Object.keys(rows[0]);
  await simulator.executeSql(
    `insert into ${tableName} (${columnNames}) select ${columnNames.map((_, index) => `value->>${index}`)} from json_each(?)`,
    [JSON.stringify(rows.map(Object.values))],
  );
}

/** Inserts ended voyages, four days apart, with ids voyage-N, and text entries with ids entry-N. */
export async function insertSeason(
  phone,
  voyageCount: number,
  entryCount: number,
  textsByIndex: Record<number, string> = {},
) {
  const getStartMs = (voyageIndex) => SEASON_START_MS + voyageIndex * 4 * DAY_MS;
  const voyages = Array.from({ length: voyageCount }, (_, index) => ({
    id: `voyage-${index}`,
    updated_at_ms: getStartMs(index),
    title: `Cruise ${index + 1}`,
    vessel_name: 'Halcyon',
    time_zone: 'Europe/London',
    started_at_ms: getStartMs(index),
    ended_at_ms: getStartMs(index) + 3 * DAY_MS,
  }));
  const entries = Array.from({ length: entryCount }, (_, index) => {
    const voyageShare = (index * voyageCount) / entryCount;
    const timeMs = Math.round(getStartMs(Math.floor(voyageShare)) + (voyageShare % 1) * 3 * DAY_MS);
    const text = textsByIndex[index] ?? `${NOTES[index % NOTES.length]} (${index})`;
    return {
      id: `entry-${index}`,
      voyage_id: `voyage-${Math.floor(voyageShare)}`,
      type: 'text',
      updated_at_ms: timeMs,
      occurred_at_ms: timeMs,
      created_at_ms: timeMs,
      time_zone: 'Europe/London',
      text,
      search_text: normalizeSearchText(text),
      ...computeDestination(DEPARTURE, 200, (voyageShare % 1) * 1e5),
    };
  });
  await insertRows(phone, 'voyages', voyages);
  await insertRows(phone, 'log_entries', entries);
}
