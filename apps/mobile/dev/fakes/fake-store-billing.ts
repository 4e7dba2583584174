import { DEVELOPMENT_RECEIPT } from '../../../server/dev/development-receipt';
import type { AdConsent, Ads } from '../../src/platform/ads';
import type { StoreBilling, StorePurchase } from '../../src/platform/store-billing';
import type { FakeContext } from './phone-host';

const PURCHASE: StorePurchase = { receipt: DEVELOPMENT_RECEIPT, finishPurchase: async () => undefined };

export function createFakeStoreBilling({ state }: FakeContext): StoreBilling {
  return {
    getOffer: async () => ({ displayPrice: '£0.00 (test store)', period: 'year' }),
    async requestPurchase() {
      const { purchaseOutcome } = state.getState();
      if (purchaseOutcome === 'failed') throw new Error('simulated store error');
      if (purchaseOutcome !== 'purchased') return purchaseOutcome;
      state.setState({ ownsPremium: true });
      return PURCHASE;
    },
    listPurchases: async () => (state.getState().ownsPremium ? [PURCHASE] : []),
    subscribeToPurchases: (listener) =>
      state.subscribe(({ ownsPremium, purchaseOutcome }, previous) => {
        if (ownsPremium && !previous.ownsPremium && purchaseOutcome === 'pending') listener(PURCHASE);
      }),
  };
}

/** There is no consent form: showPrivacyOptions toggles the consent. */
export function createFakeAds({ host, state }: FakeContext): Ads {
  const getConsent = async (): Promise<AdConsent> => ({
    canRequestAds: state.getState().hasAdConsent,
    hasPrivacyOptions: true,
  });
  return {
    Banner: host.AdBanner,
    gatherConsent: getConsent,
    restoreConsent: getConsent,
    showPrivacyOptions() {
      state.setState(({ hasAdConsent }) => ({ hasAdConsent: !hasAdConsent }));
      return getConsent();
    },
  };
}
