import { getPushTag, isAlertType } from '@skipper/api';
import { MINUTE_MS } from '@skipper/geo';
import * as v from 'valibot';
import { createGoogleApiClient, type GoogleApiOptions } from '../google-api';
import { PUSH_LIFETIME_SECONDS, type PushMessage, type PushProvider } from './push-sender';

const errorBodySchema = v.object({
  error: v.object({ details: v.array(v.object({ errorCode: v.optional(v.string()) })) }),
});

/** Reads a Retry-After header, which holds either seconds or an HTTP date. */
function parseRetryAfterMs(header: string | null): number | undefined {
  if (!header) return undefined;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return Number.isNaN(delayMs) ? undefined : Math.max(0, delayMs);
}

/**
 * Builds a data message with the keys that expo-notifications reads. It has no collapse_key, which FCM throttles,
 * and no notification object, which would bypass the app's background task.
 */
function buildFcmMessage({ deviceToken, title, body, data }: PushMessage): object {
  return {
    token: deviceToken,
    android: { priority: 'HIGH', ttl: `${PUSH_LIFETIME_SECONDS}s` },
    data: {
      title,
      message: body,
      channelId: isAlertType(data.type) ? 'alarm' : 'default',
      tag: getPushTag(data),
      body: JSON.stringify(data),
    },
  };
}

export function createFcmProvider(options: GoogleApiOptions): PushProvider {
  const sendRequest = createGoogleApiClient(options, 'firebase.messaging');
  const path = `/v1/projects/${options.serviceAccount.projectId}/messages:send`;
  return {
    async sendPush(message) {
      const { status, headers, body } = await sendRequest(path, { message: buildFcmMessage(message) });
      if (status < 300) return { outcome: 'sent' };
      const details = v.is(errorBodySchema, body) ? body.error.details : [];
      const errorCode = details.find((detail) => detail.errorCode)?.errorCode;
      if (errorCode === 'UNREGISTERED') return { outcome: 'unregistered' };
      const reason = `FCM status=${status}, errorCode=${errorCode}`;
      const retryAfterMs = parseRetryAfterMs(headers.get('retry-after'));
      if (status === 429) return { outcome: 'retry', reason, retryAfterMs: retryAfterMs ?? MINUTE_MS };
      if (status >= 500) return { outcome: 'retry', reason, retryAfterMs };
      const isConfigurationError = status === 401 || status === 403;
      return { outcome: 'rejected', reason: isConfigurationError ? `configuration error: ${reason}` : reason };
    },
  };
}
