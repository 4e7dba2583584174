import { describe, expect, test, vi } from 'vitest';
import { createNativeAds } from '../../src/platform/native/ads';
import { createNativeStoreBilling } from '../../src/platform/native/store-billing';
import { createAsyncStubs, createListenerStub, createLoggerStub, flushPromises } from './library-stubs';

const PURCHASE = { productId: 'premium', purchaseState: 'purchased', purchaseToken: 'receipt' };
const YEARLY_PHASE = { billingPeriod: 'P1Y', formattedPrice: '€20' };
const PLAY_PRODUCT = {
  id: 'premium',
  type: 'subs',
  platform: 'android',
  displayPrice: 'Free',
  subscriptionOffers: [
    {
      offerTokenAndroid: 'trial',
      pricingPhasesAndroid: { pricingPhaseList: [{ billingPeriod: 'P1W' }, YEARLY_PHASE] },
    },
    { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [YEARLY_PHASE] } },
  ],
};
const APPLE_PRODUCT = {
  id: 'premium',
  type: 'subs',
  platform: 'ios',
  displayPrice: '£6',
  subscriptionPeriodNumberIOS: '3',
  subscriptionPeriodUnitIOS: 'month',
};

describe('billing', () => {
  function createFixture(product = PLAY_PRODUCT) {
    const library = {
      ...createAsyncStubs('requestPurchase', 'finishTransaction', 'restorePurchases'),
      ErrorCode: {
        UserCancelled: 'user-cancelled',
        DeferredPayment: 'deferred-payment',
        AlreadyOwned: 'already-owned',
      },
      initConnection: async () => true,
      fetchProducts: async () => [product],
      getAvailablePurchases: async () => [
        { ...PURCHASE, productId: 'other' },
        { ...PURCHASE, purchaseState: 'pending' },
        PURCHASE,
      ],
      purchaseUpdatedListener: createListenerStub(),
      purchaseErrorListener: createListenerStub(),
    };
    return { library, billing: createNativeStoreBilling(() => library, { id: 'premium', isSubscription: true }) };
  }

  test.each([
    { product: PLAY_PRODUCT, expected: { displayPrice: '€20', period: 'year' } },
    { product: APPLE_PRODUCT, expected: { displayPrice: '£6', period: '3 months' } },
  ])('getOffer returns $expected', async ({ product, expected }) => {
    expect(await createFixture(product).billing.getOffer()).toEqual(expected);
  });

  test.each([
    ['purchaseUpdatedListener', PURCHASE, 'receipt'],
    ['purchaseUpdatedListener', { ...PURCHASE, purchaseState: 'pending' }, 'pending'],
    ['purchaseErrorListener', { code: 'user-cancelled' }, 'cancelled'],
    ['purchaseErrorListener', { code: 'deferred-payment' }, 'pending'],
    ['purchaseErrorListener', { code: 'already-owned' }, 'receipt'],
  ])('requestPurchase converts %s(%j) to %s', async (listenerName, event, expected) => {
    const { billing, library } = createFixture();
    const pendingResult = billing.requestPurchase();
    await flushPromises();
    library[listenerName].mock.lastCall[0](event);
    const result = await pendingResult;
    expect(result.receipt ?? result).toBe(expected);
    expect(library.finishTransaction).not.toHaveBeenCalled();
    expect(library.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: {
        apple: { sku: 'premium' },
        google: { skus: ['premium'], subscriptionOffers: [{ sku: 'premium', offerToken: 'base' }] },
      },
    });
  });

  test('after a store error, a renewal reaches the subscriber', async () => {
    const { billing, library } = createFixture();
    const listener = vi.fn();
    billing.subscribeToPurchases(listener);
    library.requestPurchase.mockRejectedValue(Object.assign(new Error('offline'), { code: 'network-error' }));
    await expect(billing.requestPurchase()).rejects.toThrow('offline');
    library.purchaseUpdatedListener.mock.lastCall[0](PURCHASE);
    await listener.mock.lastCall[0].finishPurchase();
    expect(library.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
  });

  test.each([false, true])(
    'listPurchases returns paid Premium purchases for shouldSynchronize=%s',
    async (shouldSynchronize) => {
      const { billing, library } = createFixture();
      expect(await billing.listPurchases({ shouldSynchronize })).toMatchObject([{ receipt: 'receipt' }]);
      expect(library.restorePurchases).toHaveBeenCalledTimes(Number(shouldSynchronize));
    },
  );
});

describe('ads', () => {
  test.each([false, true])('offline, the SDK is initialized only with stored consent: %s', async (canRequestAds) => {
    const initialize = vi.fn();
    const library = {
      AdsConsent: {
        gatherConsent: () => Promise.reject(new Error('offline')),
        getConsentInfo: async () => ({ canRequestAds, privacyOptionsRequirementStatus: 'REQUIRED' }),
      },
      AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
      MobileAds: vi.fn(() => ({ initialize })),
    };
    const ads = createNativeAds(() => library, 'unit', createLoggerStub());
    expect(await ads.gatherConsent()).toEqual({ canRequestAds, hasPrivacyOptions: true });
    expect(initialize).toHaveBeenCalledTimes(Number(canRequestAds));
  });

  test('a build without an ad unit never loads the SDK', async () => {
    const loadAds = vi.fn();
    const ads = createNativeAds(loadAds, null, createLoggerStub());
    expect(await ads.gatherConsent()).toEqual({ canRequestAds: false, hasPrivacyOptions: false });
    expect(ads.Banner()).toBeNull();
    expect(loadAds).not.toHaveBeenCalled();
  });
});
