import { createStore } from 'zustand/vanilla';
import type { AdConsent, Ads } from '../../platform/ads';
import type { ReadonlyStore } from '../runtime/store';

export interface AdConsentService {
  /** null until loadConsent has resolved. */
  readonly store: ReadonlyStore<AdConsent | null>;
  /** Shows nothing. */
  loadConsent(): Promise<void>;
  /** Shows the consent form. Only the user's tap calls it, so the form never covers MOB or an alarm by surprise. */
  editConsent(): Promise<void>;
}

export function createAdConsentService(ads: Ads): AdConsentService {
  const store = createStore<AdConsent | null>(() => null);
  return {
    store,
    loadConsent: async () => store.setState(store.getState() ?? (await ads.restoreConsent())),
    editConsent: async () =>
      store.setState(await (store.getState()?.hasPrivacyOptions ? ads.showPrivacyOptions() : ads.gatherConsent())),
  };
}
