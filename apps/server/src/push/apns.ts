import apn from '@parse/node-apn';
import { getPushTag, isAlertType } from '@skipper/api';
import { PUSH_LIFETIME_SECONDS, type PushMessage, type PushProvider, type PushResult } from './push-sender';

interface ApnsOptions {
  readonly baseUrl: string;
  readonly token: apn.ProviderToken;
  readonly bundleId: string;
  readonly timeoutMs: number;
  /** Replaces the trusted root certificates. */
  readonly ca?: string;
}

const ALARM_SOUND = 'alarm.wav';

function getSoundSettings({ data, allowsCriticalAlerts }: PushMessage): object {
  if (!isAlertType(data.type)) return { sound: 'default', 'interruption-level': 'active' };
  return allowsCriticalAlerts
    ? { sound: { critical: 1, name: ALARM_SOUND, volume: 1 }, 'interruption-level': 'critical' }
    : { sound: ALARM_SOUND, 'interruption-level': 'time-sensitive' };
}

function classifyFailure({ status, response, error }: apn.ResponseFailure): PushResult {
  if (status === 410) return { outcome: 'unregistered' };
  // The library reports ExpiredProviderToken as an error, with no response.
  const isTokenExpired = (response?.reason ?? error?.message) === 'ExpiredProviderToken';
  const isTemporary = !status || status === 429 || status >= 500 || isTokenExpired;
  return { outcome: isTemporary ? 'retry' : 'rejected', reason: `APNs status=${status}, reason=${response?.reason}` };
}

export function createApnsProvider({ baseUrl, token, bundleId, timeoutMs, ca }: ApnsOptions): PushProvider {
  const { host, port } = new URL(baseUrl);
  // With an address the library ignores NODE_ENV. Its own retries are immediate, so they are left to the job queue.
  const createClient = (): apn.Provider =>
    new apn.Provider({
      token,
      address: host,
      port: Number(port || 443),
      connectionRetryLimit: 0,
      requestTimeout: timeoutMs,
      ...(ca && { ca: [ca] }),
    });
  let currentClient = createClient();
  return {
    async sendPush(message) {
      const { title, body, data, deviceToken } = message;
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        priority: 10,
        expiry: Math.floor(Date.now() / 1000) + PUSH_LIFETIME_SECONDS,
        collapseId: getPushTag(data),
        rawPayload: { aps: { alert: { title, body }, ...getSoundSettings(message) }, body: data },
      });
      const client = currentClient;
      const [failure] = (await client.send(notification, encodeURIComponent(deviceToken))).failed;
      // The library keeps a half-open connection after a timeout, so every retry on it would time out too.
      if (failure && !failure.status && client === currentClient) {
        currentClient = createClient();
        void client.shutdown();
      }
      return failure ? classifyFailure(failure) : { outcome: 'sent' };
    },
    close: () => currentClient.shutdown(),
  };
}
