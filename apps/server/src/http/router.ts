import { ENDPOINTS, type Endpoint, type EndpointName, type EndpointRequest, type EndpointResponse } from '@skipper/api';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { authenticateCaller } from '../auth/accounts';
import type { Caller, ServerContext } from '../context';
import { ApiError } from '../errors';

type RouteRequest<Name extends EndpointName> = EndpointRequest<Name> & {
  readonly caller: (typeof ENDPOINTS)[Name] extends { isPublic: true } ? null : Caller;
  readonly ipAddress: string;
};

/** One handler for each of Names. The type check fails when an endpoint has no handler. */
export type RouteHandlers<Names extends EndpointName = EndpointName> = {
  readonly [Name in Names]: (context: ServerContext, request: RouteRequest<Name>) => Promise<EndpointResponse<Name>>;
};

/** Throws invalid_request, naming the first invalid field. */
export function parseRequestPart<Output>(
  partName: string,
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): Output {
  const result = v.safeParse(schema, input, {
    abortEarly: true,
    message: (issue) => (issue.input === undefined ? 'is required' : `must be ${issue.expected ?? 'valid'}`),
  });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const field = v.getDotPath(issue) ?? partName;
  throw new ApiError('invalid_request', `${field} ${issue.message}`, { field });
}

/** Registers every endpoint: authenticate, validate, call the handler, reply with 200 or 204. */
export function registerEndpoints(app: FastifyInstance, context: ServerContext, handlers: RouteHandlers): void {
  for (const [name, endpoint] of Object.entries<Endpoint>(ENDPOINTS)) {
    const handleRequest = handlers[name as EndpointName] as (
      context: ServerContext,
      request: object,
    ) => Promise<unknown>;
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      handler: async (request, reply) => {
        const response = await handleRequest(context, {
          ipAddress: request.ip,
          caller: endpoint.isPublic ? null : await authenticateCaller(context, request.headers.authorization),
          params: endpoint.params && parseRequestPart('params', endpoint.params, request.params),
          query: endpoint.query && parseRequestPart('query', endpoint.query, request.query),
          body: endpoint.body && parseRequestPart('body', endpoint.body, request.body),
        });
        void reply.header('cache-control', 'no-store');
        return endpoint.response ? response : reply.code(204).send();
      },
    });
  }
}
