import type { Logger } from 'pino';
import { createSmtpMailSender, unavailableMailSender } from './auth/mail-sender';
import type { ServerConfig } from './config';
import type { ServerDependencies } from './context';
import { createAppStoreVerifier } from './premium/app-store';
import { createGooglePlayVerifier } from './premium/google-play';
import { combineStoreVerifiers } from './premium/purchase-verifier';
import { createApnsProvider } from './push/apns';
import { createFcmProvider } from './push/fcm';
import { combinePushProviders } from './push/push-sender';

const TIMEOUT_MS = 10_000;
const APNS_TIMEOUT_MS = 5000;
const APNS_URLS = { production: 'https://api.push.apple.com', sandbox: 'https://api.sandbox.push.apple.com' };

export function reportMissingProviders(serverConfig: ServerConfig, logger: Logger): void {
  const providers = [
    [serverConfig.fcm, 'FCM', 'Android push'],
    [serverConfig.apns, 'APNS', 'iOS push'],
    [serverConfig.smtp, 'SMTP', 'e-mail sign-in'],
    [serverConfig.appStore, 'APP_STORE', 'App Store verification'],
    [serverConfig.googlePlay, 'GOOGLE_PLAY', 'Google Play verification'],
    [serverConfig.forecast, 'FORECAST_SOURCE_URL', 'the forecast ingest'],
  ] as const;
  for (const [group, provider, feature] of providers) {
    if (!group) logger.warn({ provider }, `${provider} is not configured: ${feature} is unavailable`);
  }
}

/** Creates the production senders and verifiers. This is the only file that names a provider's host. */
export function createProviders(
  serverConfig: ServerConfig,
): Pick<ServerDependencies, 'pushSender' | 'mailSender' | 'purchaseVerifier'> {
  const { fcm, apns, smtp, smtpLogin, appStore, googlePlay } = serverConfig;
  const product = { id: serverConfig.PREMIUM_PRODUCT_ID, type: serverConfig.PREMIUM_PRODUCT_TYPE };
  return {
    pushSender: combinePushProviders({
      android:
        fcm &&
        createFcmProvider({
          baseUrl: 'https://fcm.googleapis.com',
          serviceAccount: fcm.FCM_SERVICE_ACCOUNT_FILE,
          fetchToken: fetch,
          timeoutMs: TIMEOUT_MS,
        }),
      ios:
        apns &&
        createApnsProvider({
          baseUrl: APNS_URLS[apns.APNS_ENVIRONMENT],
          token: { key: apns.APNS_KEY_FILE, keyId: apns.APNS_KEY_ID, teamId: apns.APNS_TEAM_ID },
          bundleId: apns.APNS_BUNDLE_ID,
          timeoutMs: APNS_TIMEOUT_MS,
        }),
    }),
    mailSender: smtp
      ? createSmtpMailSender({
          host: smtp.SMTP_HOST,
          port: smtp.SMTP_PORT,
          from: smtp.SMTP_FROM,
          auth: smtpLogin ? { user: smtpLogin.SMTP_USER, pass: smtpLogin.SMTP_PASSWORD } : undefined,
          timeoutMs: TIMEOUT_MS,
        })
      : unavailableMailSender,
    purchaseVerifier: combineStoreVerifiers({
      appStore:
        appStore &&
        createAppStoreVerifier({
          productionUrl: appStore.APP_STORE_ENVIRONMENT === 'production' ? 'https://api.storekit.apple.com' : null,
          sandboxUrl: 'https://api.storekit-sandbox.apple.com',
          signingKey: appStore.APP_STORE_KEY_FILE,
          keyId: appStore.APP_STORE_KEY_ID,
          issuerId: appStore.APP_STORE_ISSUER_ID,
          bundleId: appStore.APP_STORE_BUNDLE_ID,
          appAppleId: appStore.APP_STORE_APPLE_ID,
          rootCertificates: appStore.APP_STORE_ROOT_CERTIFICATE_FILES,
          enableOnlineChecks: true,
          product,
          timeoutMs: TIMEOUT_MS,
        }),
      googlePlay:
        googlePlay &&
        createGooglePlayVerifier({
          baseUrl: 'https://androidpublisher.googleapis.com',
          serviceAccount: googlePlay.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE,
          packageName: googlePlay.GOOGLE_PLAY_PACKAGE_NAME,
          fetchToken: fetch,
          product,
          timeoutMs: TIMEOUT_MS,
        }),
    }),
  };
}
