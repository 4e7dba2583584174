import { randomInt, randomUUID } from 'node:crypto';
import { SESSION_CODE_LENGTH, type DevicePlatform, type EndpointRequest, type PushEndReason } from '@skipper/api';
import { DAY_MS } from '@skipper/geo';
import { runTransaction, type Caller, type ServerContext, type TransactionContext } from '../context';
import { queryRows } from '../database/query';
import { ApiError } from '../errors';
import { consumeRateLimit } from '../http/rate-limits';
import { getEntitlement } from '../premium/entitlements';
import { enqueuePushJobs } from '../push/push-jobs';
import { raiseServerAlerts } from './alerts';
import { assertOwner, lockSession, readSession, type SessionRow } from './session-rows';

/** Omits 0, O, 1, I and L, and one of each of the pairs 2/Z, 5/S, 6/G, 8/B and U/V. */
const CODE_ALPHABET = 'ABCDEFHJKMNPQRTVWXY2345679';
/** An open session ends after this long without a post, and an ended one is deleted after this long. */
const SESSION_RETENTION_MS = 7 * DAY_MS;

type SessionOptions = EndpointRequest<'createSession'>['body'];

function generateCode(): string {
  return Array.from({ length: SESSION_CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/** Enqueues a "Watch ended" push to each receiver of session, or only to receiverId. */
export async function notifyWatchEnded(
  context: TransactionContext,
  session: SessionRow,
  endReason: PushEndReason,
  receiverId: string | null = null,
): Promise<void> {
  const devices = await queryRows<{ phone_id: string; platform: DevicePlatform }>(
    context.database,
    `SELECT phone_id, platform FROM receivers JOIN devices USING (phone_id)
     WHERE session_id = :sessionId AND id = coalesce(:receiverId, id)`,
    { sessionId: session.id, receiverId },
  );
  const notice = { noticeId: randomUUID(), code: session.code, endReason };
  await enqueuePushJobs(
    context,
    devices.map((device) => ({ platform: device.platform, data: { phoneId: device.phone_id, ...notice } })),
  );
}

/** Erases the positions and the alerts. Pending pushes of those alerts become obsolete. */
async function markSessionEnded(
  { database, clock }: TransactionContext,
  session: SessionRow,
  endReason: PushEndReason,
): Promise<void> {
  await database('alerts').where({ session_id: session.id }).delete();
  await database('remote_sessions')
    .where({ id: session.id })
    .update({
      state: 'ended',
      end_reason: endReason,
      report: '{}',
      alarms: '[]',
      stale_at: null,
      updated_at: new Date(clock.getTimeMs()),
    });
}

/** Ends session unless it has ended, and tells its receivers. The caller holds the row lock. */
export async function closeSession(
  context: TransactionContext,
  session: SessionRow,
  endReason: PushEndReason,
): Promise<void> {
  if (session.state === 'ended') return;
  await markSessionEnded(context, session, endReason);
  await notifyWatchEnded(context, session, endReason);
}

async function insertSession(
  { database, clock }: TransactionContext,
  caller: Caller,
  { watchId, vesselName, anchor, radiusM, rememberReceivers }: SessionOptions,
): Promise<Pick<SessionRow, 'id' | 'code'>> {
  const now = new Date(clock.getTimeMs());
  for (;;) {
    const [session] = await database('remote_sessions')
      .insert({
        code: generateCode(),
        owner_phone_id: caller.phoneId,
        watch_id: watchId,
        vessel_name: vesselName,
        remember_receivers: rememberReceivers,
        state: 'idle',
        report: JSON.stringify({ anchor, radiusM }),
        created_at: now,
        updated_at: now,
      })
      .onConflict('code')
      .ignore()
      .returning<Pick<SessionRow, 'id' | 'code'>[]>(['id', 'code']);
    if (session) return session;
  }
}

/** Copies the receivers of sourceId to targetId. Only the new session remembers them from then on. */
async function copyReceivers(context: TransactionContext, sourceId: string, targetId: string): Promise<void> {
  await queryRows(
    context.database,
    `INSERT INTO receivers (session_id, phone_id, name, joined_at, last_seen_at)
     SELECT :targetId, phone_id, name, joined_at, last_seen_at FROM receivers WHERE session_id = :sourceId`,
    { sourceId, targetId },
  );
  await raiseServerAlerts(context, 'watch_started', [targetId]);
}

export async function createSession(
  serverContext: ServerContext,
  caller: Caller,
  options: SessionOptions,
): Promise<{ code: string }> {
  return runTransaction(serverContext, async (context) => {
    const { database } = context;
    // Serializes a request with its own retry.
    await database('phones').where({ id: caller.phoneId }).forNoKeyUpdate();
    const previousSessions = await database<SessionRow>('remote_sessions')
      .where({ owner_phone_id: caller.phoneId })
      .whereRaw("(state <> 'ended' OR remember_receivers)")
      .orderBy('created_at', 'desc')
      .forNoKeyUpdate();
    const openSessions = options.watchId ? previousSessions.filter((session) => session.state !== 'ended') : [];
    const sameWatchSession = openSessions.find((session) => session.watch_id === options.watchId);
    if (sameWatchSession) return { code: sameWatchSession.code };

    const { premium } = await getEntitlement(context, caller.uid);
    if (!premium) throw new ApiError('premium_required', 'only a Premium account may create a session');
    await consumeRateLimit(context, 'sessionsPerPhone', { phoneId: caller.phoneId });

    const sourceSession =
      options.rememberReceivers === false ? undefined : previousSessions.find((session) => session.remember_receivers);
    for (const session of openSessions) {
      // Remembered receivers get "Watch started" alone, because two pushes can arrive in either order.
      await (session === sourceSession ? markSessionEnded : closeSession)(context, session, 'ended');
    }
    await database('remote_sessions')
      .where({ owner_phone_id: caller.phoneId, remember_receivers: true })
      .update({ remember_receivers: false });
    const rememberReceivers = options.rememberReceivers ?? sourceSession !== undefined;
    const { id, code } = await insertSession(context, caller, { ...options, rememberReceivers });
    if (sourceSession) await copyReceivers(context, sourceSession.id, id);
    return { code };
  });
}

export async function setRememberReceivers(
  context: ServerContext,
  caller: Caller,
  { code, rememberReceivers }: { code: string; rememberReceivers: boolean },
): Promise<void> {
  const session = await readSession(context, caller, code);
  assertOwner(session);
  await context.database('remote_sessions').where({ id: session.id }).update({ remember_receivers: rememberReceivers });
}

export async function endSession(serverContext: ServerContext, caller: Caller, code: string): Promise<void> {
  await runTransaction(serverContext, async (context) => {
    const session = await lockSession(context, caller, code);
    assertOwner(session);
    await closeSession(context, session, 'ended');
  });
}

/** Ends abandoned sessions, and deletes old ended ones unless they hold remembered receivers. */
export async function expireSessions(serverContext: ServerContext): Promise<void> {
  const cutoff = new Date(serverContext.clock.getTimeMs() - SESSION_RETENTION_MS);
  await runTransaction(serverContext, async (context) => {
    const oldSessions = context.database<SessionRow>('remote_sessions').where('updated_at', '<=', cutoff);
    await oldSessions.clone().where({ state: 'ended', remember_receivers: false }).delete();
    const abandonedSessions = await oldSessions.clone().whereNot({ state: 'ended' }).forUpdate().skipLocked();
    for (const session of abandonedSessions) await closeSession(context, session, 'expired');
  });
}
