import type { Browser, Page } from '@playwright/test';
import type { PhoneState } from '../../apps/mobile/dev/fakes/phone-state';
import type { Simulator } from '../../apps/mobile/dev/fakes/simulator';

export const DEFAULT_TIME = '2027-06-09T18:42:00Z';

export interface PhoneOptions {
  /** ISO 8601. The phone's clock stands still except in advanceTime, unless timeRate is set. */
  time?: string;
  timeRate?: number;
  state?: Partial<PhoneState>;
  viewport?: { width: number; height: number };
  colorScheme?: 'light' | 'dark';
  /** Without it, the server is unreachable. */
  serverUrl?: string;
  /** Stops at the safety notice instead of going on to Home. */
  isFirstRun?: boolean;
}

type RemoteSimulator = {
  [Name in keyof Simulator]: (...args: Parameters<Simulator[Name]>) => Promise<Awaited<ReturnType<Simulator[Name]>>>;
};

export type Phone = ReturnType<typeof createPhone>;

/** Matches a label that starts with the whole words of text. */
function matchLabel(text: string) {
  return new RegExp(`^${text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}(?!\\w)`);
}

function createPhone(page: Page) {
  const getControl = (role, label) => page.locator('#phone').getByRole(role, { name: matchLabel(label) });
  const callSimulator = (name, args) =>
    page.evaluate(([key, values]) => window.simulator[key](...values), [name, args]);
  const phone = {
    page,
    simulator: new Proxy({} as RemoteSimulator, {
      get:
        (_, name) =>
        (...args) =>
          callSimulator(name, args),
    }),
    getButton: (label: string) => getControl('button', label),
    getField: (label: string) => getControl('textbox', label),
    getRadio: (label: string) => getControl('radio', label),
    getSwitch: (label: string) => getControl('switch', label),
    /** label is the spoken form, such as "Distance to anchor, 33 metres". */
    getReadout: (label: string) => getControl('group', label),
    getText: (text: string | RegExp) => page.locator('#phone').getByText(text).filter({ visible: true }),
    async tapButtons(...labels: string[]) {
      for (const label of labels) await phone.getButton(label).click();
    },
    async fillFields(textByLabel: Record<string, string>) {
      for (const [label, text] of Object.entries(textByLabel)) await phone.getField(label).fill(text);
    },
    /** Taps a button that opens a file picker, and picks file. */
    async pickFile(label: string, file: string | { name: string; mimeType: string; buffer: Buffer }) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), phone.tapButtons(label)]);
      await chooser.setFiles(file);
    },
    async restartApp() {
      await page.reload();
      await phone.getButton('MOB').waitFor();
    },
  };
  return phone;
}

/** Opens the development page as one phone. Uncaught errors and requests beyond loopback are appended to faults. */
export async function launchPhone(browser: Browser, pageUrl: string, faults: string[], options: PhoneOptions = {}) {
  const { time = DEFAULT_TIME, timeRate = 0, viewport = { width: 390, height: 780 }, serverUrl } = options;
  const page = await browser.newPage({ viewport, colorScheme: options.colorScheme });
  page.on('pageerror', (error) => faults.push(String(error.stack)));
  page.on('console', (message) => {
    if (message.type() === 'error' && !message.location().url.includes('/api/')) faults.push(message.text());
  });
  page.on('request', (request) => {
    if (!/^(data:|blob:|http:\/\/127\.0\.0\.1:)/.test(request.url())) faults.push(`request to ${request.url()}`);
  });
  await page.route('**/api/**', (route) =>
    serverUrl ? route.continue({ url: route.request().url().replace(`${pageUrl}api`, serverUrl) }) : route.abort(),
  );
  const state = { timeZone: 'Europe/London', ...options.state };
  await page.addInitScript((storedPhone) => (localStorage['phone-boat'] ??= JSON.stringify(storedPhone)), {
    state,
    timeRate,
    virtualTimeMs: Date.parse(time),
  });
  await page.goto(pageUrl);
  const phone = createPhone(page);
  await phone.getButton('Accept').waitFor();
  if (!options.isFirstRun) await phone.tapButtons('Accept', 'Skip');
  return phone;
}
