import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import type { ServerContext } from '../context';
import { ProviderError } from '../errors';
import { INGEST_TIMEOUT_SECONDS } from '../jobs/job-queue';

/** Runs the ingest command as a child process, so that decoding shares neither this thread nor this heap. */
export async function runIngestProcess({ serverConfig, logger }: ServerContext, signal: AbortSignal): Promise<void> {
  const settings = Object.entries({ DATABASE_URL: serverConfig.DATABASE_URL, ...serverConfig.forecast });
  try {
    const { stdout } = await promisify(execFile)(process.execPath, ['--import', 'tsx', 'ingest.ts'], {
      cwd: path.dirname(import.meta.dirname),
      env: { ...process.env, ...Object.fromEntries(settings.map(([name, value]) => [name, String(value)])) },
      timeout: INGEST_TIMEOUT_SECONDS * 1000,
      signal,
    });
    logger.info({ result: stdout.trim().split('\n').at(-1) }, 'forecast ingest finished');
  } catch (cause) {
    if (signal.aborted) return;
    const { stderr = '' } = cause as { stderr?: string };
    throw new ProviderError(`forecast ingest failed: ${stderr.trim()}`, { cause });
  }
}
