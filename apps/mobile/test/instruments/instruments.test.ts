import { MINUTE_MS } from '@skipper/geo';
import { expect, test } from 'vitest';
import { acknowledgeAlarms, armWatch, listNotificationTitles } from '../../../../test-support/anchoring';
import { findDepthOffset } from '../../src/services/instruments/instrument-readings';
import { startTestPhone } from '../support/test-phone';

async function startConnectedPhone() {
  const phone = await startTestPhone();
  phone.services.instruments.gateway.setValue({ isEnabled: true, host: 'gateway.test', port: 10110 });
  phone.services.instrumentLimits.setValue({ minimumDepthM: 3, maximumWindKn: 30 });
  await armWatch(phone);
  await phone.simulator.runScenario('swing-at-anchor');
  await phone.restartApp();
  return phone;
}

async function holdState({ simulator }, changes, durationMs) {
  await simulator.setPhoneState(changes);
  await simulator.advanceTime(durationMs);
}

test.each([
  [0.7, null, 1.8, { offsetM: 0.7, source: 'sounder' }],
  [-1.25, null, 1.75, { offsetM: 0.5, source: 'draft' }],
  [-1.25, null, null, { offsetM: 0, source: 'none' }],
  [0.7, 0.4, 1.8, { offsetM: 0.4, source: 'setting' }],
])('sounder offset %d, setting %s and draft %s give %j', (transducerOffsetM, settingM, draftM, expected) => {
  expect(findDepthOffset({ transducerOffsetM }, settingM, draftM)).toEqual(expected);
});

test.each([
  ['Shallow water', { sounderDepthM: 2.4 }, { sounderDepthM: 2.6 }],
  ['High wind', { windSpeedKn: 31 }, { windSpeedKn: 29 }],
])('%s ignores one odd reading, and rings once for a value that hovers at the limit', async (title, beyond, within) => {
  const phone = await startConnectedPhone();
  await holdState(phone, beyond, 1000);
  await holdState(phone, within, 10_000);
  expect(listNotificationTitles(phone)).toEqual([]);
  for (const changes of [beyond, within, beyond]) {
    await holdState(phone, changes, 10_000);
    await acknowledgeAlarms(phone);
  }
  expect(listNotificationTitles(phone)).toEqual([title]);
});

test('a lost gateway raises an alert, and the connection returns by itself', async () => {
  const phone = await startConnectedPhone();
  await holdState(phone, { isGatewayOnline: false }, MINUTE_MS);
  expect(listNotificationTitles(phone)).toEqual(['Instrument data lost']);
  expect(phone.services.instruments.getCurrentReadings().depthM).toBeNull();
  await holdState(phone, { isGatewayOnline: true }, 7000);
  expect(phone.services.instruments.getCurrentReadings()).toMatchObject({ depthM: 7, windSpeedKn: 14 });
});
