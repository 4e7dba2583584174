import type { Entitlement } from '@skipper/api';
import type { Platform } from '../platform';
import type { PurchaseProvider } from '../purchase-provider';
import { hasServerErrorCode } from '../server-error';
import type { StoreBilling, StorePurchase } from '../store-billing';
import type { ApiClient } from './api-client';

/** About 1 km: finer than the forecast grid, and too coarse to give away a berth. */
const FORECAST_POSITION_DIGITS = 2;

export type ServerClients = Pick<Platform, 'authClient' | 'purchaseProvider' | 'remoteSessionClient' | 'weatherSource'>;

function createPurchaseProvider({ callEndpoint }: ApiClient, storeBilling: StoreBilling): PurchaseProvider {
  async function activatePurchase({ receipt, finishPurchase }: StorePurchase): Promise<Entitlement> {
    const entitlement = await callEndpoint('activatePremium', { body: { receipt } });
    // A purchase that could not be finished is listed again, and finished, at the next launch.
    await Promise.allSettled([finishPurchase()]);
    return entitlement;
  }

  return {
    getOffer: storeBilling.getOffer,
    subscribeToPurchases: storeBilling.subscribeToPurchases,
    async purchasePremium() {
      const purchase = await storeBilling.requestPurchase();
      return typeof purchase === 'string' ? purchase : activatePurchase(purchase);
    },
    async restorePurchases(options) {
      let entitlement: Entitlement | null = null;
      for (const purchase of await storeBilling.listPurchases(options)) {
        try {
          entitlement = await activatePurchase(purchase);
        } catch (error) {
          if (!hasServerErrorCode(error, 'receipt_rejected')) throw error;
        }
      }
      return entitlement;
    },
  };
}

export function createServerClients(apiClient: ApiClient, storeBilling: StoreBilling): ServerClients {
  const { callEndpoint, ...accountMethods } = apiClient;
  return {
    authClient: {
      ...accountMethods,
      getAccount: () => callEndpoint('getAccount', {}),
      requestSignInCode: (email) => callEndpoint('requestSignInCode', { body: { email } }),
      verifySignInCode: (email, code) => callEndpoint('verifySignInCode', { body: { email, code } }),
      registerDevice: (body) => callEndpoint('registerDevice', { body }),
    },
    purchaseProvider: createPurchaseProvider(apiClient, storeBilling),
    remoteSessionClient: { callEndpoint },
    weatherSource: {
      fetchForecast: ({ lat, lon }, dayCount) =>
        callEndpoint('getWeather', {
          query: {
            lat: lat.toFixed(FORECAST_POSITION_DIGITS),
            lon: lon.toFixed(FORECAST_POSITION_DIGITS),
            days: String(dayCount),
          },
        }),
    },
  };
}
