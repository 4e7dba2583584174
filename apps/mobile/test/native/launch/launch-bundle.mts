// Runs a release bundle on Node with stubs for the native modules, from the stored database that has a ringing alarm.
// Arguments: platform, bundlePath.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import vm from 'node:vm';
import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { encodeForecastFile } from '../../../../../packages/grib/test/support/forecast-file';
import { createNativeGlobals } from './native-globals.mts';
import { createFabricStub, nativeCalls } from './native-stubs.mts';

const [platform, bundlePath] = process.argv.slice(2);
const EXPECTED_CALLS = {
  android: [
    'RNSound.play(',
    'VolumeManager.setVolume(1',
    'BackgroundSession.ensureStarted(',
    'NotifeeApiModule.displayNotification(anchor-alarm/dragging',
    'NotifeeApiModule.createTriggerNotification(anchor-alarm/watchdog',
  ],
  ios: [
    'ExpoAudio.AudioPlayer(file:///bundle/alarm.wav',
    'AudioPlayer.play(',
    'ExpoLocation.startLocationUpdatesAsync(',
    'ExpoNotificationScheduler.scheduleNotificationAsync(anchor-alarm/dragging',
    'ExpoNotificationScheduler.scheduleNotificationAsync(anchor-alarm/watchdog',
  ],
};
/** These need a parameter that the stored database cannot supply. */
const EXCLUDED_ROUTE_NAMES = ['OpenFile', 'GpxImport', 'GribImport', 'TidalStream'];
const readFixture = (extension) =>
  readFileSync(new URL(`../../storage/fixtures/database-1.${extension}`, import.meta.url));
const { time, expected: stored } = JSON.parse(readFixture('json'));
const ROUTE_PARAMS = {
  almanacId: stored.tideAlmanacs[0].id,
  entryId: stored.foundEntries[0].id,
  fileId: stored.gribFiles[0].id,
  gateId: stored.tideGates[0].id,
  pageId: 'anchor-alarm',
  passageId: stored.passage.id,
  position: stored.stay.store.position,
  timeMs: Date.parse(time),
  vesselId: stored.vessels[0].id,
  voyageId: stored.voyages.store.id,
  watchId: stored.anchorages[0].id,
};
/** Removes what Hermes lacks, and sets the clock to the time of the stored database. */
const CONTEXT_SETUP_SOURCE = `
  for (const name of ['SharedArrayBuffer', 'Temporal', 'WebAssembly']) delete globalThis[name];
  delete Array.prototype.toSorted;
  delete Array.fromAsync;
  Intl = { Collator: Intl.Collator, DateTimeFormat: Intl.DateTimeFormat, NumberFormat: Intl.NumberFormat };
  Date.now = () => new Date().getTime() + ${Date.parse(time) - Date.now()};`;

const fabric = createFabricStub();
let routeName = null;

function failOnError(...args) {
  // With no native module, React Native reports each feature flag and uses its default.
  if (/feature flag/.test(args[0])) return;
  console.error(`platform=${platform} routeName=${routeName}:`, ...args);
  process.exit(1);
}

async function waitUntil(isDone, description) {
  for (let attemptCount = 0; !isDone(); attemptCount++) {
    assert.ok(attemptCount < 600, `platform=${platform}: timeout waiting for ${description}`);
    await delay(50);
  }
}

function findAncestorProp(propName) {
  for (let { fiber } of fabric.listNodes()) {
    for (; fiber; fiber = fiber.return) if (fiber.memoizedProps?.[propName]) return fiber.memoizedProps[propName];
  }
}

function assertValidViews() {
  for (const { name, props, children } of fabric.listNodes()) {
    const text = children.find((child) => child.name === 'RCTRawText')?.props.text;
    if (text !== undefined && !name.endsWith('Text')) failOnError(`text="${text}" is outside <Text>`);
    // A browser skips an invalid path; Android's parser throws.
    if (/NaN|Infinity|undefined/.test(props.d ?? '')) failOnError(`d="${props.d}" is not a valid path`);
  }
}

const { capi, oo1 } = await initializeSqlite();
capi.sqlite3_js_posix_create_file('skipper.db', new Uint8Array(readFixture('sqlite')));
const context = vm.createContext(
  createNativeGlobals({
    database: new oo1.DB('skipper.db'),
    fileBytes: encodeForecastFile({ forecastHours: [0, 3] }),
    fabric,
  }),
);
context.console = { ...console, log() {}, error: failOnError };
vm.runInContext(CONTEXT_SETUP_SOURCE, context);
vm.runInContext(readFileSync(bundlePath, 'utf8'), context, bundlePath);

// A background launch mounts no component.
for (const expectedCall of EXPECTED_CALLS[platform]) {
  await waitUntil(() => nativeCalls.some((call) => call.startsWith(expectedCall)), expectedCall);
}

context.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
await waitUntil(() => findAncestorProp('navigationRef')?.isReady(), 'the navigator');
const navigation = findAncestorProp('navigationRef');
const routeNames = navigation.getRootState().routeNames.filter((name) => !EXCLUDED_ROUTE_NAMES.includes(name));
for (routeName of routeNames) {
  navigation.reset({ index: 0, routes: [{ name: routeName, params: ROUTE_PARAMS }] });
  for (let checkIndex = 0; checkIndex < 20; checkIndex++) {
    await delay(5);
    assertValidViews();
  }
}
console.log(
  `${platform}: with stubs for the native modules, the alarm resumes and ${routeNames.length} screens render`,
);
process.exit(0);
