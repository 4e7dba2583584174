import { HOUR_MS, MINUTE_MS } from '@skipper/geo';
import { expect, test } from 'vitest';
import { acknowledgeAlarms, listNotificationTitles, listRingingTitles } from '../../../../test-support/anchoring';
import { startTestPhone } from '../support/test-phone';

async function startWatchAlarm() {
  const phone = await startTestPhone();
  await phone.services.permissions.requestAlarmPermissions();
  phone.services.watchAlarm.startInterval(20);
  await phone.simulator.advanceTime(10 * MINUTE_MS);
  return phone;
}

test.each(
  ['background', 'terminated'].flatMap((appState) =>
    [0, -1500, HOUR_MS, -HOUR_MS].map((offsetMs) => [appState, offsetMs]),
  ),
)(
  'it rings at 20 min and escalates at 21 min when %s, after a clock change of %d ms',
  async (appState, wallClockOffsetMs) => {
    const phone = await startWatchAlarm();
    await phone.simulator.setPhoneState({ wallClockOffsetMs, timeZone: 'Europe/Paris' });
    await phone.simulator.advanceTime(MINUTE_MS);
    await phone.restartApp();
    await phone.simulator.setAppState(appState);
    await phone.simulator.advanceTime(30 * MINUTE_MS);
    const deliveries = phone.state.getState().deliveredNotifications;
    expect(
      deliveries.map(({ title, deliveredAtMs }) => [title, (deliveredAtMs - phone.host.startTimeMs) / MINUTE_MS]),
    ).toEqual([
      ['Watch alarm', 20],
      ['Watch alarm not answered', 21],
    ]);
  },
);

test('an overdue alarm rings at the restart, and acknowledging starts a full interval', async () => {
  const phone = await startWatchAlarm();
  await phone.simulator.setAppState('terminated');
  await phone.simulator.advanceTime(15 * MINUTE_MS);
  await phone.restartApp();
  expect(listRingingTitles(phone)).toEqual(['Watch alarm not answered']);
  await acknowledgeAlarms(phone);
  await phone.simulator.advanceTime(20 * MINUTE_MS - 1000);
  expect(listRingingTitles(phone)).toEqual([]);
  await phone.simulator.advanceTime(1000);
  expect(listRingingTitles(phone)).toEqual(['Watch alarm']);
});

test('a stopped alarm never rings', async () => {
  const phone = await startWatchAlarm();
  phone.services.watchAlarm.stopAlarm();
  await phone.restartApp();
  await phone.simulator.advanceTime(30 * MINUTE_MS);
  expect(listNotificationTitles(phone)).toEqual([]);
});

test('without a background session, time in which the monotonic clock stopped counts toward the interval', async () => {
  const phone = await startTestPhone({ state: { permissions: { notifications: true, backgroundLocation: false } } });
  phone.services.watchAlarm.startInterval(20);
  await phone.simulator.setPhoneState({ wallClockOffsetMs: 15 * MINUTE_MS });
  await phone.simulator.advanceTime(5 * MINUTE_MS - 1000);
  expect(listRingingTitles(phone)).toEqual([]);
  await phone.simulator.advanceTime(1000);
  expect(listRingingTitles(phone)).toEqual(['Watch alarm']);
});
