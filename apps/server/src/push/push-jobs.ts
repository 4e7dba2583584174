import type { DevicePlatform, PushEndReason } from '@skipper/api';
import { fromKnex } from 'pg-boss';
import type { TransactionContext } from '../context';
import { deleteJobs } from '../jobs/delete-jobs';
import type { QueueName } from '../jobs/job-queue';

export const DEVICE_PLATFORMS: readonly DevicePlatform[] = ['android', 'ios'];

/** A job holds no position, name or device token: the worker reads those when it sends. */
export type PushJob = {
  readonly phoneId: string;
  /** The retries that earlier jobs used, when this job replaces one that received Retry-After. */
  readonly priorRetryCount?: number;
} & (
  | { readonly sessionId: string; readonly alertId: string }
  // Self-contained, because the session row can be gone.
  | { readonly noticeId: string; readonly code: string; readonly endReason: PushEndReason }
);

export interface AddressedPushJob {
  /** null for a phone with no device token, which gets no job. */
  readonly platform: DevicePlatform | null;
  readonly data: PushJob;
}

/** Each platform has its own queue, so that one provider's backlog cannot delay the other's pushes. */
export const getPushQueueName = (platform: DevicePlatform): QueueName => `push-${platform}`;

export async function enqueuePushJobs(context: TransactionContext, jobs: readonly AddressedPushJob[]): Promise<void> {
  const { database, jobQueue } = context;
  for (const platform of DEVICE_PLATFORMS) {
    const platformJobs = jobs.filter((job) => job.platform === platform).map(({ data }) => ({ data }));
    if (platformJobs.length === 0) continue;
    const queueName = getPushQueueName(platform);
    await jobQueue.boss.insert(queueName, platformJobs, { db: fromKnex(database) });
    // After a rollback the event only causes an empty fetch.
    const emitCommitEvent = (): boolean => jobQueue.commitEvents.emit(queueName);
    database.executionPromise.then(emitCommitEvent, emitCommitEvent);
  }
}

export async function deletePushJobs(
  context: TransactionContext,
  data: { phoneId: string } | { sessionId: string },
): Promise<void> {
  for (const platform of DEVICE_PLATFORMS) await deleteJobs(context, getPushQueueName(platform), data);
}
