import { MINUTE_MS } from '@skipper/geo';
import { computeCloudySkyColor, encodePhoto } from '../../packages/clouds/test/support/encode-photo';
import { encodeForecastFile } from '../../packages/grib/test/support/forecast-file';
import { CHANNEL_CROSSING_FILE } from './channel-crossing';
import type { Phone } from './phone';
import { shareWatch, TEST_VESSEL } from './test-boat';

interface TourStop {
  name: string;
  /** The last of these buttons opens the screen. */
  buttons: string[];
  /** Gives the open screen its content. */
  prepareScreen?(phone: Phone): Promise<unknown>;
}

const createFile = (name, bytes) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
const createStop = (name, buttons, prepareScreen?): TourStop => ({
  name,
  buttons: buttons.split(' > '),
  prepareScreen,
});
const fillFields = (textByLabel) => (phone) => phone.fillFields(textByLabel);
const runScenario = (name, durationMs) => (phone) =>
  phone.simulator.runScenario(name).then(() => phone.simulator.advanceTime(durationMs));
const pickFile = (label, file, resultLabel) => (phone) =>
  phone.pickFile(label, file).then(() => phone.getButton(resultLabel).waitFor());

const GRIB_FILE = createFile(
  'celtic-sea.grb2',
  encodeForecastFile({ referenceTimeMs: Date.parse('2027-06-09T12:00:00Z') }),
);
const SKY_PHOTO = createFile('sky.jpg', encodePhoto(computeCloudySkyColor));

/** Every screen in turn, from the safety notice of a new phone. Each stop builds on the ones before it. */
export const SCREEN_TOUR: readonly TourStop[] = [
  createStop('create-vessel', 'Accept', fillFields(TEST_VESSEL)),
  createStop('home', 'Save > Allow location'),
  createStop('vessels', 'Vessels'),
  createStop('vessel-form', 'Add vessel'),
  createStop('settings', 'Back > Back > Settings'),
  createStop('sign-in', 'Sign in'),
  createStop('premium', 'Back > Premium'),
  createStop('backup', 'Buy Premium > Back > Make or restore a backup'),
  createStop('guide', 'Back > Guide'),
  createStop('guide-page', 'Anchor Alarm'),
  createStop('licences', 'Back > Back > Licences'),
  createStop('tide-stations', 'Back > Back > Tides', fillFields({ 'Search stations': 'newlyn' })),
  createStop('tides', 'Newlyn'),
  createStop('stream-stations', 'Change station', async (phone) => {
    await phone.getRadio('Streams').click();
    await phone.fillFields({ 'Search stations': 'deception pass narrows' });
  }),
  createStop('tidal-stream', 'Deception Pass'),
  createStop('almanacs', 'Back', (phone) => phone.getRadio('Almanac').click()),
  createStop('almanac', 'Type new tides'),
  createStop('tide-gate', 'Back > Back > Tide Gate', fillFields({ 'Charted depth': '-0.6', Name: 'River bar' })),
  createStop('my-gates', 'Save > My gates'),
  createStop(
    'under-keel-clearance',
    'Back > Back > Under Keel Clearance',
    fillFields({ 'Charted depth': '3', 'Tide height': '0.5' }),
  ),
  createStop('weather', 'Back > Weather'),
  createStop('weather-position', 'Choose position'),
  createStop('grib-files', 'Back > Back > GRIB Viewer'),
  createStop('grib-request', 'Request by e-mail'),
  createStop('grib-import', 'Back', pickFile('Import GRIB file', GRIB_FILE, 'Next step')),
  createStop('grib-viewer', 'Back > celtic-sea'),
  createStop('grib-meteogram', 'Meteogram'),
  createStop('cloud-scanner', 'Back > Back > Back > Cloud Scanner', pickFile('Choose photo', SKY_PHOTO, 'Save')),
  createStop('sun-moon', 'Save > Back > Sun & Moon'),
  createStop('bearing-distance', 'Back > Bearing & Distance', fillFields({ To: '49 57N 5 12W' })),
  createStop('passages', 'Back > Passage/ETA', pickFile('Import GPX', CHANNEL_CROSSING_FILE, 'To Guernsey')),
  createStop('passage', 'To Guernsey'),
  createStop('waypoint', 'Add waypoint'),
  createStop('departure-window', 'Back > Departure window'),
  createStop('instruments', 'Back > Back > Back > Boat instruments'),
  createStop('pair', 'Back > Pair'),
  createStop('voice-recorder', 'Back > Voice Recorder'),
  createStop('new-voyage', 'Back > Logbook > Start voyage', fillFields({ Name: 'Fowey to St Mawes' })),
  createStop(
    'entry-form',
    'Start voyage > Add entry',
    fillFields({ 'Entry text': 'Shook out the reef off the Dodman' }),
  ),
  createStop('logbook-search', 'Save', async (phone) => {
    await phone.fillFields({ Search: 'dodman' });
    await phone.getButton('Entry at').nth(1).waitFor({ state: 'hidden' });
  }),
  createStop('entry', 'Entry at'),
  createStop('snapshot', 'Back > Back > Snapshot'),
  createStop('scope-calculator', 'Done > Scope Calculator', fillFields({ Depth: '6', 'Tide rise': '2.8' })),
  createStop('anchor-form', 'Use in alarm > Drop anchor here'),
  createStop('anchor-armed', 'Arm', runScenario('swing-at-anchor', 9 * MINUTE_MS)),
  createStop('outlook', "Tonight's outlook"),
  createStop('home-armed', 'Back > Back > Back'),
  createStop('barometer', 'Barometer'),
  createStop('watch-alarm', 'Back > Watch Alarm'),
  createStop('alarm', 'Back > Anchor Alarm', runScenario('drag-anchor', MINUTE_MS / 3)),
  createStop('anchor-acknowledged', 'Acknowledge'),
  createStop('confirmation', 'End watch'),
  createStop('anchorage-history', 'Confirm > Back > Anchorage History'),
  createStop('anchorage', '50°09.21′N'),
  createStop('mob', 'MOB', runScenario('sail-passage', MINUTE_MS)),
  createStop('logbook', 'Recovered > Confirm > Back > Back > Logbook'),
  createStop('voyages', 'Voyages'),
  createStop('voyage', 'Back > Open voyage'),
  createStop('voyage-export', 'Export'),
];

/** The screens of running monitors, from the safety notice of a new phone. pairingCode is another phone's. */
export const createMonitorTour = (pairingCode: string): TourStop[] => [
  createStop('anchor-unarmed', 'Accept > Skip > Allow location > Anchor Alarm'),
  createStop('share-panel', 'Drop anchor here > Arm', shareWatch),
  createStop('pair-code', 'Back > Pair', fillFields({ Code: pairingCode })),
  createStop('remote-monitor', 'Join', (phone) => phone.getButton('Check now').waitFor()),
  createStop('watch-alarm-running', 'Back > Watch Alarm > Start'),
  createStop('recording', 'Back > Voice Recorder > Record', (phone) => phone.simulator.advanceTime(5000)),
  createStop('voyage-name', 'Back > Logbook > Start voyage', fillFields({ Name: 'Fowey to St Mawes' })),
  createStop('six-monitors', 'Start voyage > MOB > Back > Back > Scope Calculator', fillFields({ Depth: '6' })),
];

/** Taps each button after the app has finished handling the one before. */
export async function tapInTurn(phone: Phone, labels: string[]) {
  for (const label of labels) {
    await phone.tapButtons(label);
    await phone.simulator.advanceTime(0);
  }
}
