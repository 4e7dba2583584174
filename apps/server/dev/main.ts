import { readEnvironment } from '../src/config';
import { runEntryPoint, stopOnSignal } from '../src/process';
import { getDevelopmentDatabaseUrl } from './databases';
import { startDevelopmentServer } from './development-server';

await runEntryPoint(async () => {
  const server = await startDevelopmentServer({
    databaseUrl: getDevelopmentDatabaseUrl(),
    environment: { PORT: '3000', ...readEnvironment() },
    printLine: console.log,
  });
  stopOnSignal(server.stopServer);
  console.log(`Server: ${server.url}`);
});
