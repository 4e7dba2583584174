import {
  ENDPOINTS,
  errorResponseSchema,
  type Endpoint,
  type EndpointInput,
  type EndpointName,
  type EndpointResponse,
} from '@skipper/api';
import * as v from 'valibot';
import type { Clock } from '../clock';
import { ServerError } from '../server-error';

const REQUEST_TIMEOUT_MS = 15_000;

export type Fetch = (
  url: string,
  init: { method: string; headers: Record<string, string>; body?: string; signal: AbortSignal },
) => Promise<Pick<Response, 'ok' | 'status' | 'json'>>;

export interface HttpOptions {
  /** null when the build names no server. */
  readonly serverUrl: string | null;
  readonly fetch: Fetch;
  readonly clock: Clock;
}

interface RequestParts {
  readonly params?: Record<string, string>;
  readonly query?: Record<string, string>;
  readonly body?: unknown;
}

function buildUrl(serverUrl: string, path: string, { params = {}, query }: RequestParts): string {
  const filledPath = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  return serverUrl.replace(/\/$/, '') + filledPath + (query ? `?${new URLSearchParams(query).toString()}` : '');
}

export async function sendRequest<Name extends EndpointName>(
  { serverUrl, fetch, clock }: HttpOptions,
  request: { name: Name; input: EndpointInput<Name>; token?: string },
): Promise<EndpointResponse<Name>> {
  const { name, token } = request;
  const input = request.input as RequestParts;
  const { method, path, response: responseSchema }: Endpoint = ENDPOINTS[name];
  if (serverUrl === null) throw new ServerError('not_configured', `${name} requires serverUrl`);
  const controller = new AbortController();
  const cancelTimeout = clock.startTimer(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const body = JSON.stringify(input.body) as string | undefined;
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(body && { 'content-type': 'application/json' }),
  };
  try {
    const response = await fetch(buildUrl(serverUrl, path, input), {
      method,
      headers,
      body,
      signal: controller.signal,
    });
    const content: unknown = response.status === 204 ? undefined : await response.json();
    if (response.ok) return v.parse(responseSchema ?? v.undefined(), content) as EndpointResponse<Name>;
    const { code, message } = v.parse(errorResponseSchema, content);
    throw new ServerError(code, message);
  } catch (error) {
    // An answer that is not the API's, such as a marina's Wi-Fi sign-in page, means that the server was not reached.
    throw error instanceof ServerError
      ? error
      : new ServerError('offline', `${name} got no valid response`, { cause: error });
  } finally {
    cancelTimeout();
  }
}
