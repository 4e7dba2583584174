import { build, preview } from 'vite';

const VITE_OPTIONS = { configFile: 'apps/mobile/vite.config.mts', logLevel: 'error' } as const;

export default async function buildPage() {
  await build(VITE_OPTIONS);
}

/** Serves the last build on a free loopback port. */
export async function servePage() {
  const server = await preview({ ...VITE_OPTIONS, preview: { port: 0, proxy: {} } });
  return { url: server.resolvedUrls.local[0], stopServer: () => server.close() };
}
