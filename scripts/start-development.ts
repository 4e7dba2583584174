// Serves the development page, and starts the server beside it. The page keeps running if the server cannot start.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createLogger, createServer } from 'vite';

if (existsSync('.env')) process.loadEnvFile();

const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'apps/server/dev/main.ts'], { stdio: 'inherit' });
process.on('exit', () => serverProcess.kill());

// The server prints why it is down; the page's retries would repeat that as proxy errors.
const logger = createLogger();
const logError = logger.error;
logger.error = (message, options) => void (message.includes('http proxy error') || logError(message, options));

const viteServer = await createServer({ configFile: 'apps/mobile/vite.config.mts', customLogger: logger });
await viteServer.listen();
console.log(`App: ${viteServer.resolvedUrls?.local[0]}`);
