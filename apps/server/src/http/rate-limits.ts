import { createHash } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@skipper/geo';
import ipaddr from 'ipaddr.js';
import type { ServerContext } from '../context';
import { queryRow } from '../database/query';
import { ApiError } from '../errors';

/**
 * Fixed windows. A limit per address is at least 20 times the matching limit per phone, and is counted after it,
 * so that one phone cannot exhaust the limit of a marina behind one address.
 */
const RATE_LIMITS = {
  accountsPerAddress: { maximumCount: 600, windowMs: HOUR_MS },
  failedJoinsPerPhone: { maximumCount: 10, windowMs: 15 * MINUTE_MS },
  failedJoinsPerAddress: { maximumCount: 200, windowMs: 15 * MINUTE_MS },
  mailsPerPhone: { maximumCount: 5, windowMs: HOUR_MS },
  mailsPerAddress: { maximumCount: 200, windowMs: HOUR_MS },
  mailsPerRecipient: { maximumCount: 15, windowMs: DAY_MS },
  sessionsPerPhone: { maximumCount: 60, windowMs: HOUR_MS },
  testAlertsPerPhone: { maximumCount: 20, windowMs: HOUR_MS },
  activationsPerPhone: { maximumCount: 60, windowMs: HOUR_MS },
};

type RateLimitName = keyof typeof RATE_LIMITS;
type Subject = { readonly phoneId: string } | { readonly ipAddress: string } | { readonly email: string };

/** An IPv6 host controls a whole /64, so that prefix is its identity. */
function getNetworkKey(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return 'invalid';
  return ipaddr.process(ipAddress).toByteArray().slice(0, 8).join('.');
}

function computeKeyHash(name: RateLimitName, subject: Subject): Buffer {
  const key = 'ipAddress' in subject ? getNetworkKey(subject.ipAddress) : Object.values(subject).join();
  return createHash('sha256').update(`${name}:${key}`).digest();
}

/** Counts one request, and throws rate_limited past the limit. The counters are shared by every server process. */
export async function consumeRateLimit(context: ServerContext, name: RateLimitName, subject: Subject): Promise<void> {
  const { maximumCount, windowMs } = RATE_LIMITS[name];
  const nowMs = context.clock.getTimeMs();
  const counter = await queryRow<{ request_count: number; expires_at: Date }>(
    context.database,
    `INSERT INTO rate_limits AS counter (key_hash, phone_id, request_count, expires_at)
     VALUES (:keyHash, :phoneId, 1, :expiresAt)
     ON CONFLICT (key_hash) DO UPDATE SET
       request_count = CASE WHEN counter.expires_at <= :now THEN 1 ELSE counter.request_count + 1 END,
       expires_at = CASE WHEN counter.expires_at <= :now THEN excluded.expires_at ELSE counter.expires_at END
     RETURNING request_count, expires_at`,
    {
      keyHash: computeKeyHash(name, subject),
      phoneId: 'phoneId' in subject ? subject.phoneId : null,
      now: new Date(nowMs),
      expiresAt: new Date(nowMs + windowMs),
    },
  );
  if (counter.request_count <= maximumCount) return;
  const retryAfterSeconds = Math.ceil((counter.expires_at.getTime() - nowMs) / 1000);
  throw new ApiError('rate_limited', `${name} is limited to ${maximumCount}`, { retryAfterSeconds });
}

/** Reverses one consumeRateLimit call. Counting first and decrementing after a success keeps parallel guesses within the limit. */
export async function decrementRateLimit(context: ServerContext, name: RateLimitName, subject: Subject): Promise<void> {
  await context.database('rate_limits').where('key_hash', computeKeyHash(name, subject)).decrement('request_count');
}

export async function deleteExpiredRateLimits({ database, clock }: ServerContext): Promise<void> {
  await database('rate_limits').where('expires_at', '<=', new Date(clock.getTimeMs())).delete();
}
