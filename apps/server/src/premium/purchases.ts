import type { Entitlement } from '@skipper/api';
import { DAY_MS, HOUR_MS } from '@skipper/geo';
import { fromKnex } from 'pg-boss';
import { runTransaction, type Caller, type ServerContext, type TransactionContext } from '../context';
import { queryRow, queryRows } from '../database/query';
import { ApiError, getErrorCode } from '../errors';
import { consumeRateLimit } from '../http/rate-limits';
import { getEntitlement, grantEntitlement } from './entitlements';
import { createReceiptRejectedError, type PurchaseKey, type PurchaseStatus } from './purchase-verifier';

/** Both stores can still collect a failed renewal for this long after the expiry. */
const BILLING_RETRY_MS = 60 * DAY_MS;
const CHECK_BATCH_SIZE = 10;
const PURCHASE_COLUMNS = 'id, store, store_purchase_id AS "storePurchaseId"';

interface Purchase extends PurchaseKey {
  readonly id: string;
}

function isEntitling({ state, expiresAtMs }: PurchaseStatus, nowMs: number): boolean {
  return state === 'active' && (expiresAtMs ?? Infinity) > nowMs;
}

/** Returns the expiry or the next day, whichever is first; null once the purchase can no longer renew. */
function computeNextCheckTime(status: PurchaseStatus, nowMs: number): Date | null {
  if (isEntitling(status, nowMs)) return new Date(Math.min(nowMs + DAY_MS, status.expiresAtMs ?? Infinity));
  return nowMs < (status.expiresAtMs ?? 0) + BILLING_RETRY_MS ? new Date(nowMs + DAY_MS) : null;
}

async function savePurchaseStatus(
  { database, jobQueue, clock }: TransactionContext,
  purchase: Purchase,
  status: PurchaseStatus,
): Promise<void> {
  const nowMs = clock.getTimeMs();
  const isActive = isEntitling(status, nowMs);
  const updatedCount = await database('purchases')
    .where({ id: purchase.id })
    .update({
      is_active: isActive,
      expires_at: status.expiresAtMs === null ? null : new Date(status.expiresAtMs),
      next_check_at: computeNextCheckTime(status, nowMs),
    });
  if (updatedCount === 0 || !isActive) return;
  if (status.replacedPurchaseId) {
    await database('purchases')
      .where({ store: purchase.store, store_purchase_id: status.replacedPurchaseId })
      .update({ is_replaced: true, next_check_at: null });
  }
  if (status.needsAcknowledgement) {
    await jobQueue.boss.send('purchase-acknowledgement', { purchaseId: purchase.id }, { db: fromKnex(database) });
  }
}

/** Idempotent, so a client retries it until it gets an answer other than unavailable. */
export async function activatePremium(context: ServerContext, caller: Caller, receipt: string): Promise<Entitlement> {
  await consumeRateLimit(context, 'activationsPerPhone', { phoneId: caller.phoneId });
  const key = await context.purchaseVerifier.identifyPurchase(receipt);
  const status = await context.purchaseVerifier.getPurchaseStatus(key);
  if (status.state === 'pending') throw new ApiError('purchase_pending', 'the payment for receipt is pending');
  if (!isEntitling(status, context.clock.getTimeMs())) {
    throw createReceiptRejectedError('the purchase has expired or was revoked');
  }
  await runTransaction(context, async (transactionContext) => {
    // DO UPDATE, unlike DO NOTHING, locks and returns an existing row.
    const purchase = await queryRow<Purchase & { is_replaced: boolean }>(
      transactionContext.database,
      `INSERT INTO purchases (store, store_purchase_id, is_active) VALUES (:store, :storePurchaseId, true)
       ON CONFLICT (store, store_purchase_id) DO UPDATE SET is_active = true RETURNING ${PURCHASE_COLUMNS}, is_replaced`,
      { ...key },
    );
    if (purchase.is_replaced) throw createReceiptRejectedError('a later purchase replaced it');
    await savePurchaseStatus(transactionContext, purchase, status);
    await grantEntitlement(transactionContext, { purchaseId: purchase.id, uid: caller.uid });
  });
  return getEntitlement(context, caller.uid);
}

async function checkPurchase(context: ServerContext, purchase: Purchase): Promise<void> {
  try {
    const status = await context.purchaseVerifier.getPurchaseStatus(purchase);
    await runTransaction(context, (transactionContext) => savePurchaseStatus(transactionContext, purchase, status));
  } catch (err) {
    if (getErrorCode(err) === 'receipt_rejected') {
      await context.database('purchases').where({ id: purchase.id }).update({ is_active: false, next_check_at: null });
    } else {
      context.logger.error({ err, store: purchase.store }, 'purchase check failed');
    }
  }
}

/** Finds renewals and refunds. Claiming a purchase postpones it by an hour, which is also the retry after a failure. */
export async function checkDuePurchases(context: ServerContext): Promise<void> {
  const startMs = context.clock.getTimeMs();
  for (;;) {
    const purchases = await queryRows<Purchase>(
      context.database,
      `UPDATE purchases SET next_check_at = :retryAt WHERE id IN (
         SELECT id FROM purchases WHERE next_check_at <= :cutoff
         ORDER BY next_check_at LIMIT ${CHECK_BATCH_SIZE} FOR UPDATE SKIP LOCKED)
       RETURNING ${PURCHASE_COLUMNS}`,
      { cutoff: new Date(startMs), retryAt: new Date(startMs + HOUR_MS) },
    );
    if (purchases.length === 0) return;
    await Promise.all(purchases.map((purchase) => checkPurchase(context, purchase)));
  }
}

/** The app acknowledges too, when it finishes the transaction, so the status is read first. */
export async function acknowledgePurchase(context: ServerContext, purchaseId: string): Promise<void> {
  const [purchase] = await queryRows<Purchase>(
    context.database,
    `SELECT ${PURCHASE_COLUMNS} FROM purchases WHERE id = :purchaseId AND is_active`,
    { purchaseId },
  );
  if (!purchase) return;
  const { needsAcknowledgement } = await context.purchaseVerifier.getPurchaseStatus(purchase);
  if (needsAcknowledgement) await context.purchaseVerifier.acknowledgePurchase?.(purchase);
}
