import { ApiError } from '../errors';

export interface Product {
  readonly id: string;
  readonly type: 'subscription' | 'one-time';
}

export interface PurchaseKey {
  /** Reported to the client as the entitlement's source. */
  readonly store: string;
  /** The App Store's originalTransactionId or Google Play's purchase token. */
  readonly storePurchaseId: string;
}

export interface PurchaseStatus {
  /** An active purchase entitles only until expiresAtMs. */
  readonly state: 'active' | 'pending' | 'inactive';
  readonly expiresAtMs: number | null;
  readonly needsAcknowledgement?: boolean;
  /** The storePurchaseId of the purchase that this one replaces. */
  readonly replacedPurchaseId?: string;
}

/** Each method throws receipt_rejected when the store denies the purchase, and a ProviderError when it cannot tell. */
export interface PurchaseVerifier {
  identifyPurchase(receipt: string): Promise<PurchaseKey>;
  getPurchaseStatus(key: PurchaseKey): Promise<PurchaseStatus>;
  /** Implemented by a store that reports needsAcknowledgement. */
  acknowledgePurchase?(key: PurchaseKey): Promise<void>;
}

export const GOOGLE_PLAY_STORE = 'google_play';

/** A JWS has three base64url parts, and its first part encodes a JSON object. */
const JWS_PATTERN = /^eyJ[\w-]*\.[\w-]+\.[\w-]*$/;

export function createReceiptRejectedError(reason: string): ApiError {
  return new ApiError('receipt_rejected', `receipt was rejected: ${reason}`, { field: 'receipt' });
}

/** Routes each call to its store's verifier. A store that is null answers unavailable. */
export function combineStoreVerifiers(
  verifiers: Record<'appStore' | 'googlePlay', PurchaseVerifier | null>,
): PurchaseVerifier {
  function getVerifier(isGooglePlay: boolean): PurchaseVerifier {
    const verifier = isGooglePlay ? verifiers.googlePlay : verifiers.appStore;
    if (verifier) return verifier;
    throw new ApiError('unavailable', `${isGooglePlay ? 'Google Play' : 'App Store'} verification is not configured`);
  }

  return {
    identifyPurchase: async (receipt) => getVerifier(!JWS_PATTERN.test(receipt)).identifyPurchase(receipt),
    getPurchaseStatus: async (key) => getVerifier(key.store === GOOGLE_PLAY_STORE).getPurchaseStatus(key),
    acknowledgePurchase: async (key) => getVerifier(key.store === GOOGLE_PLAY_STORE).acknowledgePurchase?.(key),
  };
}
