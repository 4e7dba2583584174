import { HOUR_MS, MINUTE_MS } from '@skipper/geo';
import { pairs } from 'd3-array';
import { expect, test } from 'vitest';
import { startTestPhone } from '../support/test-phone';

const getState = (phone) => phone.services.barometer.store.getState();

async function startLoggingPhone() {
  const phone = await startTestPhone({ state: { scenario: null, pressureHpa: 1025.1 } });
  await phone.services.permissions.requestAlarmPermissions();
  phone.services.barometer.isLogging.setValue(true);
  await phone.simulator.setAppState('background');
  return phone;
}

async function advanceIntervals({ simulator }, intervalCount, changeHpa = 0) {
  for (let index = 0; index < intervalCount; index++) {
    await simulator.setPressure(simulator.getPhoneState().pressureHpa + changeHpa);
    await simulator.advanceTime(15 * MINUTE_MS);
  }
}

test('background logging notifies once of a fast fall, also across a restart', async () => {
  const phone = await startLoggingPhone();
  phone.services.pressureReader.offsetHpa.setValue(2);
  await advanceIntervals(phone, 9, -0.25);
  expect(phone.simulator.getNotifications()).toEqual([]);
  await advanceIntervals(phone, 3, -0.25);
  await phone.restartApp();
  await advanceIntervals(phone, 2, -0.25);
  expect(getState(phone).history).toHaveLength(15);
  expect(phone.simulator.getNotifications()).toEqual([
    { title: 'Pressure falling fast', body: '−3.0 hPa in 3 h, now 1024.6 hPa. Strong wind may follow.' },
  ]);
});

test('carrying the phone 25 m uphill causes no notification', async () => {
  const phone = await startLoggingPhone();
  await advanceIntervals(phone, 12);
  await advanceIntervals(phone, 1, -3);
  await advanceIntervals(phone, 13);
  expect(phone.simulator.getNotifications()).toEqual([]);
  expect(getState(phone).tendency.trend).toBe('steady');
});

test('disabling logging releases the system job and the background session', async () => {
  const phone = await startLoggingPhone();
  const getStatus = async () => [
    phone.simulator.getPhoneState().isPeriodicTaskEnabled,
    await phone.services.location.verifyBackgroundSession(),
  ];
  expect(await getStatus()).toEqual([true, true]);
  phone.services.barometer.isLogging.setValue(false);
  await advanceIntervals(phone, 4);
  expect(await getStatus()).toEqual([false, false]);
  expect(getState(phone).history).toHaveLength(1);
});

test('the history spans 48 h and stays ordered after the clock is set back', async () => {
  const phone = await startLoggingPhone();
  await phone.simulator.advanceTime(50 * HOUR_MS);
  expect(await phone.simulator.executeSql('SELECT count(*) FROM pressure_readings')).toEqual([[193]]);
  await phone.simulator.setPhoneState({ wallClockOffsetMs: -50 * MINUTE_MS });
  await advanceIntervals(phone, 6, -0.1);
  await phone.restartApp();
  expect(pairs(getState(phone).history).every(([previous, next]) => next.pressureHpa <= previous.pressureHpa)).toBe(
    true,
  );
  expect(phone.loggedErrors).toEqual([]);
});

test('without a sensor, the reading is forecast pressure online and null offline', async () => {
  const phone = await startTestPhone({ state: { pressureHpa: null, permissions: { location: true } } });
  const { barometer } = phone.services;
  await phone.simulator.emitFix({ lat: 50, lon: -5, accuracyM: 5 });
  await barometer.takeReading();
  expect(getState(phone).latest).toBeNull();
  await barometer.takeReadingWithFetch();
  expect(getState(phone).latest).toMatchObject({ source: 'forecast', pressureHpa: expect.closeTo(1012, 0) });
  await phone.simulator.setNetworkOnline(false);
  await phone.simulator.advanceTime(HOUR_MS);
  await barometer.takeReadingWithFetch();
  expect(getState(phone).latest).toBeNull();
  expect(phone.loggedErrors).toEqual([]);
});
