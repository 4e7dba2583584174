import { ProviderError, StartupError } from './errors';

/** Runs an entry point. A StartupError or ProviderError ends the process with status 1 and a message of one line. */
export async function runEntryPoint(runMain: () => Promise<void>): Promise<void> {
  try {
    await runMain();
  } catch (error) {
    if (!(error instanceof StartupError || error instanceof ProviderError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

/** Calls stopServer on SIGINT and SIGTERM. npm and a terminal can each deliver the signal, so it must be idempotent. */
export function stopOnSignal(stopServer: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stopServer().then(() => process.exit()));
}
