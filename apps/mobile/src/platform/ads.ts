import type { ComponentType } from 'react';

export const AD_BANNER_HEIGHT_DP = 50;

export interface AdConsent {
  readonly canRequestAds: boolean;
  /** Whether the user's region requires a way to reopen the consent form. */
  readonly hasPrivacyOptions: boolean;
}

export interface Ads {
  /** Shows the consent form where the region requires one, and initializes the SDK once ads are allowed. */
  gatherConsent(): Promise<AdConsent>;
  /** As gatherConsent, but never shows a form. */
  restoreConsent(): Promise<AdConsent>;
  showPrivacyOptions(): Promise<AdConsent>;
  /** A 320 × AD_BANNER_HEIGHT_DP banner. Draws nothing when no ad loads. */
  readonly Banner: ComponentType;
}
