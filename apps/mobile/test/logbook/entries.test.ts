import { MINUTE_MS } from '@skipper/geo';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { armWatch, emitFixesAt } from '../../../../test-support/anchoring';
import { formatPositionReport } from '../../src/services/logbook/entry-description';
import {
  addNote,
  addPhoto,
  expectMediaConsistency,
  listEntries,
  runWithFault,
  startLogbookPhone,
} from './support/logbook-phone';
import { DEPARTURE } from './support/sample-logbook.mts';

const listTexts = async (phone, filter?) => (await listEntries(phone, filter)).map(({ text }) => text);

describe('entries', () => {
  test('search ignores case and accents, needs every word, and takes SQL characters literally', async () => {
    const phone = await startLogbookPhone();
    const texts = ['Changed the IMPELLER off Ærø', 'Fuel 50%', 'Café in Bénodet', '横浜に入港'];
    for (const text of texts) await addNote(phone, text);
    const cases = {
      'aero impel': [0],
      '%': [1],
      _: [],
      "'": [],
      BENODET: [2],
      '"a" OR*': [],
      浜に入: [3],
      '50%': [1],
      入港: [3],
      'fuel cafe': [],
      ' ': [0, 1, 2, 3],
    };
    for (const [searchText, indexes] of Object.entries(cases)) {
      expect(await listTexts(phone, { searchText })).toEqual(indexes.map((index) => texts[index]));
    }
  });

  test('search equals a scan of every entry', async () => {
    const phone = await startLogbookPhone();
    const createTextArbitrary = (maxLength) =>
      fc.string({ unit: fc.constantFrom(...'ab"( 港😀'), minLength: 1, maxLength });
    const texts = fc.sample(createTextArbitrary(12), 60);
    for (const text of texts) await addNote(phone, text);
    await fc.assert(
      fc.asyncProperty(createTextArbitrary(5), async (searchText) => {
        expect(await listTexts(phone, { searchText })).toEqual(
          texts.filter((text) => searchText.split(' ').every((word) => text.includes(word))),
        );
      }),
    );
  });

  test('the search index is rebuilt after a migration has dropped its triggers', async () => {
    const phone = await startLogbookPhone();
    await phone.simulator.executeSql('drop trigger log_search_insert');
    await addNote(phone, 'Impeller');
    expect(await listTexts(phone, { searchText: 'peller' })).toEqual(['Impeller']);
  });

  test('an edit updates the search text and updatedAtMs, also after the clock was set back', async () => {
    const phone = await startLogbookPhone();
    await addNote(phone, 'Reefed');
    const [entry] = await listEntries(phone);
    await phone.simulator.setPhoneState({ wallClockOffsetMs: -MINUTE_MS });
    await phone.services.entryEditor.saveEntry(entry.id, { text: 'Gybed' });
    expect(await listTexts(phone, { searchText: 'reefed' })).toEqual([]);
    expect(await listEntries(phone, { searchText: 'gybed' })).toMatchObject([
      { ...DEPARTURE, occurredAtMs: entry.occurredAtMs, updatedAtMs: entry.updatedAtMs + 1 },
    ]);
  });

  test('an empty entry and a future time are refused', async () => {
    const phone = await startLogbookPhone();
    await expect(addNote(phone, '')).rejects.toThrow('Write something');
    await expect(addNote(phone, 'Later', '2027-06-09T11:00Z')).rejects.toThrow('in the future');
  });

  test('a draft keeps its text and photo through a restart, and discarding it deletes the photo', async () => {
    const phone = await startLogbookPhone();
    phone.filesToPick.push(new File(['jpeg'], 'photo.jpg'));
    phone.services.entryEditor.updateDraft('new', { text: 'Half a sen' });
    await phone.services.entryEditor.attachMedia({ kind: 'photo', source: 'camera' });
    await phone.restartApp();
    expect(await phone.services.entryEditor.queryDrafts().loadResult()).toMatchObject([{ text: 'Half a sen' }]);
    await expect(phone.services.entryEditor.attachMedia({ kind: 'photo', source: 'camera' })).rejects.toThrow(
      'your draft first',
    );
    expect(await expectMediaConsistency(phone)).toBe(2);
    await phone.services.entryEditor.discardDraft('new');
    expect(await expectMediaConsistency(phone)).toBe(0);
  });

  test.each([
    { expected: 'Trim it to 60 s', host: { readDurationMs: async () => 75_000 } },
    {
      expected: 'Couldn’t read this video',
      host: { convertToJpeg: () => Promise.reject(new Error('decoding failed')) },
    },
    { expected: 'Not enough storage', state: { freeBytes: 100e6 } },
    { expected: 'camera is not allowed', state: { permissions: { camera: false } } },
  ])('a video is refused with "$expected"', async ({ expected, state, host }) => {
    const phone = await startLogbookPhone(state, host);
    phone.filesToPick.push(new File(['video'], 'video.mp4'));
    await expect(phone.services.entryEditor.attachMedia({ kind: 'video', source: 'camera' })).rejects.toThrow(expected);
    expect(await expectMediaConsistency(phone)).toBe(0);
  });
});

