import type { Unsubscribe } from './subscription';

export interface PremiumOffer {
  /** Formatted by the store in the buyer's currency. */
  readonly displayPrice: string;
  /** The subscription period, such as "year" or "3 months"; null when the store reports none. */
  readonly period: string | null;
}

/** A paid purchase of the Premium product. */
export interface StorePurchase {
  /** The Play purchase token or the App Store JWS. */
  readonly receipt: string;
  /** Tells the store that the server has accepted the receipt. Until then the store keeps reporting the purchase. */
  finishPurchase(): Promise<void>;
}

/** The App Store or Google Play, for the Premium product that the build names. Connects on first use. */
export interface StoreBilling {
  getOffer(): Promise<PremiumOffer>;
  /** Shows the payment sheet. An already owned product resolves with that purchase. Rejects on a store error. */
  requestPurchase(): Promise<StorePurchase | 'cancelled' | 'pending'>;
  /** shouldSynchronize asks the store to restore first, which can prompt for a password. */
  listPurchases(options: { readonly shouldSynchronize: boolean }): Promise<StorePurchase[]>;
  /** Purchases that complete outside requestPurchase: approved pending payments and renewals. */
  subscribeToPurchases(listener: (purchase: StorePurchase) => void): Unsubscribe;
}
