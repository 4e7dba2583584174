import { DAY_MS, MINUTE_MS } from '@skipper/geo';
import { expect } from 'vitest';
import { createAccountService } from '../../src/services/account/account-service';
import { ServerError } from '../../src/platform/server-error';
import { test } from '../support/server-fixture';
import { startTestPhone } from '../support/test-phone';

/** Starts an account service whose store always has a payment, and whose server answers with activatePurchase. */
async function startAccount(activatePurchase) {
  const phone = await startTestPhone();
  const purchaseProvider = {
    purchasePremium: activatePurchase,
    restorePurchases: activatePurchase,
    subscribeToPurchases: () => () => {},
  };
  const account = createAccountService({
    ...phone.services,
    platform: { ...phone.services.platform, purchaseProvider },
  });
  await phone.simulator.runScenario('no-fix');
  return { phone, account };
}

const failOffline = () => Promise.reject(new ServerError('offline', 'no response'));

test('a failed activation leaves the free tier and is retried', async () => {
  let activatePurchase = failOffline;
  const { phone, account } = await startAccount(() => activatePurchase());
  expect(await account.purchasePremium()).toBe('activation-failed');
  expect(account.store.getState()).toMatchObject({ isPremium: false, isActivationPending: true });
  activatePurchase = async () => ({ premium: true, expiresAt: null, source: 'play' });
  await phone.simulator.advanceTime(MINUTE_MS);
  expect(account.store.getState()).toMatchObject({ isPremium: true, isActivationPending: false });
});

test.for([
  [29, true],
  [31, false],
])('%d days after a renewal that cannot be checked, isPremium is %s', async ([dayCount, isPremium]) => {
  let activatePurchase = async () => ({ premium: true, expiresAt: '2027-06-09T19:00:00Z', source: 'play' });
  const { phone, account } = await startAccount(() => activatePurchase());
  await account.purchasePremium();
  activatePurchase = failOffline;
  await phone.simulator.setPhoneState({ wallClockOffsetMs: dayCount * DAY_MS });
  await account.refreshAccount();
  expect(account.store.getState().isPremium).toBe(isPremium);
});

test('a phone that uses only local tools creates no account', async ({ startPhone }) => {
  const phone = await startPhone();
  await phone.restartApp();
  expect(await phone.services.platform.authClient.hasAccount()).toBe(false);
});

test('signing in shares Premium, and the other phone keeps its data when the account is deleted', async ({
  server,
  startPhone,
}) => {
  const [first, second] = [await startPhone(), await startPhone()];
  await first.services.account.purchasePremium();
  await second.services.vessels.saveVessel({ name: 'Halcyon', rodeType: 'chain' });
  for (const { services } of [first, second]) {
    await services.platform.authClient.requestSignInCode('ann@example.org');
    await services.account.verifySignInCode(
      'ann@example.org',
      /\d{6}/.exec(server.mailSender.getLastMail('ann@example.org').text)[0],
    );
  }
  expect(second.services.account.store.getState()).toMatchObject({ isPremium: true, email: 'ann@example.org' });

  await first.services.deletion.deleteAllData();
  await first.restartApp();
  await second.restartApp();
  expect(first.state.getState().secrets).toEqual({});
  expect(second.services.account.store.getState()).toMatchObject({ isPremium: false, email: null });
  expect(second.services.vessels.store.getState().activeVessel.name).toBe('Halcyon');
});
