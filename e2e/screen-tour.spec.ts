import AxeBuilder from '@axe-core/playwright';
import { decode as decodePng } from 'fast-png';
import { expect, test } from './support/fixtures';
import { createMonitorTour, SCREEN_TOUR, tapInTurn } from './support/screen-tour';
import { armAlarm, emitFixesAt, shareWatch } from './support/test-boat';

/** The narrowest phone, made tall so that a screenshot covers most of a screen. */
const TOUR_VIEWPORT = { width: 320, height: 900 };
const SIZE_LIMITS = { minimumTargetDp: 56, minimumFontSize: 14 };

function countNonRedPixels(png: Buffer) {
  const { data, channels } = decodePng(png);
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += channels) if (data[offset + 1] || data[offset + 2]) pixelCount++;
  return pixelCount;
}

async function listSeriousViolations(page) {
  // Injecting axe takes longer than running it, so it is injected once for each page.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const builder = new AxeBuilder({ page, axeSource }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await builder.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Runs in the page. */
function listUndersizedElements({ minimumTargetDp, minimumFontSize }) {
  const controls = [...document.querySelectorAll('#phone :is(input, textarea, [tabindex="0"][role])')];
  const leaves = [...document.querySelectorAll('#phone :not(:has(*), :empty)')];
  const isSmallTarget = ({ width, height }) => width > 0 && Math.round(Math.min(width, height)) < minimumTargetDp;
  return [
    ...controls.filter((control) => isSmallTarget(control.getBoundingClientRect())),
    ...leaves.filter((leaf) => parseFloat(getComputedStyle(leaf).fontSize) < minimumFontSize),
  ].map((element) => element.ariaLabel ?? element.textContent);
}

/** Runs in the page. A screen's body mounts in several low-priority renders after its header. */
async function waitForStableContent() {
  let elementCount;
  do {
    elementCount = document.querySelectorAll('*').length;
    await new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 500 })));
  } while (elementCount !== document.querySelectorAll('*').length);
}

async function checkScreen(phone, name) {
  await phone.page.evaluate(waitForStableContent);
  await expect(phone.getButton('MOB')).toBeInViewport();
  const faults = {
    nonRedPixelCount: countNonRedPixels(await phone.page.screenshot()),
    violations: await listSeriousViolations(phone.page),
    undersizedElements: await phone.page.evaluate(listUndersizedElements, SIZE_LIMITS),
  };
  expect.soft(faults, name).toEqual({ nonRedPixelCount: 0, violations: [], undersizedElements: [] });
}

async function checkTourAtNight(openPhone, server, stops) {
  const phone = await openPhone({ isFirstRun: true, serverUrl: server.url, viewport: TOUR_VIEWPORT });
  await phone.simulator.executeSql("INSERT INTO device_settings VALUES ('isNightTheme', 0, 'true')");
  await phone.restartApp();
  await phone.getButton('Accept').waitFor();
  await checkScreen(phone, 'safety-notice');
  for (const { name, buttons, prepareScreen } of stops) {
    await test.step(name, async () => {
      await tapInTurn(phone, buttons);
      await prepareScreen?.(phone);
      await checkScreen(phone, name);
    });
  }
  return phone;
}

test('at night every screen is red only, has one MOB button and is accessible', async ({ openPhone, server }) => {
  test.slow();
  await checkTourAtNight(openPhone, server, SCREEN_TOUR);
});

test('six monitors are accessible at night, and leave room for a result, a field and the keyboard', async ({
  openPhone,
  server,
}) => {
  const boat = await openPhone({ serverUrl: server.url });
  await armAlarm(boat);
  const phone = await checkTourAtNight(openPhone, server, createMonitorTour(await shareWatch(boat)));
  const lastChip = phone.getButton('Look-out in');
  await expect(lastChip).not.toBeInViewport();
  await phone.tapButtons('Expand 6 monitors');
  await expect(lastChip).toBeInViewport({ ratio: 1 });

  await phone.getField('Depth').focus();
  await phone.page.setViewportSize({ width: 320, height: 320 });
  await expect(phone.getReadout('Rode needed')).toBeInViewport({ ratio: 1 });
  await expect(phone.getField('Depth')).toBeInViewport({ ratio: 1 });
  await expect(phone.getButton('MOB')).toBeInViewport({ ratio: 1 });
  await phone.page.setViewportSize(TOUR_VIEWPORT);
  await expect(phone.getButton('Use in alarm')).toBeInViewport();
});

test("a degraded monitor's chip moves to the front", async ({ openPhone }) => {
  const phone = await openPhone({ viewport: TOUR_VIEWPORT });
  await tapInTurn(phone, ['Voice Recorder', 'Record', 'Back', 'Watch Alarm', 'Start', 'Back']);
  const chips = phone.getButton('Recording').or(phone.getButton('Look-out in'));
  await expect(chips).toContainText(['Recording', 'Look-out in']);
  await phone.simulator.setPermission('notifications', false);
  await expect(chips).toContainText(['notifications blocked', 'Recording']);
});

test('a small window shows the whole distance and the zoom buttons under an alarm banner', async ({ openPhone }) => {
  const phone = await openPhone({ state: { fontScale: 2 } });
  await tapInTurn(phone, ['Watch Alarm', 'Start', 'Back']);
  await armAlarm(phone);
  await emitFixesAt(phone, 68);
  await phone.tapButtons('Acknowledge');
  for (const viewport of [
    { width: 750, height: 369 },
    { width: 320, height: 568 },
  ]) {
    await phone.page.setViewportSize(viewport);
    await phone.getButton('Zoom in').click({ trial: true });
    await expect(phone.getReadout('Distance to anchor')).toBeInViewport({ ratio: 1 });
  }
});