describe.each(['termination', 'exception'] as const)('%s at every platform call', (fault) => {
  test('of saving a photo entry loses no confirmed entry and leaves no orphan', async () => {
    const phone = await startLogbookPhone();
    await addPhoto(phone, 'first');
    const confirmedTexts = ['first'];
    let callIndex = 0;
    for (let isDone = false; !isDone; callIndex++) {
      const text = `attempt ${callIndex}`;
      const { hasFaultOccurred, isConfirmed } = await runWithFault(phone, fault, callIndex, () =>
        addPhoto(phone, text),
      );
      if (isConfirmed) confirmedTexts.push(text);
      expect(await listTexts(phone)).toEqual(expect.arrayContaining(confirmedTexts));
      await expectMediaConsistency(phone);
      await phone.services.entryEditor.discardDraft('new');
      isDone = !hasFaultOccurred;
    }
    expect(callIndex).toBeGreaterThan(20);
    expect(confirmedTexts.length).toBeGreaterThan(1);
  });

  test('of deleting a photo entry leaves the row and its files together', async () => {
    const phone = await startLogbookPhone();
    for (let [callIndex, isDone] = [0, false]; !isDone; callIndex++) {
      await addPhoto(phone, 'photo');
      const [entry] = await listEntries(phone);
      isDone = !(await runWithFault(phone, fault, callIndex, () => phone.services.logbook.deleteEntry(entry)))
        .hasFaultOccurred;
      await expectMediaConsistency(phone);
    }
  });
});

describe('snapshots', () => {
  test('store every sensor, and an old fix with its age', async () => {
    const phone = await startLogbookPhone();
    await phone.simulator.emitFix({ lat: 50, lon: -2, accuracyM: 4, cogDeg: 212, sogKn: 4.8, headingDeg: 208 });
    await phone.simulator.advanceTime(4 * MINUTE_MS);
    await phone.services.snapshots.takeSnapshot();
    const [entry] = await listEntries(phone);
    expect(formatPositionReport(entry, phone.services.preferences.getUnitFormatter())).toBe(
      '50°00.00′N 002°00.00′W · fix 4 min old\nWed 9 June 2027, 09:04 UTC\nCOG 212°T · SOG 4.8 kn · Heading 208°T · 1013 hPa',
    );
  });

  test('are saved before a silent sensor times out, with missing values as null', async () => {
    const phone = await startLogbookPhone({ permissions: { location: false }, pressureHpa: null });
    await phone.services.snapshots.takeSnapshot();
    const expected = [{ lat: null, cogDeg: null, sogKn: null, headingDeg: null, pressureHpa: null, depthM: null }];
    expect(await listEntries(phone)).toMatchObject(expected);
    await phone.simulator.advanceTime(MINUTE_MS);
    expect(await listEntries(phone)).toMatchObject(expected);
    expect(phone.listSubscriptions()).not.toContain('locationProvider.subscribeToHeading');
  });

  test('and hourly entries hold the readings of the boat instruments', async () => {
    const phone = await startLogbookPhone();
    const readings = { depthM: 12.5, windSpeedKn: 18, windDirectionDeg: 240 };
    phone.services.instruments.getCurrentReadings = () => readings;
    await phone.services.voyages.startVoyage('');
    await phone.services.snapshots.takeSnapshot();
    await phone.simulator.advanceTime(61 * MINUTE_MS);
    expect((await listEntries(phone)).slice(1)).toMatchObject([
      { type: 'snapshot', ...readings },
      { type: 'hourly', lat: null, ...readings },
    ]);
  });
});

describe('automatic entries', () => {
  test('record anchoring, an alarm, weighing and MOB, but no routine alarm', async () => {
    const phone = await startLogbookPhone();
    const { alarms, anchor, mob } = phone.services;
    await armWatch(phone);
    await emitFixesAt(phone, 80);
    for (const id of ['watch-alarm/due', 'remote-anchor/test'])
      alarms.raiseAlarm({ id, title: id, body: '', sound: 'alarm', priority: 1 });
    anchor.endWatch();
    mob.markPosition();
    mob.closeEvent();
    const expected = [
      'Anchored',
      'Alarm: Anchor dragging',
      'Weighed anchor',
      'Man overboard',
      'Man overboard recovered',
    ];
    expect(await listEntries(phone)).toMatchObject(expected.map((title) => ({ title, lat: expect.any(Number) })));
  });

  test('a MOB entry outlasts a database failure and takes the first fix', async () => {
    const phone = await startLogbookPhone({ scenario: { name: 'no-fix', origin: DEPARTURE } });
    await phone.simulator.setPhoneState({ isDatabaseFailing: true });
    phone.services.mob.markPosition();
    await phone.simulator.emitFix({ lat: 50, lon: -2, accuracyM: 5 });
    await phone.simulator.setPhoneState({ isDatabaseFailing: false });
    await phone.simulator.advanceTime(MINUTE_MS);
    expect(await listEntries(phone)).toMatchObject([{ type: 'mob', lat: 50, lon: -2 }]);
  });
});
