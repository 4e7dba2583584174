import { test as baseTest, expect } from '@playwright/test';
import type { DevelopmentServer } from '../../apps/server/dev/development-server';
import { servePage } from './build-page';
import { DEFAULT_TIME, launchPhone, type Phone, type PhoneOptions } from './phone';

export { expect };

interface TestFixtures {
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** The real server with fake providers, on a database of its own. Pass its url to openPhone. */
  server: DevelopmentServer;
}

export const test = baseTest.extend<TestFixtures, { pageUrl: string }>({
  pageUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provideFixture) => {
      const { url, stopServer } = await servePage();
      await provideFixture(url);
      await stopServer();
    },
    { scope: 'worker' },
  ],
  // eslint-disable-next-line no-empty-pattern -- As above.
  async server({}, provideFixture) {
    const { startDevelopmentServer } = await import('../../apps/server/dev/development-server');
    const server = await startDevelopmentServer({ startTimeMs: Date.parse(DEFAULT_TIME) });
    await provideFixture(server);
    await server.stopServer();
  },
  async openPhone({ browser, pageUrl }, provideFixture) {
    const phones: Phone[] = [];
    const faults: string[] = [];
    await provideFixture(async (options) => {
      const phone = await launchPhone(browser, pageUrl, faults, options);
      phones.push(phone);
      return phone;
    });
    for (const { page } of phones) await page.close();
    expect(faults).toEqual([]);
  },
});
