// Uses every tool through its service, ends the process, and writes fixtures/database-VERSION.{sqlite,json}.
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { HOUR_MS, MINUTE_MS } from '@skipper/geo';
import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { encodeForecastFile } from '../../../../packages/grib/test/support/forecast-file';
import { ANCHOR, armWatch, emitFixesAt } from '../../../../test-support/anchoring';
import { startDevelopmentServer } from '../../../server/dev/development-server';
import { createWatch, DRAGGING_FIX } from '../../../server/test/support/api-client';
import { createWasmSqlDriver } from '../../dev/fakes/fake-sql-driver';
import { importGribFile } from '../grib/import-file';
import { startTestPhone } from '../support/test-phone';
import { readStoredState } from './read-stored-state';

function changeSettings({ services }) {
  const { anchorOptions, gribSettings, instruments, preferences, voyages } = services;
  for (const setting of Object.values({ ...anchorOptions, ...preferences })) {
    if (typeof setting.getState?.() === 'boolean') setting.setValue(!setting.getState());
  }
  voyages.writesHourlyEntries.setValue(false);
  preferences.colorScheme.setValue('dark');
  preferences.units.updateValue((units) => ({ ...units, length: 'ft' }));
  gribSettings.display.setValue({ showsBarbs: true, showsIsobars: false });
  gribSettings.request.updateValue((request) => ({ ...request, dayCount: 5 }));
  instruments.gateway.setValue({ isEnabled: true, host: 'gateway.test', port: 2000 });
  instruments.transducerDepthM.setValue(0.4);
  services.instrumentLimits.setValue({ minimumDepthM: 3, maximumWindKn: 30 });
  services.pressureReader.offsetHpa.setValue(1.5);
  services.stay.marginM.setValue(0.7);
}

async function savePlans(phone) {
  const { forecasts, passageMonitor, passages, tideAlmanacs, tideGates, tideSources, vessels } = phone.services;
  const { startTimeMs } = phone.host;
  await vessels.saveVessel({ name: "Ærø's <Pride>", rodeType: 'chain', draftM: 1.9812 });
  const almanacId = await tideAlmanacs.saveAlmanac({
    name: 'St Peter Port',
    timeZone: 'Europe/London',
    tableTimeZone: 'UTC',
    secondaryPort: null,
    extremes: [
      { type: 'low', timestampMs: startTimeMs, heightM: 1 },
      { type: 'high', timestampMs: startTimeMs + 6 * HOUR_MS, heightM: 9 },
    ],
  });
  const reference = { kind: 'almanac', id: almanacId };
  const condition = { kind: 'depth', chartedDepthM: -1, draftM: 1.8, marginM: 0.5 };
  const gateId = await tideGates.saveGate({ name: 'Sill', sourceReference: reference, condition });
  tideSources.pickSource({ reference });
  tideSources.toggleFavorite('kartverket/BGO');
  const waypoints = [
    { id: 'nice', name: 'Nice', ...ANCHOR },
    { id: 'calvi', name: 'Calvi', lat: 42.57, lon: 8.76, gates: [{ id: gateId, name: 'Sill' }] },
  ];
  passageMonitor.startPassage(await passages.createPassage({ name: 'Corsica', waypoints }));
  await forecasts.refreshForecast(ANCHOR);
  await importGribFile(phone, encodeForecastFile({ forecastHours: [0, 3] }));
}

async function writeLogbook(phone) {
  const { entryEditor, voiceRecorder, voyages } = phone.services;
  await voyages.startVoyage('Nice to Calvi');
  await phone.simulator.runScenario('sail-passage');
  await phone.simulator.advanceTime(20 * MINUTE_MS);
  phone.filesToPick.push(new File(['photo'], 'photo.jpg'));
  await entryEditor.attachMedia({ kind: 'photo', source: 'library' });
  await entryEditor.saveEntry('new', { text: 'Dolphins 🐬\nat the bow' });
  await voiceRecorder.startRecording();
  await phone.simulator.advanceTime(1000);
  await voiceRecorder.stopRecording();
  entryEditor.updateDraft('new', { text: 'Unfinished' });
}

async function startMonitors(phone, server) {
  const { account, anchor, mob, remotePublisher, remoteReceiver, stay, watchAlarm } = phone.services;
  await account.purchasePremium();
  await armWatch(phone);
  anchor.endWatch();
  await armWatch(phone, { depthM: 6, rodeM: 35 });
  stay.updateStay({ rodeM: 35, sounding: { depthM: 6, measuredAtMs: phone.time.getTimeMs() } });
  stay.departAtMs.setValue(phone.time.getTimeMs() + 12 * HOUR_MS);
  await remotePublisher.startSharing();
  await remotePublisher.setRemembersReceivers(true);
  const otherWatch = await createWatch(server, []);
  await remoteReceiver.joinSession(otherWatch.params.code, 'Ann');
  await otherWatch.postFix(DRAGGING_FIX);
  await remoteReceiver.pollSession();
  await phone.simulator.setNetworkOnline(false);
  await emitFixesAt(phone, 80);
  mob.markPosition();
  watchAlarm.startInterval(15);
}

async function assertRowsInEveryTable({ simulator: { executeSql } }) {
  for (const [table] of await executeSql("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
    assert.notDeepEqual(await executeSql(`SELECT 1 FROM ${table}`), [], `table=${table} must have rows`);
  }
}

const { capi, oo1 } = await initializeSqlite();
const database = new oo1.DB(':memory:');
// The page size of a phone's SQLite.
database.exec('PRAGMA page_size = 4096');
const server = await startDevelopmentServer();
try {
  const host = { serverUrl: server.url, sqlDriver: createWasmSqlDriver(Promise.resolve(database)) };
  const phone = await startTestPhone({ host, state: { permissions: { location: true } } });
  await emitFixesAt(phone, 0);
  phone.services.barometer.isLogging.setValue(true);
  for (const runStep of [savePlans, writeLogbook, startMonitors, changeSettings]) {
    await runStep(phone, server);
    await phone.simulator.advanceTime(30_000);
  }
  await phone.simulator.setAppState('background');
  await phone.simulator.setAppState('terminated');
  // The row that a process leaves when it ends while writing a media file.
  await phone.simulator.executeSql("INSERT INTO pending_media VALUES ('interrupted.jpg')");

  const [[version]] = await phone.simulator.executeSql('PRAGMA user_version');
  await assertRowsInEveryTable(phone);
  const sqlite = capi.sqlite3_js_db_export(database);
  const time = new Date(phone.time.getTimeMs()).toISOString();
  await phone.simulator.setAppState('foreground');
  const json = JSON.stringify({ time, expected: await readStoredState(phone) });
  for (const [extension, content] of Object.entries({ sqlite, json })) {
    writeFileSync(new URL(`fixtures/database-${version}.${extension}`, import.meta.url), content, { flag: 'wx' });
  }
} finally {
  await server.stopServer();
}
