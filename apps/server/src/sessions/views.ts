import {
  STALE_AFTER_MS,
  type AlertType,
  type DevicePlatform,
  type RemoteAlert,
  type RemoteReceiver,
  type RemoteSession,
  type SessionSummary,
} from '@skipper/api';
import type { Caller, ServerContext } from '../context';
import { queryRows } from '../database/query';
import { assertMember, computeAnchorDistanceM, findAlarm, readSession, type CallerSession } from './session-rows';

const MAX_LISTED_ALERT_COUNT = 50;

interface AlertRow {
  readonly id: string;
  readonly type: AlertType;
  readonly alarm_id: string | null;
  readonly distance_m: number | null;
  readonly raised_at: Date;
  /** Has a key for each receiver that the alert was delivered to. */
  readonly is_acknowledged_by_receiver_id: Record<string, boolean>;
}

type SummaryRow = Pick<CallerSession, 'code' | 'receiver_id' | 'vessel_name' | 'state' | 'remember_receivers'>;

/** The clocks of two server processes can differ slightly, so an age is clamped to 0. */
const computeAgeMs = ({ clock }: ServerContext, time: Date | number): number =>
  Math.max(0, Math.round(clock.getTimeMs() - Number(time)));

function convertToSummary(row: SummaryRow): SessionSummary {
  return {
    code: row.code,
    role: row.receiver_id ? 'receiver' : 'owner',
    vesselName: row.vessel_name,
    state: row.state,
    rememberReceivers: row.remember_receivers,
  };
}

async function listAlerts(context: ServerContext, session: CallerSession): Promise<RemoteAlert[]> {
  const { receiver_id: receiverId, stale_at: staleAt } = session;
  const rows = await queryRows<AlertRow>(
    context.database,
    `SELECT id, type, alarm_id, distance_m, raised_at,
       (SELECT coalesce(jsonb_object_agg(receiver_id, is_acknowledged), '{}') FROM alert_deliveries
        WHERE alert_id = listed.id) AS is_acknowledged_by_receiver_id
     FROM (SELECT * FROM alerts WHERE session_id = :sessionId AND type <> 'watch_started'
       ORDER BY (alarm_id = ANY(:postedAlarmIds)) IS TRUE DESC, raised_at DESC LIMIT ${MAX_LISTED_ALERT_COUNT}) AS listed
     ORDER BY raised_at DESC`,
    { sessionId: session.id, postedAlarmIds: session.alarms.map((alarm) => alarm.alarmId) },
  );
  return rows.flatMap((row) => {
    const deliveries = row.is_acknowledged_by_receiver_id;
    const alarm = findAlarm(session.alarms, row);
    const isActive = alarm?.isActive ?? (row.type === 'boat_silent' && staleAt !== null && row.raised_at >= staleAt);
    if (receiverId && !isActive && !(receiverId in deliveries)) return [];
    return {
      id: row.id,
      type: row.type,
      ageMs: computeAgeMs(context, row.raised_at),
      distanceM: row.distance_m,
      isActive,
      isAcknowledgedAboard: alarm?.isAcknowledged ?? false,
      isAcknowledged: receiverId !== null && deliveries[receiverId] === true,
      acknowledgedReceiverIds: Object.keys(deliveries).filter((id) => deliveries[id]),
    };
  });
}

async function listReceivers(context: ServerContext, session: CallerSession): Promise<RemoteReceiver[]> {
  type Row = Pick<RemoteReceiver, 'id' | 'name'> & { platform: DevicePlatform | null; last_seen_at: Date };
  const rows = await queryRows<Row>(
    context.database,
    `SELECT id, name, platform, last_seen_at FROM receivers LEFT JOIN devices USING (phone_id)
     WHERE session_id = :sessionId ORDER BY joined_at, id`,
    { sessionId: session.id },
  );
  return rows
    .filter((row) => session.is_owner || row.id === session.receiver_id)
    .map(({ last_seen_at: lastSeenAt, ...receiver }) => ({
      ...receiver,
      canReceivePush: receiver.platform !== null && context.pushSender.supportsPlatform(receiver.platform),
      lastSeenAgeMs: computeAgeMs(context, lastSeenAt),
    }));
}

export async function getSession(context: ServerContext, caller: Caller, code: string): Promise<RemoteSession> {
  const session = await readSession(context, caller, code);
  assertMember(session);
  if (session.receiver_id) {
    await queryRows(context.database, 'UPDATE receivers SET last_seen_at = :now WHERE id = :id', {
      id: session.receiver_id,
      now: new Date(context.clock.getTimeMs()),
    });
  }
  const { report } = session;
  const { fix } = report;
  const updateAgeMs = computeAgeMs(context, session.updated_at);
  return {
    ...convertToSummary(session),
    endReason: session.end_reason,
    updatedAt: session.updated_at.toISOString(),
    updateAgeMs,
    isStale: session.state !== 'ended' && (updateAgeMs >= STALE_AFTER_MS || session.stale_at !== null),
    lastFix: fix
      ? { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM, ageMs: computeAgeMs(context, fix.timestampMs) }
      : null,
    anchor: report.anchor ?? null,
    radiusM: report.radiusM ?? null,
    distanceM: computeAnchorDistanceM(report),
    batteryLevel: report.batteryLevel ?? null,
    isCharging: report.isCharging ?? null,
    depthM: report.depthM ?? null,
    windSpeedKn: report.windSpeedKn ?? null,
    activeCauses: [...new Set(session.alarms.filter((alarm) => alarm.isActive).map((alarm) => alarm.cause))],
    alerts: await listAlerts(context, session),
    receivers: await listReceivers(context, session),
  };
}

export async function listSessions({ database }: ServerContext, { phoneId }: Caller): Promise<SessionSummary[]> {
  const rows = await queryRows<SummaryRow>(
    database,
    `SELECT code, receiver_id, vessel_name, state, remember_receivers
     FROM (
       SELECT session_id, id AS receiver_id FROM receivers WHERE phone_id = :phoneId
       UNION ALL SELECT id, NULL FROM remote_sessions WHERE owner_phone_id = :phoneId
     ) AS membership JOIN remote_sessions ON id = session_id
     ORDER BY state = 'ended', created_at DESC`,
    { phoneId },
  );
  return rows.map(convertToSummary);
}
