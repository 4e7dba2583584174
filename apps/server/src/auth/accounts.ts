import { createHash, randomBytes } from 'node:crypto';
import type { Account, Credentials } from '@skipper/api';
import type { Caller, ServerContext } from '../context';
import { createBatchedFunction } from '../database/batch';
import { queryRow, queryRows } from '../database/query';
import { ApiError } from '../errors';
import { consumeRateLimit } from '../http/rate-limits';
import { getEntitlement } from '../premium/entitlements';

const TOKEN_BYTE_COUNT = 32;

const hashToken = (token: string): Buffer => createHash('sha256').update(token).digest();

export const createUnauthorizedError = (): ApiError =>
  new ApiError('unauthorized', 'Authorization must hold a valid bearer token');

export async function createAnonymousAccount(context: ServerContext, ipAddress: string): Promise<Credentials> {
  await consumeRateLimit(context, 'accountsPerAddress', { ipAddress });
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const { uid } = await queryRow<{ uid: string }>(
    context.database,
    `WITH account AS (INSERT INTO accounts DEFAULT VALUES RETURNING uid)
     INSERT INTO phones (uid, token_hash) SELECT uid, :tokenHash FROM account RETURNING uid`,
    { tokenHash: hashToken(token) },
  );
  return { uid, token };
}

const findPhone = createBatchedFunction(async ({ database }, tokenHashes: readonly Buffer[]) => {
  const rows = await queryRows<{ phone: { id: string; uid: string } | null }>(
    database,
    `SELECT (SELECT json_build_object('id', id, 'uid', uid) FROM phones WHERE token_hash = token.hash) AS phone
     FROM unnest(CAST(:tokenHashes AS bytea[])) WITH ORDINALITY AS token (hash, number) ORDER BY number`,
    { tokenHashes: [...tokenHashes] },
  );
  return rows.map((row) => row.phone);
}, setImmediate);

export async function authenticateCaller(context: ServerContext, authorizationHeader = ''): Promise<Caller> {
  const token = /^Bearer +(\S+)$/i.exec(authorizationHeader)?.[1];
  if (!token) throw createUnauthorizedError();
  const phone = await findPhone(context, hashToken(token));
  if (!phone) throw createUnauthorizedError();
  return { uid: phone.uid, phoneId: phone.id, token };
}

export async function getAccount(context: ServerContext, uid: string): Promise<Account> {
  const account = await context.database('accounts').where({ uid }).first<Pick<Account, 'email'> | undefined>('email');
  if (!account) throw createUnauthorizedError();
  return { uid, email: account.email, entitlement: await getEntitlement(context, uid) };
}
