import { ENDPOINTS } from '@skipper/api';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { ServerContext } from './context';
import { ApiError } from './errors';
import { drainConnectionsOnClose } from './http/drain-connections';
import { handleError } from './http/error-handler';
import { buildOpenApiDocument } from './http/openapi';
import { registerEndpoints } from './http/router';
import { ROUTE_HANDLERS } from './routes';

const BODY_LIMIT_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

export function buildApp(context: ServerContext): FastifyInstance {
  const app = fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    // The default request log holds the URL, and with it a pairing code or a position.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.serverConfig.TRUSTED_PROXIES,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    // A request that arrives on an open connection during shutdown can carry an alarm, so it is served.
    return503OnClosing: false,
  });

  drainConnectionsOnClose(app);

  // Clients commonly send the JSON content type on a request that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'no endpoint has this method and path');
  });
  app.addHook('onResponse', (request, reply, done) => {
    const { statusCode, elapsedTime } = reply;
    const route = request.routeOptions.url;
    const isRoutine = statusCode < 400 && (route === ENDPOINTS.postFix.path || route === ENDPOINTS.getHealth.path);
    const entry = { method: request.method, route, statusCode, durationMs: Math.round(elapsedTime) };
    request.log[isRoutine ? 'debug' : 'info'](entry, 'request completed');
    // close() ends only the connections that are idle when it is called.
    if (!app.server.listening) app.server.closeIdleConnections();
    done();
  });

  registerEndpoints(app, context, ROUTE_HANDLERS);
  let openApiDocument: object | undefined;
  app.get('/openapi.json', () => (openApiDocument ??= buildOpenApiDocument()));
  return app;
}
