import { deleteExpiredSignInCodes } from '../auth/sign-in';
import type { ServerContext } from '../context';
import { deleteExpiredRateLimits } from '../http/rate-limits';
import { acknowledgePurchase, checkDuePurchases } from '../premium/purchases';
import { expireSessions } from '../sessions/lifecycle';
import { checkStaleSessions } from '../sessions/stale-check';
import { runIngestProcess } from '../weather/ingest-job';
import type { QueueName } from './job-queue';

export async function deleteExpiredData(context: ServerContext): Promise<void> {
  await expireSessions(context);
  await deleteExpiredSignInCodes(context);
  await deleteExpiredRateLimits(context);
}

/** Starts every queue's worker and schedule, except the push workers. shutdownSignal interrupts a running ingest. */
export async function startJobWorkers(context: ServerContext, shutdownSignal: AbortSignal): Promise<void> {
  const { boss } = context.jobQueue;

  async function startWorker<Data>(
    queueName: QueueName,
    pollingIntervalSeconds: number,
    handleJob: (data: Data) => Promise<void>,
  ): Promise<void> {
    await boss.work<Data>(queueName, { pollingIntervalSeconds }, async (jobs) => {
      try {
        for (const job of jobs) await handleJob(job.data);
      } catch (err) {
        context.logger.error({ err, queueName }, 'job failed');
        // pg-boss stores the thrown error in the job row, and the original can quote user data.
        return Promise.reject(new Error(`${queueName} job failed`));
      }
    });
  }

  // The first check precedes listening, so that the grace period after an outage starts with the recovery.
  await checkStaleSessions(context);
  await startWorker('stale-check', 0.5, () => checkStaleSessions(context));
  await boss.schedule('stale-check', '* * * * * *', null, { precision: 'second' });
  await startWorker('expiry', 30, () => deleteExpiredData(context));
  await boss.schedule('expiry', '*/5 * * * *');
  await startWorker('purchase-check', 30, () => checkDuePurchases(context));
  await boss.schedule('purchase-check', '* * * * *');
  await startWorker<{ purchaseId: string }>('purchase-acknowledgement', 1, ({ purchaseId }) =>
    acknowledgePurchase(context, purchaseId),
  );
  if (context.serverConfig.forecast) {
    await boss.send('forecast-ingest');
    await startWorker('forecast-ingest', 30, () => runIngestProcess(context, shutdownSignal));
    await boss.schedule('forecast-ingest', '*/10 * * * *');
  }
}
