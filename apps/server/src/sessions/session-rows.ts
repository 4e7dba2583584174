import type { BoatAlarm, RemoteSession } from '@skipper/api';
import { computeDistanceM } from '@skipper/geo';
import type { Caller, ServerContext, TransactionContext } from '../context';
import { queryRows } from '../database/query';
import { ApiError } from '../errors';

type Reading = 'anchor' | 'radiusM' | 'batteryLevel' | 'isCharging' | 'depthM' | 'windSpeedKn';

/** The boat's latest readings. This is the only stored value that holds a position. */
export interface BoatReport extends Partial<Pick<RemoteSession, Reading>> {
  /** timestampMs is on the server's clock. */
  readonly fix?: { lat: number; lon: number; accuracyM: number; timestampMs: number };
}

export interface SessionRow {
  readonly id: string;
  readonly code: string;
  readonly owner_phone_id: string;
  readonly watch_id: string | null;
  readonly vessel_name: string | null;
  readonly remember_receivers: boolean;
  readonly state: RemoteSession['state'];
  readonly report: BoatReport;
  /** The alarms of the latest post. */
  readonly alarms: BoatAlarm[];
  readonly updated_at: Date;
  /** Set when the boat_silent alert is raised, and cleared by the next post. */
  readonly stale_at: Date | null;
  readonly end_reason: RemoteSession['endReason'];
}

/** A session with the caller's relations to it. A second phone on the owner's account can have both. */
export interface CallerSession extends SessionRow {
  readonly is_owner: boolean;
  readonly receiver_id: string | null;
}

const SELECT_SESSION_SQL = `
  SELECT id, code, owner_phone_id, watch_id, vessel_name, remember_receivers, state, report, alarms, updated_at,
    stale_at, end_reason,
    (SELECT uid = :uid FROM phones WHERE phones.id = owner_phone_id) AS is_owner,
    (SELECT id FROM receivers WHERE session_id = remote_sessions.id AND phone_id = :phoneId) AS receiver_id
  FROM remote_sessions WHERE code = :code`;

/** A caller with no access gets the same error as for an unknown code, so only joining can test a code. */
const createSessionNotFoundError = (): ApiError =>
  new ApiError('session_not_found', 'code names no session that the caller can access');

async function querySession(context: ServerContext, sql: string, caller: Caller, code: string): Promise<CallerSession> {
  const { uid, phoneId } = caller;
  const [session] = await queryRows<CallerSession>(context.database, sql, { uid, phoneId, code });
  if (!session) throw createSessionNotFoundError();
  // caller.uid is outdated when the phone signed in after this request was authenticated.
  return { ...session, is_owner: session.is_owner || session.owner_phone_id === phoneId };
}

/** Does not check access: follow it with assertMember or assertOwner. */
export function readSession(context: ServerContext, caller: Caller, code: string): Promise<CallerSession> {
  return querySession(context, SELECT_SESSION_SQL, caller, code);
}

/** As readSession, with the row lock that serializes changes to a session's receivers and alerts. */
export function lockSession(context: TransactionContext, caller: Caller, code: string): Promise<CallerSession> {
  return querySession(context, `${SELECT_SESSION_SQL} FOR NO KEY UPDATE`, caller, code);
}

export function assertMember(session: CallerSession): void {
  if (!session.is_owner && !session.receiver_id) throw createSessionNotFoundError();
}

export function assertOwner(session: CallerSession): void {
  assertMember(session);
  if (!session.is_owner) throw new ApiError('not_owner', "only the session's owner may make this request");
}

export function assertOpen(session: SessionRow): void {
  if (session.state === 'ended') throw new ApiError('session_ended', 'code names a session that has ended');
}

export function computeAnchorDistanceM({ anchor, fix }: BoatReport): number | null {
  return anchor && fix ? Math.round(computeDistanceM(anchor, fix) * 10) / 10 : null;
}

/** Returns the alarm that raised alert, while the boat still posts it. */
export function findAlarm(
  alarms: readonly BoatAlarm[],
  alert: { readonly type: string; readonly alarm_id: string | null },
): BoatAlarm | undefined {
  return alarms.find((alarm) => alarm.alarmId === alert.alarm_id && alarm.cause === alert.type);
}
