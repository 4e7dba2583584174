import { entitlementSchema, RENEWAL_GRACE_MS, type Account, type Entitlement } from '@skipper/api';
import { HOUR_MS, MINUTE_MS } from '@skipper/geo';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { hasServerErrorCode, ServerError } from '../../platform/server-error';
import type { CoreServices } from '../create-core-services';
import { createRepeatingTask } from '../runtime/repeating-task';
import type { ReadonlyStore } from '../runtime/store';

const REFRESH_INTERVAL_MS = 6 * HOUR_MS;
const ACTIVATION_RETRY_DELAY_MS = MINUTE_MS;

const storedAccountSchema = v.object({
  email: v.nullable(v.string()),
  entitlement: v.nullable(entitlementSchema),
  /** The store has a payment that the server has not yet accepted. */
  isActivationPending: v.boolean(),
  /** Set before the payment sheet opens, so that a payment is found even if the process dies during it. */
  hasOpenedStore: v.boolean(),
});

type StoredAccount = v.InferOutput<typeof storedAccountSchema>;

interface AccountState extends Omit<StoredAccount, 'entitlement'> {
  readonly isPremium: boolean;
  readonly expiresAtMs: number | null;
}

export type PurchaseResult = 'activated' | 'activation-failed' | 'cancelled' | 'none' | 'pending';

export interface AccountService {
  readonly store: ReadonlyStore<AccountState>;
  /** Rejects only when the store fails. */
  purchasePremium(): Promise<PurchaseResult>;
  restorePurchases(): Promise<PurchaseResult>;
  /** Activates what the store has and reads the account. Keeps the stored state when either cannot be reached. */
  refreshAccount(): Promise<void>;
  verifySignInCode(email: string, code: string): Promise<void>;
}

export function createAccountService(
  dependencies: Pick<CoreServices, 'lifecycle' | 'platform' | 'ready' | 'settings'>,
): AccountService {
  const { lifecycle, ready, settings } = dependencies;
  const { authClient, clock, device, purchaseProvider } = dependencies.platform;
  const storedAccount = settings.defineSetting({
    key: 'account',
    scope: 'device',
    schema: storedAccountSchema,
    defaultValue: { email: null, entitlement: null, isActivationPending: false, hasOpenedStore: false },
    description: 'account',
  });

  function computeState(): AccountState {
    const { entitlement, ...account } = storedAccount.getState();
    const expiresAtMs = entitlement?.expiresAt ? Date.parse(entitlement.expiresAt) : null;
    const isPremium = entitlement?.premium === true && clock.getTimeMs() < (expiresAtMs ?? Infinity) + RENEWAL_GRACE_MS;
    return { ...account, expiresAtMs, isPremium, isActivationPending: account.isActivationPending && !isPremium };
  }

  const store = createStore(computeState);
  const updateState = (): void => store.setState(computeState());

  function updateAccount(changes: Partial<StoredAccount>): void {
    const applyChanges = (account: StoredAccount): StoredAccount => ({ ...account, ...changes });
    const account = storedAccount.getState();
    if (JSON.stringify(applyChanges(account)) !== JSON.stringify(account)) storedAccount.updateValue(applyChanges);
  }

  const storeServerAccount = ({ email, entitlement }: Account): void => updateAccount({ email, entitlement });

  async function applyPurchase(
    purchase: Promise<Entitlement | 'cancelled' | 'pending' | null>,
  ): Promise<PurchaseResult> {
    try {
      const result = await purchase;
      if (typeof result === 'string') return result;
      updateAccount({ isActivationPending: false, ...(result && { entitlement: result }) });
      return result?.premium ? 'activated' : 'none';
    } catch (error) {
      if (!(error instanceof ServerError)) throw error;
      if (hasServerErrorCode(error, 'receipt_rejected')) return 'none';
      updateAccount({ isActivationPending: true });
      return 'activation-failed';
    }
  }

  let lastRefreshMs = clock.getTimeMs();
  const refreshAccount = createRepeatingTask(lifecycle, 'refreshAccount', async () => {
    lastRefreshMs = clock.getTimeMs();
    updateState();
    // After "Delete my data", a purchase that the store still lists must not create a new account by itself.
    const { entitlement, isActivationPending, hasOpenedStore } = storedAccount.getState();
    if (!entitlement && !isActivationPending && !hasOpenedStore) return null;
    const result = await applyPurchase(purchaseProvider.restorePurchases({ shouldSynchronize: false })).catch(
      () => null,
    );
    // After a failed activation the server's answer would lack the renewal, and must not end the grace period.
    if (result !== 'activation-failed' && (await authClient.hasAccount())) {
      await authClient.getAccount().then(storeServerAccount, () => undefined);
    }
    return store.getState().isActivationPending ? ACTIVATION_RETRY_DELAY_MS : REFRESH_INTERVAL_MS;
  });

  storedAccount.subscribe(updateState);
  void ready.then(() => {
    lifecycle.addCleanup(purchaseProvider.subscribeToPurchases(() => void refreshAccount()));
    return settings.loaded.then(refreshAccount);
  });
  lifecycle.addCleanup(
    device.subscribeToForeground(() => Math.abs(clock.getTimeMs() - lastRefreshMs) > HOUR_MS && void refreshAccount()),
  );

  return {
    store,
    refreshAccount,
    async purchasePremium() {
      updateAccount({ hasOpenedStore: true });
      const result = await applyPurchase(purchaseProvider.purchasePremium());
      clock.startTimer(
        () => void refreshAccount(),
        result === 'activated' ? REFRESH_INTERVAL_MS : ACTIVATION_RETRY_DELAY_MS,
      );
      return result;
    },
    restorePurchases: () =>
      applyPurchase(purchaseProvider.restorePurchases({ shouldSynchronize: true })).finally(
        () => void refreshAccount(),
      ),
    verifySignInCode: (email, code) => authClient.verifySignInCode(email, code).then(storeServerAccount),
  };
}
