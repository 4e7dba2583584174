import { JWT } from 'google-auth-library';
import { ProviderError } from './errors';

export interface GoogleApiOptions {
  readonly baseUrl: string;
  readonly serviceAccount: { readonly projectId: string; readonly email: string; readonly privateKey: string };
  /** Sends the OAuth token request, whose URL is a constant of google-auth-library. */
  readonly fetchToken: typeof fetch;
  readonly timeoutMs: number;
}

interface GoogleApiResponse {
  readonly status: number;
  readonly headers: Headers;
  /** null when the body is not JSON. */
  readonly body: unknown;
}

/** Sends a GET request, or a POST request when body is given. Throws a ProviderError when no response arrives. */
type SendGoogleRequest = (path: string, body?: object) => Promise<GoogleApiResponse>;

export function createGoogleApiClient(options: GoogleApiOptions, scopeName: string): SendGoogleRequest {
  const { baseUrl, serviceAccount, fetchToken, timeoutMs } = options;
  // JWT, unlike GoogleAuth, never queries a cloud metadata address for default credentials.
  const jwt = new JWT({
    email: serviceAccount.email,
    key: serviceAccount.privateKey,
    scopes: [`https://www.googleapis.com/auth/${scopeName}`],
    transporterOptions: { timeout: timeoutMs, fetchImplementation: fetchToken },
  });

  return async (path, body) => {
    const { token } = await jwt.getAccessToken().catch((cause: unknown) => {
      throw new ProviderError(`Google access token request failed: scope=${scopeName}`, { cause });
    });
    const response = await fetch(baseUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(timeoutMs),
    }).catch((cause: unknown) => {
      throw new ProviderError(`Google API did not answer: scope=${scopeName}`, { cause });
    });
    return { status: response.status, headers: response.headers, body: await response.json().catch(() => null) };
  };
}
