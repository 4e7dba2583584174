import { fromKnex, type Job } from 'pg-boss';
import type { ServerContext } from '../context';
import { deleteDeviceToken } from '../devices/devices';
import { PUSH_RETRY_LIMIT, PUSH_TIMEOUT_SECONDS, type QueueName } from '../jobs/job-queue';
import { DEVICE_PLATFORMS, getPushQueueName, type PushJob } from './push-jobs';
import { loadPushMessages } from './push-messages';
import type { PushMessage, PushResult } from './push-sender';

/** A send that times out is retried but not aborted, so a slow provider can still deliver it. */
const SEND_TIMEOUT_MS = PUSH_TIMEOUT_SECONDS * 1000;
/** Polling finds retries and the jobs of other processes. This process's own jobs are fetched on commit. */
const POLLING_INTERVAL_MS = 500;
const BATCH_SIZE = 200;
const MAX_CONCURRENT_SEND_COUNT = 1000;

type StopWorker = () => Promise<void>;

async function sendWithTimeout({ pushSender, logger }: ServerContext, message: PushMessage): Promise<PushResult> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<PushResult>((resolve) => {
    timer = setTimeout(resolve, SEND_TIMEOUT_MS, { outcome: 'retry', reason: `no answer in ${SEND_TIMEOUT_MS} ms` });
  });
  try {
    return await Promise.race([pushSender.sendPush(message), timeout]);
  } catch (err) {
    logger.warn({ err, platform: message.platform }, 'sendPush threw');
    return { outcome: 'retry', reason: 'sendPush threw' };
  } finally {
    clearTimeout(timer);
  }
}

/** A failed job's delay is fixed by its queue, so a job with Retry-After is replaced by a deferred one. */
async function scheduleRetry(context: ServerContext, job: Job<PushJob>, retryAfterMs?: number): Promise<void> {
  const { boss } = context.jobQueue;
  if (retryAfterMs === undefined) {
    await boss.fail(job.name, job);
    return;
  }
  await context.database.transaction(async (transaction) => {
    const db = fromKnex(transaction);
    const data = { ...job.data, priorRetryCount: getRetryCount(job) + 1 };
    await boss.deleteJob(job.name, job.id, { db });
    await boss.send(job.name, data, { db, startAfter: Math.ceil(retryAfterMs / 1000) });
  });
}

function getRetryCount(job: Job<PushJob>): number {
  return job.retryCount + (job.data.priorRetryCount ?? 0);
}

/** Returns whether the job is finished; otherwise its retry has been scheduled. */
async function deliverPush(context: ServerContext, job: Job<PushJob>, message: PushMessage): Promise<boolean> {
  const result = await sendWithTimeout(context, message);
  const retryCount = getRetryCount(job);
  const logEntry = { ...result, platform: message.platform, type: message.data.type, retryCount };
  if (result.outcome === 'retry' && retryCount < PUSH_RETRY_LIMIT) {
    context.logger.warn(logEntry, 'push will be retried');
    await scheduleRetry(context, job, result.retryAfterMs);
    return false;
  }
  if (result.outcome === 'unregistered') await deleteDeviceToken(context, message.deviceToken);
  if ('reason' in result) context.logger.error(logEntry, 'push failed');
  else context.logger.info(logEntry, 'push completed');
  return true;
}

/**
 * Fetches jobs in batches and sends each one independently. boss.work() is not used because it fetches nothing until
 * the whole batch has settled, so one send that hangs would delay other boats' alerts.
 * A job whose outcome cannot be recorded expires and is retried, so delivery is at least once.
 */
function startQueueWorker(context: ServerContext, queueName: QueueName): StopWorker {
  const { boss, commitEvents } = context.jobQueue;
  const pendingSends = new Set<Promise<void>>();
  const finishedJobIds: string[] = [];
  let isStopping = false;
  let resumeLoop = (): void => {};
  const requestFetch = (): void => resumeLoop();
  const logError = (err: unknown): void => context.logger.error({ err, queueName }, 'push worker error');

  function startSend(job: Job<PushJob>, message: PushMessage | null | undefined): void {
    const send = (message ? deliverPush(context, job, message) : Promise.resolve(true))
      .then((isFinished) => {
        if (isFinished) finishedJobIds.push(job.id);
      }, logError)
      .finally(() => {
        pendingSends.delete(send);
        requestFetch();
      });
    pendingSends.add(send);
  }

  async function dispatchBatch(): Promise<void> {
    const batchSize = Math.min(BATCH_SIZE, MAX_CONCURRENT_SEND_COUNT - pendingSends.size);
    const jobs = batchSize > 0 ? await boss.fetch<PushJob>(queueName, { batchSize }) : [];
    if (jobs.length === 0) return;
    const jobData = jobs.map((job) => job.data);
    const messages = await loadPushMessages(context, jobData).catch(async (error: unknown) => {
      await boss.fail(queueName, jobs);
      throw error;
    });
    jobs.forEach((job, jobIndex) => startSend(job, messages[jobIndex]));
    if (jobs.length === batchSize) requestFetch();
  }

  async function deleteFinishedJobs(): Promise<void> {
    const jobIds = [...finishedJobIds];
    if (jobIds.length > 0) await boss.deleteJob(queueName, jobIds);
    finishedJobIds.splice(0, jobIds.length);
  }

  async function runLoop(): Promise<void> {
    while (!isStopping) {
      // Created before the fetch, so that a request made during the fetch is not lost.
      const nextRequest = new Promise<void>((resolve) => (resumeLoop = resolve));
      await Promise.all([dispatchBatch().catch(logError), deleteFinishedJobs().catch(logError)]);
      await nextRequest;
    }
    await Promise.all(pendingSends);
    await deleteFinishedJobs().catch(logError);
  }

  const pollingTimer = setInterval(requestFetch, POLLING_INTERVAL_MS);
  commitEvents.on(queueName, requestFetch);
  const loop = runLoop();
  return () => {
    isStopping = true;
    clearInterval(pollingTimer);
    commitEvents.off(queueName, requestFetch);
    requestFetch();
    return loop;
  };
}

/** The returned function stops fetching and waits for the sends in flight. */
export function startPushWorkers(context: ServerContext): StopWorker {
  const stopFunctions = DEVICE_PLATFORMS.map((platform) => startQueueWorker(context, getPushQueueName(platform)));
  return async () => {
    await Promise.all(stopFunctions.map((stopWorker) => stopWorker()));
  };
}
