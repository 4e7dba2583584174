import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import type { ServerContext, ServerDependencies } from './context';
import { openDatabase } from './database/database';
import { getErrorCode, StartupError } from './errors';
import { openJobQueue } from './jobs/job-queue';
import { startJobWorkers } from './jobs/workers';
import { startPushWorkers } from './push/push-worker';

const JOB_SHUTDOWN_TIMEOUT_MS = 10_000;

export interface RunningServer {
  readonly url: string;
  readonly context: ServerContext;
  /** Finishes the requests and pushes in flight, then closes every connection. Idempotent. */
  stopServer(): Promise<void>;
}

/** Migrates the database, starts the workers and listens. extendApp runs before the app listens. */
export async function startServer(
  dependencies: ServerDependencies,
  extendApp?: (app: FastifyInstance, context: ServerContext) => void,
): Promise<RunningServer> {
  const { HOST, PORT } = dependencies.serverConfig;
  const database = await openDatabase(dependencies);
  const jobQueue = await openJobQueue(dependencies.serverConfig, dependencies.logger);
  const context = { ...dependencies, database, jobQueue };
  const app = buildApp(context);
  extendApp?.(app, context);
  const shutdown = new AbortController();
  await startJobWorkers(context, shutdown.signal);
  const stopPushWorkers = startPushWorkers(context);

  async function closeResources(): Promise<void> {
    shutdown.abort();
    await app.close();
    await stopPushWorkers();
    await jobQueue.boss.stop({ timeout: JOB_SHUTDOWN_TIMEOUT_MS });
    await dependencies.pushSender.close();
    await database.destroy();
  }

  let closePromise: Promise<void> | undefined;
  try {
    const url = await app.listen({ host: HOST, port: PORT });
    return { url, context, stopServer: () => (closePromise ??= closeResources()) };
  } catch (error) {
    await closeResources();
    throw new StartupError(`Cannot listen on ${HOST}:${PORT} (${getErrorCode(error)}): set PORT or HOST.`);
  }
}
