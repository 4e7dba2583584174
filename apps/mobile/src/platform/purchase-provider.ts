import type { Entitlement } from '@skipper/api';
import type { PremiumOffer } from './store-billing';
import type { Unsubscribe } from './subscription';

/** A rejection with ServerError means that the store took the payment and the activation failed. */
export interface PurchaseProvider {
  getOffer(): Promise<PremiumOffer>;
  purchasePremium(): Promise<Entitlement | 'cancelled' | 'pending'>;
  /** Activates what the store account owns; null when it owns nothing valid. shouldSynchronize can prompt. */
  restorePurchases(options: { readonly shouldSynchronize: boolean }): Promise<Entitlement | null>;
  /** Reports a purchase that completed by itself, which restorePurchases then activates. */
  subscribeToPurchases(listener: () => void): Unsubscribe;
}
