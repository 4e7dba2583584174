import { PUSH_TITLES, STALE_AFTER_MS, type RemoteSession } from '@skipper/api';
import { SECOND_MS } from '@skipper/geo';
import { computeAgeMs, type Instant } from '../runtime/time';
import type { ReceiverState } from './remote-receiver';

/** One posting interval and one polling interval, with a margin. */
const MAXIMUM_LIVE_FIX_AGE_MS = 105 * SECOND_MS;

export interface RemoteStatus {
  readonly text: string;
  /** `ok` only when the boat is known to be holding now. */
  readonly tone: 'ok' | 'warning' | 'alarm';
  readonly isStale: boolean;
  /** Whether the position is the boat's present one. */
  readonly isLive: boolean;
  readonly updateAgeMs: number | null;
  readonly fixAgeMs: number | null;
}

function describeSession(session: RemoteSession, isLive: boolean): Pick<RemoteStatus, 'text' | 'tone'> {
  const cause = session.activeCauses.find((other) => other === 'anchor_drag') ?? session.activeCauses[0];
  if (cause) return { text: PUSH_TITLES[cause], tone: cause === 'anchor_drag' ? 'alarm' : 'warning' };
  if (!isLive) return { text: 'No recent fix', tone: 'warning' };
  if (session.state === 'alarming') return { text: 'Ringing aboard', tone: 'warning' };
  const isOutside = (session.distanceM ?? 0) > (session.radiusM ?? Infinity);
  return isOutside ? { text: 'Outside', tone: 'warning' } : { text: 'Holding', tone: 'ok' };
}

/** Ages are the server's plus the time since its answer, so neither phone's clock has to be right. */
export function computeRemoteStatus({ session, receivedAt, isOffline }: ReceiverState, now: Instant): RemoteStatus {
  const elapsedMs = computeAgeMs(receivedAt, now);
  const updateAgeMs = session && session.updateAgeMs + elapsedMs;
  const fixAgeMs = session?.lastFix ? session.lastFix.ageMs + elapsedMs : null;
  const isStale = session?.isStale === true || (!isOffline && (updateAgeMs ?? 0) >= STALE_AFTER_MS);
  const isLive = !isOffline && !isStale && (fixAgeMs ?? Infinity) <= MAXIMUM_LIVE_FIX_AGE_MS;
  const status = { isStale, isLive, updateAgeMs, fixAgeMs, tone: 'warning' } as const;
  if (isOffline) return { ...status, text: 'This phone is offline' };
  if (isStale) return { ...status, text: PUSH_TITLES.boat_silent };
  return { ...status, text: 'Connecting', ...(session && describeSession(session, isLive)) };
}
