import { DAY_MS, HOUR_MS } from '@skipper/geo';
import { findGateSchedule, loadTideStations } from '@skipper/tides';
import { expect, test } from 'vitest';
import { summarizeGates } from '../../src/features/tide-gate/gate-status';
import { startTestPhone } from '../support/test-phone';

const START_MS = Date.UTC(2027, 5, 9);
const DAY = { startMs: START_MS, endMs: START_MS + DAY_MS };
const DOVER = { kind: 'station', id: 'ticon/dover-dov-gbr-bodc' } as const;
const BERGEN = { kind: 'station', id: 'kartverket/BGO' } as const;
const SILL = { kind: 'depth', chartedDepthM: -1, draftM: 1.8, marginM: 0.5 } as const;
const ALMANAC = {
  name: 'St Peter Port',
  timeZone: 'Europe/London',
  tableTimeZone: 'UTC',
  secondaryPort: null,
  extremes: [
    { type: 'low', timestampMs: START_MS, heightM: 1 },
    { type: 'high', timestampMs: START_MS + 6 * HOUR_MS, heightM: 9 },
  ],
} as const;

test('after a restart the selected station loads from its stored copy, and favourites remain', async () => {
  const phone = await startTestPhone();
  expect(phone.services.tideSources.selection.getState()).toBeNull();
  phone.services.tideSources.pickSource({ reference: DOVER });
  for (const { id } of [DOVER, BERGEN, DOVER]) phone.services.tideSources.toggleFavorite(id);
  await expect.poll(() => phone.services.tideSources.stationCache.getState(), { timeout: 20_000 }).not.toBeNull();
  await phone.restartApp();

  const { tideSources } = phone.services;
  const { station } = await tideSources.loadSource(tideSources.selection.getState());
  const bundledStation = (await loadTideStations()).find(({ id }) => id === DOVER.id);
  expect(station).toEqual(bundledStation);
  expect(station).not.toBe(bundledStation);
  expect(tideSources.favoriteStationIds.getState()).toEqual([BERGEN.id]);
});

test('a stored copy from another data version is replaced', async () => {
  const { tideSources } = (await startTestPhone()).services;
  tideSources.stationCache.setValue({ dataVersion: 'older', stations: [{ id: DOVER.id, name: 'Stale' }] });
  expect((await tideSources.loadSource(DOVER)).name).toBe('Dover');
});

test('a pick for one field leaves an existing selection unchanged', async () => {
  const { tideSources } = (await startTestPhone()).services;
  tideSources.pickSource({ requestId: 'first', reference: BERGEN });
  tideSources.pickSource({ requestId: 'second', reference: DOVER });
  expect(tideSources.selection.getState()).toEqual(BERGEN);
});

test('a gate saved with the vessel’s draft follows the vessel, and one with another draft keeps it', async () => {
  const { tideGates, vessels } = (await startTestPhone()).services;
  const vessel = { name: 'Halcyon', rodeType: 'chain', draftM: 1.8 };
  await vessels.saveVessel(vessel, 'vessel-1');
  await tideGates.saveGate({ name: 'Keel down', sourceReference: DOVER, condition: SILL });
  await tideGates.saveGate({ name: 'keel up', sourceReference: DOVER, condition: { ...SILL, draftM: 0.6 } });
  await vessels.saveVessel({ ...vessel, draftM: 2.1 }, 'vessel-1');
  const gates = await tideGates.gatesQuery.loadResult();
  expect(gates.map(({ condition, source }) => [condition.draftM, source.allowanceM])).toEqual([
    [2.1, 0.5],
    [0.6, 0.5],
  ]);
});

test('deleting an almanac makes its gates unknown, not closed', async () => {
  const { tideAlmanacs, tideGates } = (await startTestPhone()).services;
  const id = await tideAlmanacs.saveAlmanac(ALMANAC);
  await tideGates.saveGate({ name: 'Sill', sourceReference: { kind: 'almanac', id }, condition: SILL });
  const loadSchedule = async () => findGateSchedule((await tideGates.gatesQuery.loadResult())[0], DAY);
  expect((await loadSchedule()).windows).toHaveLength(1);
  await tideAlmanacs.deleteAlmanac(id);
  expect(await loadSchedule()).toMatchObject({ windows: [], unknownRanges: [DAY] });
});

test('an impossible almanac is rejected and leaves the saved one unchanged', async () => {
  const { tideAlmanacs } = (await startTestPhone()).services;
  const id = await tideAlmanacs.saveAlmanac(ALMANAC);
  const extremes = ALMANAC.extremes.map((extreme) => ({ ...extreme, heightM: 10 - extreme.heightM }));
  await expect(tideAlmanacs.saveAlmanac({ ...ALMANAC, extremes }, id)).rejects.toThrow('must be the higher');
  expect(await tideAlmanacs.findAlmanac(id)).toMatchObject(ALMANAC);
});

test('the summary of the saved gates uses cached stations only, and is absent when a state is unknown', async () => {
  const phone = await startTestPhone();
  const loadBadge = async () =>
    summarizeGates(await phone.services.tideGates.cachedGatesQuery.loadResult(), START_MS)?.badge;
  const { tideGates } = phone.services;
  await tideGates.saveGate({ name: 'Bar', sourceReference: DOVER, condition: { ...SILL, chartedDepthM: 9 } });
  await tideGates.gatesQuery.loadResult();
  expect(await loadBadge()).toBe('Passable');
  await tideGates.saveGate({ name: 'Sill', sourceReference: BERGEN, condition: SILL });
  expect(await loadBadge()).toBeUndefined();
  await tideGates.gatesQuery.loadResult();
  await phone.restartApp();
  expect(await loadBadge()).toBe('1/2 open');
});

test('the station cache is bounded and never evicts the selected station', async () => {
  const { tideSources } = (await startTestPhone()).services;
  tideSources.pickSource({ reference: DOVER });
  for (const { id } of (await loadTideStations()).slice(0, 20)) await tideSources.loadSource({ kind: 'station', id });
  expect(tideSources.stationCache.getState().stations).toHaveLength(16);
  expect(tideSources.requiresStationAsset(DOVER)).toBe(false);
});
