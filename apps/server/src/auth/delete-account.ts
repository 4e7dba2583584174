import { runTransaction, type ServerContext } from '../context';
import { deleteUnsharedPurchases } from '../premium/entitlements';
import { deletePushJobs } from '../push/push-jobs';
import { closeSession } from '../sessions/lifecycle';
import type { SessionRow } from '../sessions/session-rows';

/**
 * Deletes the account. Foreign keys cascade to its rows; jobs and purchases have none, and are deleted here.
 * Only the "Watch ended" pushes to other accounts' phones remain, until they are sent.
 */
export async function deleteAccount(serverContext: ServerContext, uid: string): Promise<void> {
  await runTransaction(serverContext, async (context) => {
    const { database } = context;
    await database('accounts').where({ uid }).forUpdate();
    const phoneIds = await database('phones').where({ uid }).forUpdate().pluck<string[]>('id');
    const sessions = await database<SessionRow>('remote_sessions').whereIn('owner_phone_id', phoneIds).forUpdate();
    for (const session of sessions) {
      await deletePushJobs(context, { sessionId: session.id });
      await closeSession(context, session, 'account_deleted');
    }
    for (const phoneId of phoneIds) await deletePushJobs(context, { phoneId });
    await deleteUnsharedPurchases(context, uid);
    await database('accounts').where({ uid }).delete();
  });
}
