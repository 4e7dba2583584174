import { PUSH_TITLES, type BoatAlarm, type Device, type PushData, type PushType } from '@skipper/api';
import type { ServerContext } from '../context';
import { queryRows } from '../database/query';
import { findAlarm, type BoatReport } from '../sessions/session-rows';
import type { PushJob } from './push-jobs';
import type { PushMessage } from './push-sender';
import { formatPushBody } from './push-text';

interface PushRow extends Device {
  /** The 1-based position of the job in the batch. */
  readonly jobNumber: number;
  readonly alert: {
    readonly type: PushType;
    readonly alarm_id: string | null;
    readonly distance_m: number | null;
    readonly code: string;
    readonly vessel_name: string | null;
    readonly report: BoatReport;
    readonly alarms: BoatAlarm[];
  } | null;
}

function buildPushData(job: PushJob, { alert }: PushRow): PushData | null {
  if ('noticeId' in job) {
    const { noticeId, code, endReason } = job;
    return { id: noticeId, type: 'watch_ended', code, lat: null, lon: null, distanceM: null, endReason };
  }
  if (!alert) return null;
  const { lat = null, lon = null } = alert.report.fix ?? {};
  return { id: job.alertId, type: alert.type, code: alert.code, lat, lon, distanceM: alert.distance_m };
}

function buildPushMessage(job: PushJob, row: PushRow): PushMessage | null {
  const { platform, deviceToken, allowsCriticalAlerts, lengthUnit, alert } = row;
  const data = buildPushData(job, row);
  if (!data) return null;
  const body = formatPushBody({
    data,
    lengthUnit,
    vesselName: alert?.vessel_name ?? null,
    report: alert?.report ?? null,
    hasCleared: Boolean(alert?.alarm_id && !findAlarm(alert.alarms, alert)?.isActive),
  });
  return { platform, deviceToken, allowsCriticalAlerts, title: PUSH_TITLES[data.type], body, data };
}

/**
 * Returns each job's message, with one query. An item is null when the push is obsolete: the watch has ended, or the
 * phone has left it, has acknowledged the alert or has no device token.
 */
export async function loadPushMessages(
  { database }: ServerContext,
  jobs: readonly PushJob[],
): Promise<(PushMessage | null)[]> {
  const rows = await queryRows<PushRow>(
    database,
    `SELECT CAST(job.number AS integer) AS "jobNumber", platform, device_token AS "deviceToken",
       length_unit AS "lengthUnit", allows_critical_alerts AS "allowsCriticalAlerts",
       (SELECT to_jsonb(alert) FROM (
          SELECT type, alarm_id, distance_m, code, vessel_name, report, alarms
          FROM alerts
          JOIN remote_sessions ON remote_sessions.id = alerts.session_id
          JOIN receivers ON receivers.session_id = alerts.session_id AND receivers.phone_id = devices.phone_id
          JOIN alert_deliveries ON alert_id = alerts.id AND receiver_id = receivers.id AND NOT is_acknowledged
          WHERE alerts.id = CAST(job.data ->> 'alertId' AS uuid)) AS alert) AS alert
     FROM jsonb_array_elements(:jobs) WITH ORDINALITY AS job (data, number)
     JOIN devices ON phone_id = CAST(job.data ->> 'phoneId' AS uuid)`,
    { jobs: JSON.stringify(jobs) },
  );
  const rowByJobIndex = new Map(rows.map((row) => [row.jobNumber - 1, row]));
  return jobs.map((job, jobIndex) => {
    const row = rowByJobIndex.get(jobIndex);
    return row ? buildPushMessage(job, row) : null;
  });
}
