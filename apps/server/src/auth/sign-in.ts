import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { MINUTE_MS } from '@skipper/geo';
import { runTransaction, type Caller, type ServerContext, type TransactionContext } from '../context';
import { queryRow, queryRows } from '../database/query';
import { ApiError } from '../errors';
import { consumeRateLimit } from '../http/rate-limits';
import { copyEntitlements } from '../premium/entitlements';
import { createUnauthorizedError } from './accounts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

/** The key is the bearer token, which the database does not hold, so a copy of the table cannot be brute-forced. */
function hashSignInCode(caller: Caller, email: string, code: string): Buffer {
  return createHmac('sha256', caller.token).update(`${code}:${email}`).digest();
}

const createExpiredCodeError = (): ApiError =>
  new ApiError('sign_in_code_expired', 'code has expired, was used or has no attempts left');

/** Sends the mail within the request, so that no job stores the code. A new code replaces the phone's previous one. */
export async function requestSignInCode(
  context: ServerContext,
  caller: Caller,
  { email, ipAddress }: { email: string; ipAddress: string },
): Promise<void> {
  await consumeRateLimit(context, 'mailsPerPhone', { phoneId: caller.phoneId });
  await consumeRateLimit(context, 'mailsPerAddress', { ipAddress });
  await consumeRateLimit(context, 'mailsPerRecipient', { email });
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await context
    .database('sign_in_codes')
    .insert({
      phone_id: caller.phoneId,
      code_hash: hashSignInCode(caller, email, code),
      attempt_count: 0,
      expires_at: new Date(context.clock.getTimeMs() + CODE_LIFETIME_MINUTES * MINUTE_MS),
    })
    .onConflict('phone_id')
    .merge();
  await context.mailSender.sendMail({
    to: email,
    subject: 'Your Boat Skipper Toolbox sign-in code',
    text:
      `Your sign-in code is ${code}.\n\n` +
      `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this message.\n`,
  });
}

/**
 * Moves the phone to the account of email and returns its uid. Sessions, pairings and the device token reference the
 * phone, so they move with it. An anonymous account is upgraded or merged; an account with another address is kept.
 */
async function movePhoneToAccount(context: TransactionContext, caller: Caller, email: string): Promise<string> {
  const { database } = context;
  await database.raw('SELECT pg_advisory_xact_lock(hashtext(?))', [email]);
  const accounts = await queryRows<{ uid: string; email: string | null }>(
    database,
    'SELECT uid, email FROM accounts WHERE uid = :uid OR email = :email ORDER BY uid FOR UPDATE',
    { uid: caller.uid, email },
  );
  const currentAccount = accounts.find((account) => account.uid === caller.uid);
  if (!currentAccount) throw createUnauthorizedError();
  const isAnonymous = currentAccount.email === null;
  const knownAccount = accounts.find((account) => account.email === email);
  if (isAnonymous && !knownAccount) {
    await database('accounts').where({ uid: caller.uid }).update({ email });
    return caller.uid;
  }
  const { uid } =
    knownAccount ??
    (await queryRow<{ uid: string }>(database, 'INSERT INTO accounts (email) VALUES (:email) RETURNING uid', {
      email,
    }));
  await database('phones').where({ id: caller.phoneId }).update({ uid });
  if (isAnonymous) {
    await copyEntitlements(context, { sourceUid: caller.uid, targetUid: uid });
    await database('accounts').where({ uid: caller.uid }).delete();
  }
  return uid;
}

/** Returns the uid of the account that the phone belongs to afterwards. */
export async function verifySignInCode(
  context: ServerContext,
  caller: Caller,
  { email, code }: { email: string; code: string },
): Promise<string> {
  // The attempt is committed before the comparison, so parallel guesses share one budget.
  const [stored] = await queryRows<{ code_hash: Buffer; attempt_count: number }>(
    context.database,
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE phone_id = :phoneId AND expires_at > :now AND attempt_count < ${MAX_ATTEMPT_COUNT}
     RETURNING code_hash, attempt_count`,
    { phoneId: caller.phoneId, now: new Date(context.clock.getTimeMs()) },
  );
  if (!stored) throw createExpiredCodeError();
  if (!timingSafeEqual(stored.code_hash, hashSignInCode(caller, email, code))) {
    if (stored.attempt_count === MAX_ATTEMPT_COUNT) throw createExpiredCodeError();
    throw new ApiError('sign_in_code_invalid', 'code does not match the one sent to email', { field: 'code' });
  }
  return runTransaction(context, async (transactionContext) => {
    const deletedCount = await transactionContext
      .database('sign_in_codes')
      .where({ phone_id: caller.phoneId, code_hash: stored.code_hash })
      .delete();
    if (deletedCount === 0) throw createExpiredCodeError();
    return movePhoneToAccount(transactionContext, caller, email);
  });
}

export async function deleteExpiredSignInCodes({ database, clock }: ServerContext): Promise<void> {
  await database('sign_in_codes').where('expires_at', '<=', new Date(clock.getTimeMs())).delete();
}
