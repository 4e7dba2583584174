import os from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { MINUTE_MS } from '@skipper/geo';
import { parseServerConfig, readEnvironment } from './config';
import { openDatabase } from './database/database';
import { ProviderError, StartupError } from './errors';
import { createLogger } from './logger';
import { runEntryPoint } from './process';
import { ingestForecast, listCurrentRunTimesMs, RUN_INTERVAL_MS } from './weather/ingest-forecast';

const USAGE = `Usage: npm run ingest -- [--run YYYYMMDDHH] [--wait]
  --run   Ingest this run, instead of the newest published one of the last 24 hours.
  --wait  Check again every minute until a run is fully published.`;

function parseOptions(): { run?: string; wait?: boolean; help?: boolean } {
  try {
    return parseArgs({ options: { run: { type: 'string' }, wait: { type: 'boolean' }, help: { type: 'boolean' } } })
      .values;
  } catch (error) {
    throw new StartupError(`${(error as Error).message}\n${USAGE}`);
  }
}

/** Ignores separators, and minutes and seconds that are 0: 2026060112, 20260601/12 and 2026-06-01T12:00Z are equal. */
function parseRunTimeMs(text: string): number {
  const isoTime = text.replace(/\D/g, '').replace(/^(\d{4})(\d\d)(\d\d)(\d\d)0*$/, '$1-$2-$3T$4:00:00.000Z');
  const runTimeMs = Date.parse(isoTime);
  if (runTimeMs % RUN_INTERVAL_MS === 0 && new Date(runTimeMs).toISOString() === isoTime) return runTimeMs;
  throw new StartupError(`--run must be YYYYMMDDHH in UTC, with hour 00, 06, 12 or 18, received ${text}`);
}

await runEntryPoint(async () => {
  const options = parseOptions();
  if (options.help) return console.log(USAGE);
  const requestedRunTimesMs = options.run === undefined ? null : [parseRunTimeMs(options.run)];
  const settings = Object.entries(readEnvironment()).filter(([name]) => /^(DATABASE_URL$|FORECAST_)/.test(name));
  const serverConfig = parseServerConfig(Object.fromEntries(settings));
  const config = serverConfig.forecast;
  if (!config) throw new StartupError('Invalid configuration: FORECAST_SOURCE_URL must be set');

  // A server on the same machine takes precedence.
  os.setPriority(Math.max(os.getPriority(), os.constants.priority.PRIORITY_BELOW_NORMAL));
  const database = await openDatabase({ serverConfig, logger: createLogger('silent') });
  try {
    for (;;) {
      const runTimesMs = requestedRunTimesMs ?? listCurrentRunTimesMs(Date.now());
      const outcome = await ingestForecast({ database, config, reportProgress: console.log }, runTimesMs);
      if (outcome === 'busy') console.log('Another ingest is running');
      if (outcome !== 'waiting') return;
      if (!options.wait) throw new ProviderError('No requested run is fully published at FORECAST_SOURCE_URL');
      await delay(MINUTE_MS);
    }
  } finally {
    await database.destroy();
  }
});
