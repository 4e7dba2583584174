import type { ProductOrSubscription, Purchase, SubscriptionOffer } from 'expo-iap';
import { createNanoEvents } from 'nanoevents';
import type { PremiumOffer, StoreBilling, StorePurchase } from '../store-billing';

type Purchases = typeof import('expo-iap');
type PurchaseResult = Awaited<ReturnType<StoreBilling['requestPurchase']>>;

interface PremiumProduct {
  readonly id: string;
  readonly isSubscription: boolean;
}

const PERIOD_UNITS = ['day', 'week', 'month', 'year'];

/** unitText is a word of PERIOD_UNITS or its initial. */
function formatPeriod(countText: string | null | undefined, unitText: string | null | undefined): string | null {
  const unit = unitText && PERIOD_UNITS.find((periodUnit) => periodUnit.startsWith(unitText.toLowerCase()));
  if (!unit || !countText) return null;
  return countText === '1' ? unit : `${countText} ${unit}s`;
}

/** The base plan is the Play offer with a single pricing phase; the others begin with a trial or a discount. */
function findBasePlan(product: ProductOrSubscription): SubscriptionOffer | undefined {
  if (product.type !== 'subs' || product.platform !== 'android') return undefined;
  return product.subscriptionOffers.find((offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1);
}

function convertToOffer(product: ProductOrSubscription): PremiumOffer {
  const pricingPhase = findBasePlan(product)?.pricingPhasesAndroid?.pricingPhaseList[0];
  if (pricingPhase) {
    const periodMatch = /^P(\d+)([DWMY])$/.exec(pricingPhase.billingPeriod);
    return { displayPrice: pricingPhase.formattedPrice, period: formatPeriod(periodMatch?.[1], periodMatch?.[2]) };
  }
  const isAppleSubscription = product.type === 'subs' && product.platform === 'ios';
  return {
    displayPrice: product.displayPrice,
    period: isAppleSubscription
      ? formatPeriod(product.subscriptionPeriodNumberIOS, product.subscriptionPeriodUnitIOS)
      : null,
  };
}

export function createNativeStoreBilling(loadPurchases: () => Purchases, premiumProduct: PremiumProduct): StoreBilling {
  const sku = premiumProduct.id;
  const emitter = createNanoEvents<{ purchase(purchase: StorePurchase): void }>();
  let hasListeners = false;
  let activeRequest: { resolve(result: PurchaseResult): void; reject(error: unknown): void } | null = null;

  function convertPurchase(purchase: Purchase): StorePurchase | null {
    if (purchase.productId !== sku || purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return null;
    return {
      receipt: purchase.purchaseToken,
      finishPurchase: async () => void (await loadPurchases().finishTransaction({ purchase, isConsumable: false })),
    };
  }

  function handlePurchase(purchase: Purchase): void {
    if (purchase.productId !== sku) return;
    const paidPurchase = convertPurchase(purchase);
    if (activeRequest) activeRequest.resolve(paidPurchase ?? 'pending');
    else if (paidPurchase) emitter.emit('purchase', paidPurchase);
    activeRequest = null;
  }

  /** initConnection returns at once while connected, and reconnects after the store's service has restarted. */
  async function connectStore(): Promise<Purchases> {
    const purchases = loadPurchases();
    if (!hasListeners) {
      purchases.purchaseUpdatedListener(handlePurchase);
      purchases.purchaseErrorListener((error) => activeRequest?.reject(error));
      hasListeners = true;
    }
    if (!(await purchases.initConnection())) throw new Error('initConnection returned false');
    return purchases;
  }

  async function fetchProduct(): Promise<ProductOrSubscription> {
    const { fetchProducts } = await connectStore();
    const products = await fetchProducts({ skus: [sku], type: premiumProduct.isSubscription ? 'subs' : 'in-app' });
    // Google Play returns an unavailable product with an empty price.
    const product = products?.find(({ id, displayPrice }) => id === sku && displayPrice);
    if (!product) throw new Error(`The store has no product with id=${sku}`);
    return product;
  }

  function showPaymentSheet(product: ProductOrSubscription): ReturnType<Purchases['requestPurchase']> {
    const { requestPurchase } = loadPurchases();
    const request = { apple: { sku }, google: { skus: [sku] } };
    if (!premiumProduct.isSubscription) return requestPurchase({ type: 'in-app', request });
    const offerToken = findBasePlan(product)?.offerTokenAndroid;
    const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
    return requestPurchase({
      type: 'subs',
      request: { ...request, google: { ...request.google, subscriptionOffers } },
    });
  }

  const listPurchases: StoreBilling['listPurchases'] = async ({ shouldSynchronize }) => {
    const { getAvailablePurchases, restorePurchases } = await connectStore();
    if (shouldSynchronize) await restorePurchases();
    return (await getAvailablePurchases()).flatMap((purchase) => convertPurchase(purchase) ?? []);
  };

  async function convertPurchaseError(error: unknown): Promise<PurchaseResult> {
    const { ErrorCode } = loadPurchases();
    const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
    if (code === ErrorCode.UserCancelled) return 'cancelled';
    if (code === ErrorCode.Pending || code === ErrorCode.DeferredPayment) return 'pending';
    const [ownedPurchase] = code === ErrorCode.AlreadyOwned ? await listPurchases({ shouldSynchronize: false }) : [];
    if (!ownedPurchase) throw error;
    return ownedPurchase;
  }

  return {
    getOffer: async () => convertToOffer(await fetchProduct()),
    async requestPurchase() {
      const product = await fetchProduct();
      return new Promise<PurchaseResult>((resolve, reject) => {
        activeRequest = { resolve, reject };
        // On iOS the listener drops a transaction that it has reported before, which is then only returned.
        showPaymentSheet(product).then((result) => {
          const [paidPurchase] = [result ?? []].flat().flatMap((purchase) => convertPurchase(purchase) ?? []);
          if (paidPurchase) resolve(paidPurchase);
        }, reject);
      })
        .finally(() => (activeRequest = null))
        .catch(convertPurchaseError);
    },
    listPurchases,
    subscribeToPurchases: (listener) => emitter.on('purchase', listener),
  };
}
