import * as v from 'valibot';
import { expect, test } from 'vitest';
import { startTestPhone } from '../support/test-phone';

const defineList = ({ services }) =>
  services.settings.defineSetting({ key: 'list', scope: 'device', schema: v.array(v.number()), defaultValue: [] });

test.each([
  ['updateValue', (list) => [...list, 2], [1, 2]],
  ['setValue', [2], [2]],
])('%s before a delayed load applies at once, and to the stored value', async (methodName, argument, expected) => {
  const phone = await startTestPhone();
  defineList(phone).setValue([1]);
  await phone.simulator.setPhoneState({ isDatabaseFailing: true });
  await phone.restartApp();
  const list = defineList(phone);
  await phone.simulator.setPhoneState({ isDatabaseFailing: false });
  list[methodName](argument);
  expect(list.getState()).toEqual([2]);
  await phone.simulator.advanceTime(30_000);
  expect(list.getState()).toEqual(expected);
  await phone.restartApp();
  expect(defineList(phone).getState()).toEqual(expected);
});
