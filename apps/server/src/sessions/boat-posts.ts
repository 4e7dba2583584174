import { randomUUID } from 'node:crypto';
import type { BoatAlarm, EndpointRequest } from '@skipper/api';
import { runTransaction, type Caller, type ServerContext } from '../context';
import { queryRows } from '../database/query';
import { raiseBoatAlerts } from './alerts';
import { endSession } from './lifecycle';
import {
  assertOpen,
  assertOwner,
  computeAnchorDistanceM,
  lockSession,
  readSession,
  type BoatReport,
  type SessionRow,
} from './session-rows';

type BoatPost = EndpointRequest<'postFix'>['body'] | EndpointRequest<'postStatus'>['body'];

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

async function savePost(
  context: ServerContext,
  caller: Caller,
  code: string,
  post: BoatPost,
): Promise<Pick<SessionRow, 'id' | 'report'>> {
  const nowMs = context.clock.getTimeMs();
  const [session] = await queryRows<Pick<SessionRow, 'id' | 'report'>>(
    context.database,
    `UPDATE remote_sessions
     SET state = :state, report = report || :report, alarms = :alarms, updated_at = :now, stale_at = NULL
     WHERE code = :code AND state <> 'ended'
       AND (owner_phone_id = :phoneId OR (SELECT uid FROM phones WHERE phones.id = owner_phone_id) = :uid)
     RETURNING id, report`,
    {
      code,
      uid: caller.uid,
      phoneId: caller.phoneId,
      state: post.state,
      report: JSON.stringify(buildReport(post, nowMs)),
      alarms: JSON.stringify(post.alarms ?? []),
      now: new Date(nowMs),
    },
  );
  if (session) return session;
  const refusedSession = await readSession(context, caller, code);
  assertOwner(refusedSession);
  assertOpen(refusedSession);
  // The caller became an owner between the two statements.
  return savePost(context, caller, code, post);
}

export async function recordPost(
  serverContext: ServerContext,
  caller: Caller,
  code: string,
  post: BoatPost,
): Promise<void> {
  if (post.state === 'ended') return endSession(serverContext, caller, code);
  if (post.state !== 'alarming' && !post.alarms?.length && !post.alarmId && !post.alarmCause) {
    // A post with no alarm, by far the most frequent request, is one statement.
    await savePost(serverContext, caller, code, post);
    return;
  }
  await runTransaction(serverContext, async (context) => {
    const alarms = post.alarms?.length
      ? post.alarms
      : [convertShortFormAlarm(post, await lockSession(context, caller, code))];
    const { id, report } = await savePost(context, caller, code, { ...post, alarms });
    await raiseBoatAlerts(context, id, alarms, computeAnchorDistanceM(report));
  });
}
