import { parseServerConfig, type Environment } from '../src/config';
import type { ServerContext, ServerDependencies } from '../src/context';
import { deleteExpiredData } from '../src/jobs/workers';
import { createLogger } from '../src/logger';
import { checkDuePurchases } from '../src/premium/purchases';
import { startServer, type RunningServer } from '../src/server';
import { checkStaleSessions } from '../src/sessions/stale-check';
import { createTemporaryDatabase, ensureDatabase } from './databases';
import { registerDevelopmentRoutes } from './development-routes';
import {
  createFakeClock,
  createFakeMailSender,
  createFakePurchaseVerifier,
  createFakePushSender,
  type FakeMailSender,
  type FakePushSender,
} from './fakes';

export interface DevelopmentServerOptions {
  /** Created if it is missing. By default a temporary database, which stopServer drops. */
  readonly databaseUrl?: string;
  /** Settings by name. PORT defaults to a free port. */
  readonly environment?: Environment;
  /** The clock's initial time; by default the system's. */
  readonly startTimeMs?: number;
  /** Receives one line for each mail. */
  readonly printLine?: (line: string) => void;
  /** Replaces the fakes or the logger. */
  readonly overrides?: Partial<Omit<ServerDependencies, 'serverConfig' | 'clock'>>;
}

export interface DevelopmentServer extends RunningServer {
  readonly databaseUrl: string;
  readonly pushSender: FakePushSender;
  readonly mailSender: FakeMailSender;
  /** Moves the server's clock, then runs the stale check, the expiry and the purchase check. */
  advanceTime(durationMs: number): Promise<void>;
}

/** Starts the server on 127.0.0.1 with fake providers, an adjustable clock and the /dev routes. */
export async function startDevelopmentServer(options: DevelopmentServerOptions = {}): Promise<DevelopmentServer> {
  const { databaseUrl } = options;
  if (databaseUrl === undefined) return startWithTemporaryDatabase(options);
  const serverConfig = parseServerConfig({
    PORT: '0',
    LOG_LEVEL: 'warn',
    DATABASE_POOL_SIZE: '3',
    ...options.environment,
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
  });
  await ensureDatabase(databaseUrl);
  const clock = createFakeClock(options.startTimeMs);
  const senders = { pushSender: createFakePushSender(), mailSender: createFakeMailSender(options.printLine) };

  async function advanceTime(context: ServerContext, durationMs: number): Promise<void> {
    // The skipped interval is recorded as checked first; otherwise the stale check would read it as an outage.
    await context
      .database('stale_check_state')
      .insert({ checked_at: new Date(clock.getTimeMs() + durationMs) })
      .onConflict('id')
      .merge();
    clock.addOffset(durationMs);
    await checkStaleSessions(context);
    await deleteExpiredData(context);
    await checkDuePurchases(context);
  }

  const logger = createLogger(serverConfig.LOG_LEVEL);
  const server = await startServer(
    { serverConfig, clock, logger, ...senders, purchaseVerifier: createFakePurchaseVerifier(), ...options.overrides },
    (app, context) =>
      registerDevelopmentRoutes(app, { ...senders, advanceTime: (durationMs) => advanceTime(context, durationMs) }),
  );
  return { ...server, ...senders, databaseUrl, advanceTime: (durationMs) => advanceTime(server.context, durationMs) };
}

async function startWithTemporaryDatabase(options: DevelopmentServerOptions): Promise<DevelopmentServer> {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  try {
    const server = await startDevelopmentServer({ ...options, databaseUrl });
    return { ...server, stopServer: () => server.stopServer().finally(dropDatabase) };
  } catch (error) {
    await dropDatabase();
    throw error;
  }
}
