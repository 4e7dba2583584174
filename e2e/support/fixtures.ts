import { test as baseTest, expect } from '@playwright/test';
import { servePage } from './build-page';
import { launchPhone, type Phone, type PhoneOptions } from './phone';

export { expect };

export const test = baseTest.extend<{ openPhone: (options?: PhoneOptions) => Promise<Phone> }, { pageUrl: string }>({
  pageUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provideFixture) => {
      const { url, stopServer } = await servePage();
      await provideFixture(url);
      await stopServer();
    },
    { scope: 'worker' },
  ],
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
