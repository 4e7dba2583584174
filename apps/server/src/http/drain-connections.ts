import type { FastifyInstance } from 'fastify';

const DRAIN_INTERVAL_MS = 100;

/**
 * On shutdown, closes every connection once no request is in flight. Node alone waits out the keep-alive timeout for a
 * connection that was busy, or not yet used, when the shutdown began.
 */
export function drainConnectionsOnClose(app: FastifyInstance): void {
  const { server } = app;
  let requestCount = 0;
  server.prependListener('request', (_, response) => {
    requestCount++;
    response.once('close', () => requestCount--);
  });
  app.addHook('preClose', async () => {
    const timer = setInterval(() => requestCount === 0 && server.closeAllConnections(), DRAIN_INTERVAL_MS).unref();
    server.once('close', () => clearInterval(timer));
  });
}
