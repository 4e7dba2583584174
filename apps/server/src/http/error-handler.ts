import { ERROR_STATUS_BY_CODE, type ErrorResponse } from '@skipper/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isTransientDatabaseError } from '../database/database';
import { ApiError, ProviderError } from '../errors';

function convertToErrorResponse(error: Error & Partial<FastifyError>): ErrorResponse {
  const { statusCode = 500, code, message } = error;
  if (error instanceof ApiError) return { code: error.code, message, ...error.details };
  if (error instanceof ProviderError) return { code: 'unavailable', message };
  if (statusCode === 413) return { code: 'payload_too_large', message, field: 'body' };
  if (statusCode === 415) return { code: 'unsupported_media_type', message: 'Content-Type must be application/json' };
  if (statusCode < 500) {
    const isUrlError = code === 'FST_ERR_BAD_URL' || code === 'FST_ERR_MAX_PARAM_LENGTH';
    return { code: 'invalid_request', message, field: isUrlError ? 'url' : 'body' };
  }
  if (isTransientDatabaseError(error)) return { code: 'unavailable', message: 'the database is unavailable' };
  return { code: 'internal_error', message: 'internal server error' };
}

export function handleError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const response = convertToErrorResponse(error);
  const status = ERROR_STATUS_BY_CODE[response.code];
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  if (response.retryAfterSeconds !== undefined) void reply.header('retry-after', response.retryAfterSeconds);
  if (response.code === 'unauthorized') void reply.header('www-authenticate', 'Bearer');
  void reply.code(status).send(response);
}
