import type { ReactElement } from 'react';
import type { AdsConsentInfo, AdsConsentInterface } from 'react-native-google-mobile-ads';
import type { AdConsent, Ads } from '../ads';
import type { Logger } from '../logger';

/** With a null adUnitId, the SDK is never loaded. */
export function createNativeAds(
  loadAds: () => typeof import('react-native-google-mobile-ads'),
  adUnitId: string | null,
  logger: Logger,
): Ads {
  async function applyConsent(
    updateConsent: (consent: AdsConsentInterface) => Promise<AdsConsentInfo>,
  ): Promise<AdConsent> {
    if (adUnitId === null) return { canRequestAds: false, hasPrivacyOptions: false };
    const { AdsConsent, AdsConsentPrivacyOptionsRequirementStatus, MobileAds } = loadAds();
    const consentInfo = await updateConsent(AdsConsent).catch((error: unknown) => {
      // Offline, the consent from an earlier launch still applies.
      logger.logError('Updating the ad consent failed', error);
      return AdsConsent.getConsentInfo();
    });
    if (consentInfo.canRequestAds) await MobileAds().initialize();
    return {
      canRequestAds: consentInfo.canRequestAds,
      hasPrivacyOptions:
        consentInfo.privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED,
    };
  }

  function Banner(): ReactElement | null {
    if (adUnitId === null) return null;
    const { BannerAd, BannerAdSize } = loadAds();
    return <BannerAd unitId={adUnitId} size={BannerAdSize.BANNER} />;
  }

  return {
    gatherConsent: () => applyConsent((consent) => consent.gatherConsent()),
    restoreConsent: () => applyConsent((consent) => consent.requestInfoUpdate()),
    showPrivacyOptions: () => applyConsent((consent) => consent.showPrivacyOptionsForm()),
    Banner,
  };
}
