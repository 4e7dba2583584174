import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { vi } from 'vitest';
import { POLL_OPTIONS } from './test-server';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Runs an entry point of apps/server with only the given settings. Its working directory has no .env file. */
export function spawnEntryPoint(entryPath, environment, registerCleanup, commandArguments = []) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', path.join(SERVER_DIRECTORY, entryPath), ...commandArguments],
    {
      cwd: import.meta.dirname,
      env: environment,
    },
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);
  const sendSignal = (signal) => (child.kill(signal), exitCode);
  registerCleanup(() => sendSignal('SIGKILL'));
  return {
    exitCode,
    sendSignal,
    getOutput: () => output,
    waitForOutput: (pattern) =>
      vi.waitFor(() => {
        const match = pattern.exec(output);
        if (!match) throw new Error(`output does not match ${pattern}: ${output}`);
        return match[0];
      }, POLL_OPTIONS),
  };
}
