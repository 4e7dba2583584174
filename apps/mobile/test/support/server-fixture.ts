import { test as baseTest } from 'vitest';
import { startDevelopmentServer } from '../../../server/dev/development-server';
import { startPushDelivery } from '../../dev/fakes/push-delivery';
import { startTestPhone } from './test-phone';

/** Adds the real server, one for each test file, and startPhone, which starts a phone that is connected to it. */
export const test = baseTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, provideFixture) => {
      const server = await startDevelopmentServer({ startTimeMs: Date.parse('2027-06-09T18:42:00Z') });
      await provideFixture(server);
      await server.stopServer();
    },
    { scope: 'file' },
  ],
  async startPhone({ server }, provideFixture) {
    const deliveries = [];
    await provideFixture(async (state = {}) => {
      const phone = await startTestPhone({ state, host: { serverUrl: server.url } });
      deliveries.push(startPushDelivery(phone));
      return phone;
    });
    for (const stopDelivery of deliveries) stopDelivery();
  },
});
