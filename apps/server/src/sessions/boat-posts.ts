import { randomUUID } from 'node:crypto';
import type { BoatAlarm, EndpointRequest } from '@skipper/api';
import { runTransaction, type Caller, type ServerContext, type TransactionContext } from '../context';
import { createBatchedFunction } from '../database/batch';
import { queryRows } from '../database/query';
import { ApiError } from '../errors';
import { raiseBoatAlerts } from './alerts';
import { endSession } from './lifecycle';
import {
  assertOpen,
  assertOwner,
  computeAnchorDistanceM,
  lockSession,
  type BoatReport,
  type SessionRow,
} from './session-rows';

const BATCH_WINDOW_MS = 10;

type SavedSession = Pick<SessionRow, 'id' | 'report'>;
type BoatPost = EndpointRequest<'postFix'>['body'] | EndpointRequest<'postStatus'>['body'];

interface PostRequest {
  readonly caller: Caller;
  readonly code: string;
  readonly post: BoatPost;
}

/** An undefined value is absent from the JSON, so the stored value is kept; null replaces it. */
function buildReport(post: BoatPost, nowMs: number): BoatReport {
  return {
    fix:
      'lat' in post
        ? { lat: post.lat, lon: post.lon, accuracyM: post.accuracyM, timestampMs: nowMs - post.fixAgeMs }
        : undefined,
    anchor: post.anchor ?? undefined,
    radiusM: post.radiusM ?? undefined,
    batteryLevel: post.batteryLevel ?? null,
    isCharging: post.isCharging ?? null,
    depthM: post.depthM ?? null,
    windSpeedKn: post.windSpeedKn ?? null,
  };
}

/**
 * Converts a post that has no alarms list. Without alarmId, an alarm continues while the state stays alarming
 * with the same cause. A cause in any other state is an alarm that was acknowledged and has not cleared.
 */
function convertShortFormAlarm(post: BoatPost, session: SessionRow): BoatAlarm {
  const isAlarming = post.state === 'alarming';
  const cause =
    post.alarmCause ?? session.alarms.find((alarm) => alarm.alarmId === post.alarmId)?.cause ?? 'anchor_drag';
  const continuedAlarm = session.alarms.find((alarm) => alarm.cause === cause && !(isAlarming && alarm.isAcknowledged));
  return {
    alarmId: post.alarmId ?? continuedAlarm?.alarmId ?? randomUUID(),
    cause,
    isActive: isAlarming || Boolean(post.alarmCause),
    isAcknowledged: !isAlarming,
    ageMs: 0,
  };
}

/**
 * Saves posts with one statement, and returns the session of each. An item is undefined when the post was not saved:
 * the caller owns no open session with its code, another transaction has locked the session, or an earlier item has
 * the same code. The statement never waits for a lock, so one boat cannot delay the others.
 */
async function savePosts(
  { database, clock }: ServerContext,
  requests: readonly PostRequest[],
): Promise<(SavedSession | undefined)[]> {
  const nowMs = clock.getTimeMs();
  const rows = requests
    .map(({ caller, code, post }, index) => ({
      index,
      code,
      uid: caller.uid,
      phone_id: caller.phoneId,
      state: post.state,
      report: buildReport(post, nowMs),
      alarms: post.alarms ?? [],
    }))
    .filter(({ code, index }) => requests.findIndex((request) => request.code === code) === index);
  // The ANY condition is redundant, but makes the planner use the primary key instead of a sequential scan.
  const sessions = await queryRows<SavedSession & { index: number }>(
    database,
    `WITH post AS (
       SELECT input.*, owned.id FROM jsonb_to_recordset(:rows)
         AS input (index integer, code text, uid uuid, phone_id uuid, state text, report jsonb, alarms jsonb),
       LATERAL (
         SELECT id FROM remote_sessions WHERE code = input.code AND state <> 'ended'
           AND (owner_phone_id = input.phone_id OR (SELECT uid FROM phones WHERE id = owner_phone_id) = input.uid)
         FOR NO KEY UPDATE SKIP LOCKED) AS owned
     )
     UPDATE remote_sessions AS session
     SET state = post.state, report = session.report || post.report, alarms = post.alarms, updated_at = :now, stale_at = NULL
     FROM post WHERE session.id = post.id AND session.id = ANY(ARRAY(SELECT id FROM post))
     RETURNING post.index, session.id, session.report`,
    { rows: JSON.stringify(rows), now: new Date(nowMs) },
  );
  const sessionByIndex = new Map(sessions.map((session) => [session.index, session]));
  return requests.map((_, index) => sessionByIndex.get(index));
}

async function savePostsAndRaiseAlerts(
  context: TransactionContext,
  requests: readonly PostRequest[],
): Promise<(SavedSession | undefined)[]> {
  const sessions = await savePosts(context, requests);
  const alarms = requests.flatMap(({ post }, index) => {
    const session = sessions[index];
    if (!session || !post.alarms) return [];
    const distanceM = computeAnchorDistanceM(session.report);
    return post.alarms.map((alarm) => ({ ...alarm, sessionId: session.id, distanceM: alarm.distanceM ?? distanceM }));
  });
  await raiseBoatAlerts(context, alarms);
  return sessions;
}

const scheduleBatch = (dispatchBatch: () => void): void => void setTimeout(dispatchBatch, BATCH_WINDOW_MS);
const saveRoutinePost = createBatchedFunction(savePosts, scheduleBatch);
const saveAlarmPost = createBatchedFunction(
  (serverContext, requests: readonly PostRequest[]) =>
    runTransaction(serverContext, (context) => savePostsAndRaiseAlerts(context, requests)).catch((err: unknown) => {
      // The cause can be one boat's, so each post is then tried alone.
      serverContext.logger.warn({ err }, 'batch of alarm posts failed');
      return requests.map(() => undefined);
    }),
  scheduleBatch,
);

export async function recordPost(
  serverContext: ServerContext,
  caller: Caller,
  code: string,
  post: BoatPost,
): Promise<void> {
  if (post.state === 'ended') return endSession(serverContext, caller, code);
  const hasAlarmList = Boolean(post.alarms?.length);
  const hasShortFormAlarm = !hasAlarmList && (post.state === 'alarming' || Boolean(post.alarmId ?? post.alarmCause));
  const saveInBatch = hasAlarmList ? saveAlarmPost : saveRoutinePost;
  if (!hasShortFormAlarm && (await saveInBatch(serverContext, { caller, code, post }))) return;

  await runTransaction(serverContext, async (context) => {
    const session = await lockSession(context, caller, code);
    assertOwner(session);
    assertOpen(session);
    const alarms = hasShortFormAlarm ? [convertShortFormAlarm(post, session)] : post.alarms;
    const [savedSession] = await savePostsAndRaiseAlerts(context, [{ caller, code, post: { ...post, alarms } }]);
    if (!savedSession) throw new ApiError('not_owner', "the session's owner changed during the request");
  });
}
