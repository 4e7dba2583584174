import { STALE_AFTER_MS } from '@skipper/api';
import { runTransaction, type ServerContext } from '../context';
import { queryRow, queryRows } from '../database/query';
import { raiseServerAlerts } from './alerts';

/** The check runs every second, so a longer gap means that no process could reach the database. */
const OUTAGE_THRESHOLD_MS = 30_000;
/** After an outage, boats have one minute to resume posting, plus a margin for the request itself. */
const RECOVERY_GRACE_MS = 65_000;

/** Records this check, and returns the time at which the latest outage ended. */
async function recordCheckTime({ database }: ServerContext, nowMs: number): Promise<number> {
  const state = await queryRow<{ recovered_at: Date | null }>(
    database,
    `INSERT INTO stale_check_state AS state (checked_at) VALUES (:now)
     ON CONFLICT (id) DO UPDATE SET
       checked_at = greatest(state.checked_at, excluded.checked_at),
       recovered_at = CASE WHEN state.checked_at < :outageCutoff THEN excluded.checked_at
         WHEN state.recovered_at > excluded.checked_at THEN excluded.checked_at ELSE state.recovered_at END
     RETURNING recovered_at`,
    { now: new Date(nowMs), outageCutoff: new Date(nowMs - OUTAGE_THRESHOLD_MS) },
  );
  return state.recovered_at?.getTime() ?? -Infinity;
}

/** Raises boat_silent once per silence. Marking and enqueueing are one transaction, so two processes cannot both alert. */
export async function checkStaleSessions(serverContext: ServerContext): Promise<void> {
  const nowMs = serverContext.clock.getTimeMs();
  if (nowMs - (await recordCheckTime(serverContext, nowMs)) < RECOVERY_GRACE_MS) return;
  await runTransaction(serverContext, async (context) => {
    const sessions = await queryRows<{ id: string }>(
      context.database,
      `UPDATE remote_sessions SET stale_at = :now
       WHERE updated_at <= :cutoff AND stale_at IS NULL AND state <> 'ended' RETURNING id`,
      { now: new Date(nowMs), cutoff: new Date(nowMs - STALE_AFTER_MS) },
    );
    const sessionIds = sessions.map((session) => session.id);
    if (sessionIds.length > 0) await raiseServerAlerts(context, 'boat_silent', sessionIds);
  });
}
