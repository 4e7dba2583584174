import type { Entitlement } from '@skipper/api';
import type { Clock } from '../../src/platform/clock';
import { createApiClient } from '../../src/platform/http/api-client';
import type { Fetch } from '../../src/platform/http/send-request';
import { createServerClients, type ServerClients } from '../../src/platform/http/server-clients';
import { hasServerErrorCode } from '../../src/platform/server-error';
import { createFakeSecretStore } from './fake-device';
import { createFakeStoreBilling } from './fake-store-billing';
import { createFakeWeatherSource } from './fake-weather-source';
import type { FakeContext } from './phone-host';

const LOCAL_ENTITLEMENT: Entitlement = { premium: true, expiresAt: null, source: 'development' };

function grantWithoutServer(error: unknown): Entitlement {
  if (hasServerErrorCode(error, 'offline')) return LOCAL_ENTITLEMENT;
  throw error;
}

/** The real HTTP clients behind the simulated airplane mode. The test store's purchase also works with no server. */
export function createFakeServerClients(context: FakeContext, clock: Clock): ServerClients {
  const { host, state } = context;
  const fetchWhenOnline: Fetch = (url, init) =>
    state.getState().isOnline && host.serverUrl
      ? host.fetch(url, init)
      : Promise.reject(new TypeError('Network request failed'));
  const apiClient = createApiClient(
    { serverUrl: host.serverUrl ?? '', fetch: fetchWhenOnline, clock },
    createFakeSecretStore(context),
  );
  const { purchaseProvider, weatherSource, ...clients } = createServerClients(
    apiClient,
    createFakeStoreBilling(context),
  );
  return {
    ...clients,
    weatherSource: createFakeWeatherSource(context, weatherSource),
    purchaseProvider: {
      ...purchaseProvider,
      purchasePremium: () => purchaseProvider.purchasePremium().catch(grantWithoutServer),
      restorePurchases: (options) => purchaseProvider.restorePurchases(options).catch(grantWithoutServer),
    },
  };
}
