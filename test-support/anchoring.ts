import { computeDestination } from '@skipper/geo';

export const ANCHOR = { lat: 43.7, lon: 7.3 };

/** Delivers fixCount fixes with an accuracy of 5 m, distanceM from anchor on 250°T. */
export async function emitFixesAt({ simulator }, distanceM: number, fixCount = 3, anchor = ANCHOR) {
  const fix = { ...computeDestination(anchor, 250, distanceM), accuracyM: 5 };
  for (let fixIndex = 0; fixIndex < fixCount; fixIndex++) await simulator.emitFix(fix);
}

/** Arms a 40 m circle on a test phone, with the boat at the anchor. */
export async function armWatch(phone, values = {}) {
  await emitFixesAt(phone, 0, 1);
  phone.services.anchor.dropAnchor(ANCHOR, { radiusM: 40, ...values });
  const isArmed = await phone.services.anchorReadiness.requestArming();
  await phone.waitUntilIdle();
  return isArmed;
}

export function listRingingTitles({ services }) {
  return services.alarms.store
    .getState()
    .filter((alarm) => alarm.isRinging)
    .map((alarm) => alarm.title);
}

export function listNotificationTitles({ simulator }) {
  return simulator.getNotifications().map((notification) => notification.title);
}

export async function acknowledgeAlarms(phone) {
  for (const { id } of phone.services.alarms.store.getState()) phone.services.alarms.acknowledgeAlarm(id);
  await phone.waitUntilIdle();
}
