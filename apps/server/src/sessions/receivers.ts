import { MAX_RECEIVER_COUNT } from '@skipper/api';
import { runTransaction, type Caller, type ServerContext } from '../context';
import { queryRows } from '../database/query';
import { ApiError } from '../errors';
import { consumeRateLimit, decrementRateLimit } from '../http/rate-limits';
import { notifyWatchEnded } from './lifecycle';
import { assertOpen, assertOwner, lockSession } from './session-rows';

export async function joinSession(
  serverContext: ServerContext,
  caller: Caller,
  { code, name, ipAddress }: { code: string; name?: string | null; ipAddress: string },
): Promise<void> {
  const { phoneId } = caller;
  await consumeRateLimit(serverContext, 'failedJoinsPerPhone', { phoneId });
  await consumeRateLimit(serverContext, 'failedJoinsPerAddress', { ipAddress });
  await runTransaction(serverContext, async (context) => {
    const { database, clock } = context;
    const session = await lockSession(context, caller, code);
    assertOpen(session);
    if (session.owner_phone_id === phoneId) {
      throw new ApiError('own_session', 'the phone that created the session cannot be its receiver');
    }
    if (await database('removed_receivers').where({ session_id: session.id, phone_id: phoneId }).first()) {
      throw new ApiError('receiver_removed', 'the owner removed this phone from the session');
    }
    // Read after the lock was granted, so that it includes a join that committed meanwhile.
    const phoneIds = await database('receivers').where({ session_id: session.id }).pluck<string[]>('phone_id');
    if (phoneIds.length >= MAX_RECEIVER_COUNT && !phoneIds.includes(phoneId)) {
      throw new ApiError('session_full', `the session already has ${MAX_RECEIVER_COUNT} receivers`);
    }
    const now = new Date(clock.getTimeMs());
    await database('receivers')
      .insert({ session_id: session.id, phone_id: phoneId, name, joined_at: now, last_seen_at: now })
      .onConflict(['session_id', 'phone_id'])
      .merge(name === undefined ? ['last_seen_at'] : ['last_seen_at', 'name']);
  });
  await decrementRateLimit(serverContext, 'failedJoinsPerPhone', { phoneId });
  await decrementRateLimit(serverContext, 'failedJoinsPerAddress', { ipAddress });
}

/** Succeeds for every code, so that it does not reveal which codes exist. */
export async function leaveSession(context: ServerContext, caller: Caller, code: string): Promise<void> {
  const { database } = context;
  // The row lock keeps a concurrent alert from referencing the deleted receiver, which would fail the boat's post.
  const sessionIds = database('remote_sessions').where({ code }).select('id').forNoKeyUpdate();
  await database('receivers').where({ phone_id: caller.phoneId }).whereIn('session_id', sessionIds).delete();
}

export async function removeReceiver(
  serverContext: ServerContext,
  caller: Caller,
  { code, receiverId }: { code: string; receiverId: string },
): Promise<void> {
  await runTransaction(serverContext, async (context) => {
    const session = await lockSession(context, caller, code);
    assertOwner(session);
    if (session.state !== 'ended') await notifyWatchEnded(context, session, 'receiver_removed', receiverId);
    await queryRows(
      context.database,
      `WITH removed AS (DELETE FROM receivers WHERE id = :receiverId AND session_id = :sessionId RETURNING *)
       INSERT INTO removed_receivers (session_id, phone_id) SELECT session_id, phone_id FROM removed`,
      { receiverId, sessionId: session.id },
    );
  });
}
