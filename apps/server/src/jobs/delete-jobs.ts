import { fromKnex } from 'pg-boss';
import type { TransactionContext } from '../context';
import type { QueueName } from './job-queue';

/** Deletes the jobs of queueName, in any state, whose data contains the entries of data. */
export async function deleteJobs(context: TransactionContext, queueName: QueueName, data: object): Promise<void> {
  const { boss } = context.jobQueue;
  const db = fromKnex(context.database);
  const jobs = await boss.findJobs(queueName, { where: { data }, limit: 100_000, db });
  const jobIds = jobs.map((job) => job.id);
  if (jobIds.length > 0) await boss.deleteJob(queueName, jobIds, { db });
}
