import type { Knex } from 'knex';
import type { Logger } from 'pino';
import type { MailSender } from './auth/mail-sender';
import type { ServerConfig } from './config';
import type { JobQueue } from './jobs/job-queue';
import type { PurchaseVerifier } from './premium/purchase-verifier';
import type { PushSender } from './push/push-sender';
import type { Clock } from './clock';

/** What an entry point chooses. */
export interface ServerDependencies {
  readonly serverConfig: ServerConfig;
  readonly pushSender: PushSender;
  readonly mailSender: MailSender;
  readonly purchaseVerifier: PurchaseVerifier;
  readonly clock: Clock;
  readonly logger: Logger;
}

export interface ServerContext extends ServerDependencies {
  readonly database: Knex;
  readonly jobQueue: JobQueue;
}

export interface TransactionContext extends ServerContext {
  readonly database: Knex.Transaction;
}

/** The phone that a bearer token identifies. */
export interface Caller {
  readonly uid: string;
  readonly phoneId: string;
  readonly token: string;
}

/** Calls operation with a context whose database is a transaction. Jobs enqueued through it commit with it. */
export function runTransaction<Result>(
  context: ServerContext,
  operation: (transactionContext: TransactionContext) => Promise<Result>,
): Promise<Result> {
  return context.database.transaction((database) => operation({ ...context, database }));
}
