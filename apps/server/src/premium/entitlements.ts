import { RENEWAL_GRACE_MS, type Entitlement } from '@skipper/api';
import type { ServerContext, TransactionContext } from '../context';
import { queryRows } from '../database/query';
import { deleteJobs } from '../jobs/delete-jobs';

const MAX_ACCOUNTS_PER_PURCHASE = 5;

/** A purchase stays active until its store denies it, or until RENEWAL_GRACE_MS after an expiry that was not checked. */
export async function getEntitlement({ database, clock }: ServerContext, uid: string): Promise<Entitlement> {
  const [purchase] = await queryRows<{ premium: boolean; store: string; expires_at: Date | null }>(
    database,
    `SELECT is_active AND NOT is_replaced AND (expires_at IS NULL OR expires_at > :cutoff) AS premium, store, expires_at
     FROM entitlements JOIN purchases ON purchases.id = purchase_id
     WHERE uid = :uid ORDER BY premium DESC, expires_at DESC NULLS FIRST LIMIT 1`,
    { uid, cutoff: new Date(clock.getTimeMs() - RENEWAL_GRACE_MS) },
  );
  return {
    premium: purchase?.premium ?? false,
    expiresAt: purchase?.expires_at?.toISOString() ?? null,
    source: purchase?.store ?? null,
  };
}

/** Entitles uid, and keeps the purchase's most recently activated accounts. The caller holds the purchase's row lock. */
export async function grantEntitlement(
  { database }: TransactionContext,
  bindings: { purchaseId: string; uid: string },
): Promise<void> {
  await queryRows(
    database,
    `INSERT INTO entitlements (purchase_id, uid) VALUES (:purchaseId, :uid)
     ON CONFLICT (purchase_id, uid) DO UPDATE SET activation_index = excluded.activation_index`,
    bindings,
  );
  await queryRows(
    database,
    `DELETE FROM entitlements WHERE purchase_id = :purchaseId AND uid IN (
       SELECT uid FROM entitlements WHERE purchase_id = :purchaseId
       ORDER BY activation_index DESC OFFSET ${MAX_ACCOUNTS_PER_PURCHASE})`,
    bindings,
  );
}

export async function copyEntitlements(
  { database }: TransactionContext,
  bindings: { sourceUid: string; targetUid: string },
): Promise<void> {
  await queryRows(
    database,
    `INSERT INTO entitlements (purchase_id, uid, activation_index)
     SELECT purchase_id, :targetUid, activation_index FROM entitlements WHERE uid = :sourceUid
     ON CONFLICT (purchase_id, uid)
     DO UPDATE SET activation_index = greatest(entitlements.activation_index, excluded.activation_index)`,
    bindings,
  );
}

/** Deletes the purchases that entitle uid and no other account, with their jobs. */
export async function deleteUnsharedPurchases(context: TransactionContext, uid: string): Promise<void> {
  const { database } = context;
  // The lock makes the later of two concurrent deletions see that the other account is gone.
  const purchaseIds = await database('purchases')
    .whereIn('id', database('entitlements').where({ uid }).select('purchase_id'))
    .forUpdate()
    .pluck<string[]>('id');
  const deletedPurchases = await queryRows<{ id: string }>(
    database,
    `DELETE FROM purchases WHERE id = ANY(:purchaseIds)
     AND NOT EXISTS (SELECT FROM entitlements WHERE purchase_id = purchases.id AND uid <> :uid) RETURNING id`,
    { purchaseIds, uid },
  );
  for (const { id } of deletedPurchases) await deleteJobs(context, 'purchase-acknowledgement', { purchaseId: id });
}
