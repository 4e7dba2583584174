import * as v from 'valibot';
import { ProviderError } from '../errors';
import { createGoogleApiClient, type GoogleApiOptions } from '../google-api';
import {
  createReceiptRejectedError,
  GOOGLE_PLAY_STORE,
  type Product,
  type PurchaseStatus,
  type PurchaseVerifier,
} from './purchase-verifier';

interface GooglePlayOptions extends GoogleApiOptions {
  readonly packageName: string;
  readonly product: Product;
}

/** The token becomes a URL path segment, so it must not be a dot segment or contain a delimiter. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,2000}$/;
const REJECTION_STATUSES = [400, 404, 410];

/** A canceled subscription does not renew, and stays entitled until its expiryTime. */
const STATE_BY_SUBSCRIPTION_STATE: Record<string, PurchaseStatus['state']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_PENDING: 'pending',
};
const STATE_BY_PURCHASE_STATE: Record<number, PurchaseStatus['state']> = { 0: 'active', 2: 'pending' };

const subscriptionSchema = v.object({
  subscriptionState: v.string(),
  acknowledgementState: v.optional(v.string()),
  linkedPurchaseToken: v.optional(v.string()),
  lineItems: v.array(
    v.object({
      productId: v.string(),
      expiryTime: v.optional(v.pipe(v.string(), v.transform(Date.parse), v.number())),
    }),
  ),
});
const oneTimePurchaseSchema = v.object({ purchaseState: v.number(), acknowledgementState: v.optional(v.number(), 0) });

export function createGooglePlayVerifier(options: GooglePlayOptions): PurchaseVerifier {
  const { packageName, product } = options;
  const isSubscription = product.type === 'subscription';
  const sendGoogleRequest = createGoogleApiClient(options, 'androidpublisher');

  async function sendRequest<Output>(
    path: string,
    responseSchema: v.GenericSchema<unknown, Output>,
    requestBody?: object,
  ): Promise<Output> {
    const fullPath = `/androidpublisher/v3/applications/${packageName}/purchases/${path}`;
    const { status, body } = await sendGoogleRequest(fullPath, requestBody);
    if (REJECTION_STATUSES.includes(status)) throw createReceiptRejectedError(`Google Play answered ${status}`);
    if (status === 401 || status === 403) throw new ProviderError(`Google Play configuration error: status=${status}`);
    const result = v.safeParse(responseSchema, body);
    if (status >= 300 || !result.success) throw new ProviderError(`Google Play request failed: status=${status}`);
    return result.output;
  }

  async function getSubscriptionStatus(token: string): Promise<PurchaseStatus> {
    const subscription = await sendRequest(`subscriptionsv2/tokens/${token}`, subscriptionSchema);
    const lineItem = subscription.lineItems.find((item) => item.productId === product.id);
    if (!lineItem) throw createReceiptRejectedError(`productId is not ${product.id}`);
    return {
      state: STATE_BY_SUBSCRIPTION_STATE[subscription.subscriptionState] ?? 'inactive',
      // null would mean "never expires"; a subscription with no expiryTime has not started.
      expiresAtMs: lineItem.expiryTime ?? 0,
      needsAcknowledgement: subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
      replacedPurchaseId: subscription.linkedPurchaseToken,
    };
  }

  async function getOneTimeStatus(token: string): Promise<PurchaseStatus> {
    const purchase = await sendRequest(`products/${product.id}/tokens/${token}`, oneTimePurchaseSchema);
    return {
      state: STATE_BY_PURCHASE_STATE[purchase.purchaseState] ?? 'inactive',
      expiresAtMs: null,
      needsAcknowledgement: purchase.acknowledgementState === 0,
    };
  }

  return {
    async identifyPurchase(receipt) {
      if (!PURCHASE_TOKEN_PATTERN.test(receipt)) throw createReceiptRejectedError('it is not a purchase token');
      return { store: GOOGLE_PLAY_STORE, storePurchaseId: receipt };
    },
    getPurchaseStatus: ({ storePurchaseId }) =>
      isSubscription ? getSubscriptionStatus(storePurchaseId) : getOneTimeStatus(storePurchaseId),
    async acknowledgePurchase({ storePurchaseId }) {
      const collection = isSubscription ? 'subscriptions' : 'products';
      await sendRequest(`${collection}/${product.id}/tokens/${storePurchaseId}:acknowledge`, v.unknown(), {});
    },
  };
}
