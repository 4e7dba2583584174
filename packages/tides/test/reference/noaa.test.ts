import { readdirSync } from 'node:fs';
import { DAY_MS, MINUTE_MS } from '@skipper/geo';
import { expect, test } from 'vitest';
import { computePercentile } from '../../../../benchmarks/harness/measure';
import { readReferenceJson, resolveReferencePath } from '../../../../test-support/reference-data';
import { findCurrentEvents, findTideExtremes, loadCurrentStations, loadTideStations, predictHeightM } from '../../src';

const tideStations = await loadTideStations();
const tables = readdirSync(resolveReferencePath('tides/reference')).map((fileName) => {
  const table = readReferenceJson(`tides/reference/${fileName}`);
  return { ...table, station: tideStations.find(({ id }) => id === table.stationId) };
});

/** Splits rows of [isoTime, value, type] into the separate periods that a file holds. */
function splitPeriods(rows) {
  const periods = [];
  for (const [isoTime, value, type] of rows) {
    const timestampMs = Date.parse(isoTime);
    if (!(timestampMs - periods.at(-1)?.endMs < 1.5 * DAY_MS))
      periods.push({ startMs: timestampMs - 10 * MINUTE_MS, events: [] });
    periods.at(-1).events.push({ timestampMs, value, type });
    periods.at(-1).endMs = timestampMs + 10 * MINUTE_MS;
  }
  return periods;
}

function expectErrors(name, signedErrors, maximumP95) {
  const errors = signedErrors.map(Math.abs);
  const [median, p95, maximum] = [0.5, 0.95, 1].map((fraction) => computePercentile(errors, fraction));
  console.log(
    `${name}: n=${errors.length} median=${median.toFixed(3)} p95=${p95.toFixed(3)} max=${maximum.toFixed(3)}`,
  );
  expect(p95).toBeLessThanOrEqual(maximumP95);
}

/** Asserts that no event is missing or extra, and returns the pairs. */
function pairEvents(stationId, actualEvents, expectedEvents) {
  expect(
    actualEvents.map(({ type }) => type),
    stationId,
  ).toEqual(expectedEvents.map(({ type }) => type));
  return actualEvents.map((actual, index) => ({ actual, expected: expectedEvents[index] }));
}

const computeTimeErrorMin = ({ actual, expected }) => (actual.timestampMs - expected.timestampMs) / MINUTE_MS;

test('heights match NOAA predictions', () => {
  const errorsCm = tables.flatMap(({ station, heights }) =>
    heights.map(([isoTime, heightM]) => 100 * (predictHeightM(station, Date.parse(isoTime)) - heightM)),
  );
  expectErrors('height, cm', errorsCm, 0.3);
});

test('high and low waters match NOAA predictions, with none missing or extra', () => {
  const pairs = tables.flatMap(({ station, extremes }) =>
    splitPeriods(extremes).flatMap(({ startMs, endMs, events }) =>
      pairEvents(station.id, findTideExtremes(station, startMs, endMs), events),
    ),
  );
  expectErrors(
    'extreme height, cm',
    pairs.map(({ actual, expected }) => 100 * (actual.heightM - expected.value)),
    0.3,
  );
  expectErrors('extreme time, min', pairs.map(computeTimeErrorMin), 1);
});

test('current events match NOAA predictions, with none missing or extra', async () => {
  const stations = await loadCurrentStations();
  const pairs = readReferenceJson('tides/currents-reference.json').flatMap(({ stationId, events }) => {
    const station = stations.find(({ id }) => id === stationId);
    return splitPeriods(events).flatMap((period) =>
      pairEvents(stationId, findCurrentEvents(station, period), period.events),
    );
  });
  expectErrors(
    'current velocity, kn',
    pairs.map(({ actual, expected }) => actual.velocityKn - expected.value),
    0.02,
  );
  expectErrors('current time, min', pairs.map(computeTimeErrorMin), 1);
});
