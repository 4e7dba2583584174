import type { DevicePlatform, PushData } from '@skipper/api';

/** How long a provider keeps a push for a phone that is offline. A later alert reaches the phone by polling. */
export const PUSH_LIFETIME_SECONDS = 300;

export interface PushMessage {
  readonly platform: DevicePlatform;
  readonly deviceToken: string;
  readonly allowsCriticalAlerts: boolean;
  readonly title: string;
  readonly body: string;
  readonly data: PushData;
}

/** reason is logged, so it must contain no device token. */
export type PushResult =
  | { readonly outcome: 'sent' | 'unregistered' }
  | { readonly outcome: 'rejected'; readonly reason: string }
  | { readonly outcome: 'retry'; readonly reason: string; readonly retryAfterMs?: number };

export interface PushProvider {
  /** A rejected promise is equivalent to the retry outcome. */
  sendPush(message: PushMessage): Promise<PushResult>;
  close?(): Promise<void>;
}

export interface PushSender extends Required<PushProvider> {
  supportsPlatform(platform: DevicePlatform): boolean;
}

/** Routes each push to its platform's provider. A provider that is null is not configured. */
export function combinePushProviders(providers: Record<DevicePlatform, PushProvider | null>): PushSender {
  return {
    supportsPlatform: (platform) => providers[platform] !== null,
    sendPush: async (message) =>
      providers[message.platform]?.sendPush(message) ?? { outcome: 'rejected', reason: 'provider is not configured' },
    async close() {
      for (const provider of Object.values(providers)) await provider?.close?.();
    },
  };
}
