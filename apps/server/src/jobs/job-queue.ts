import { EventEmitter } from 'node:events';
import { PgBoss, type Queue } from 'pg-boss';
import type { Logger } from 'pino';
import type { ServerConfig } from '../config';
import { QUERY_TIMEOUT_MS } from '../database/query';

export const PUSH_RETRY_LIMIT = 3;
export const INGEST_TIMEOUT_SECONDS = 3600;
export const PUSH_TIMEOUT_SECONDS = 3;

/**
 * expireInSeconds bounds how long a killed process holds a push. With supervision, the retry delay and polling added,
 * the second attempt starts within 10 s of the first.
 */
const PUSH_QUEUE_OPTIONS = {
  retryLimit: PUSH_RETRY_LIMIT,
  retryDelay: 1,
  retryBackoff: true,
  expireInSeconds: PUSH_TIMEOUT_SECONDS + 1,
};
/** The short policy keeps at most one job queued, so missed occurrences do not accumulate. */
const SCHEDULED_QUEUE_OPTIONS = { policy: 'short', retryLimit: 0 };

const QUEUE_OPTIONS = {
  'push-android': PUSH_QUEUE_OPTIONS,
  'push-ios': PUSH_QUEUE_OPTIONS,
  // The retries span the three days after which Google Play refunds an unacknowledged purchase.
  'purchase-acknowledgement': {
    retryLimit: 90,
    retryDelay: 1,
    retryBackoff: true,
    retryDelayMax: 3600,
    expireInSeconds: 60,
  },
  'stale-check': SCHEDULED_QUEUE_OPTIONS,
  'purchase-check': SCHEDULED_QUEUE_OPTIONS,
  expiry: SCHEDULED_QUEUE_OPTIONS,
  'forecast-ingest': { ...SCHEDULED_QUEUE_OPTIONS, expireInSeconds: INGEST_TIMEOUT_SECONDS },
} satisfies Record<string, Omit<Queue, 'name'>>;

export type QueueName = keyof typeof QUEUE_OPTIONS;

export interface JobQueue {
  readonly boss: PgBoss;
  /** Emits a queue's name after this process has committed jobs to it. */
  readonly commitEvents: EventEmitter;
}

export async function openJobQueue(serverConfig: ServerConfig, logger: Logger): Promise<JobQueue> {
  // pg-boss passes these to its pg.Pool.
  const poolOptions = {
    connectionString: serverConfig.DATABASE_URL,
    max: Math.min(4, Math.ceil((serverConfig.DATABASE_POOL_SIZE + 1) / 2)),
    query_timeout: QUERY_TIMEOUT_MS,
  };
  const boss = new PgBoss({
    ...poolOptions,
    superviseIntervalSeconds: 1,
    monitorIntervalSeconds: 1,
    cronMonitorIntervalSeconds: 5,
    maintenanceIntervalSeconds: 60,
  });
  boss.on('error', (err) => logger.error({ err }, 'job queue error'));
  await boss.start();
  for (const [name, options] of Object.entries(QUEUE_OPTIONS)) {
    await boss.createQueue(name, { deleteAfterSeconds: 60, ...options });
    // createQueue leaves the options of an existing queue unchanged.
    if ('expireInSeconds' in options) await boss.updateQueue(name, { expireInSeconds: options.expireInSeconds });
  }
  return { boss, commitEvents: new EventEmitter() };
}
