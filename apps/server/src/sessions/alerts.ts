import type { BoatAlarm, DevicePlatform, EndpointResponse } from '@skipper/api';
import { runTransaction, type Caller, type ServerContext, type TransactionContext } from '../context';
import { queryRows } from '../database/query';
import { consumeRateLimit } from '../http/rate-limits';
import { enqueuePushJobs } from '../push/push-jobs';
import { assertMember, assertOpen, lockSession, readSession } from './session-rows';

const MAX_IOS_REPEAT_COUNT = 10;
/** Shorter than the 30 s between posts, and long enough that a retried post causes no repeat. */
const MIN_REPEAT_INTERVAL_MS = 20_000;

interface DeliveryRow {
  readonly sessionId: string;
  readonly alertId: string;
  readonly phoneId: string;
  readonly platform: DevicePlatform | null;
}

/**
 * Delivers each alert to the receivers that have not had it, and repeats it to iPhones, which sound once per push.
 * onlyReceiverId restricts the receivers. Returns the number of pushes enqueued.
 */
async function deliverAlerts(
  context: TransactionContext,
  alertIds: string[],
  onlyReceiverId: string | null = null,
): Promise<number> {
  if (alertIds.length === 0) return 0;
  const nowMs = context.clock.getTimeMs();
  const deliveries = await queryRows<DeliveryRow>(
    context.database,
    `WITH candidate AS MATERIALIZED (
       SELECT session_id, alerts.id AS alert_id, receivers.id AS receiver_id, phone_id, platform
       FROM alerts JOIN receivers USING (session_id) LEFT JOIN devices USING (phone_id)
       WHERE alerts.id = ANY(:alertIds) AND receivers.id = coalesce(:onlyReceiverId, receivers.id)
     ), due AS (
       INSERT INTO alert_deliveries AS delivery (alert_id, receiver_id, enqueued_at)
       SELECT alert_id, receiver_id, :now FROM candidate
       ON CONFLICT (alert_id, receiver_id) DO UPDATE
       SET repeat_count = delivery.repeat_count + 1, enqueued_at = excluded.enqueued_at
       WHERE NOT delivery.is_acknowledged
         AND delivery.repeat_count < ${MAX_IOS_REPEAT_COUNT}
         AND delivery.enqueued_at <= :repeatCutoff
         AND delivery.receiver_id IN (SELECT receiver_id FROM candidate WHERE platform = 'ios')
       RETURNING alert_id, receiver_id
     )
     SELECT session_id AS "sessionId", alert_id AS "alertId", phone_id AS "phoneId", platform
     FROM due JOIN candidate USING (alert_id, receiver_id)`,
    { alertIds, onlyReceiverId, now: new Date(nowMs), repeatCutoff: new Date(nowMs - MIN_REPEAT_INTERVAL_MS) },
  );
  const jobs = deliveries.map(({ platform, ...data }) => ({ platform, data }));
  await enqueuePushJobs(context, jobs);
  return jobs.filter((job) => job.platform).length;
}

/** Raises one alert that the server originates in each session. The caller holds the sessions' row locks. */
export async function raiseServerAlerts(
  context: TransactionContext,
  type: 'boat_silent' | 'test' | 'watch_started',
  sessionIds: string[],
  onlyReceiverId?: string | null,
): Promise<{ alertIds: string[]; pushCount: number }> {
  const alerts = await queryRows<{ id: string }>(
    context.database,
    `INSERT INTO alerts (session_id, type, raised_at)
     SELECT unnest(CAST(:sessionIds AS uuid[])), :type, :now RETURNING id`,
    { sessionIds, type, now: new Date(context.clock.getTimeMs()) },
  );
  const alertIds = alerts.map((alert) => alert.id);
  return { alertIds, pushCount: await deliverAlerts(context, alertIds, onlyReceiverId) };
}

/**
 * Raises an alert for each alarm that is new, whether or not it was acknowledged aboard or has cleared,
 * and delivers again those that are still ringing.
 */
export async function raiseBoatAlerts(
  context: TransactionContext,
  alarms: readonly (BoatAlarm & { sessionId: string })[],
): Promise<void> {
  const nowMs = context.clock.getTimeMs();
  const rows = alarms.map((alarm) => ({
    session_id: alarm.sessionId,
    type: alarm.cause,
    alarm_id: alarm.alarmId,
    distance_m: alarm.distanceM,
    raised_at: new Date(nowMs - alarm.ageMs),
    is_ringing: alarm.isActive && !alarm.isAcknowledged,
  }));
  const alerts = await queryRows<{ id: string }>(
    context.database,
    `WITH posted AS (
       SELECT * FROM jsonb_to_recordset(:rows) AS alarm (
         session_id uuid, type text, alarm_id text, distance_m double precision, raised_at timestamptz, is_ringing boolean)
     ), inserted AS (
       INSERT INTO alerts (session_id, type, alarm_id, distance_m, raised_at)
       SELECT session_id, type, alarm_id, distance_m, raised_at FROM posted ON CONFLICT DO NOTHING RETURNING id
     )
     SELECT id FROM inserted UNION SELECT id FROM alerts JOIN posted USING (session_id, type, alarm_id) WHERE is_ringing`,
    { rows: JSON.stringify(rows) },
  );
  const alertIds = alerts.map((alert) => alert.id);
  await deliverAlerts(context, alertIds);
}

export async function sendTestAlert(
  serverContext: ServerContext,
  caller: Caller,
  code: string,
): Promise<EndpointResponse<'sendTestAlert'>> {
  await consumeRateLimit(serverContext, 'testAlertsPerPhone', { phoneId: caller.phoneId });
  return runTransaction(serverContext, async (context) => {
    const session = await lockSession(context, caller, code);
    assertMember(session);
    assertOpen(session);
    const { alertIds, pushCount } = await raiseServerAlerts(context, 'test', [session.id], session.receiver_id);
    return { alertId: alertIds[0]!, pushCount };
  });
}

export async function acknowledgeAlert(
  context: ServerContext,
  caller: Caller,
  { code, alertId }: { code: string; alertId: string },
): Promise<void> {
  const session = await readSession(context, caller, code);
  assertMember(session);
  if (!session.receiver_id) return;
  // A receiver that joined after the alert was raised has no delivery row yet.
  await queryRows(
    context.database,
    `INSERT INTO alert_deliveries (alert_id, receiver_id, enqueued_at, is_acknowledged)
     SELECT id, :receiverId, raised_at, true FROM alerts WHERE id = :alertId AND session_id = :sessionId
     ON CONFLICT (alert_id, receiver_id) DO UPDATE SET is_acknowledged = true`,
    { alertId, sessionId: session.id, receiverId: session.receiver_id },
  );
}
