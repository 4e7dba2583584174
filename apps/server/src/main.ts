import { parseServerConfig, readEnvironment } from './config';
import { createLogger } from './logger';
import { runEntryPoint, stopOnSignal } from './process';
import { createProviders, reportMissingProviders } from './providers';
import { startServer } from './server';
import { systemClock } from './clock';

await runEntryPoint(async () => {
  const serverConfig = parseServerConfig(readEnvironment());
  const logger = createLogger(serverConfig.LOG_LEVEL);
  reportMissingProviders(serverConfig, logger);
  const server = await startServer({ serverConfig, logger, clock: systemClock, ...createProviders(serverConfig) });
  stopOnSignal(server.stopServer);
});
