import type { EndpointInput, EndpointName, EndpointResponse } from '@skipper/api';
import { Mutex } from 'async-mutex';
import type { AuthClient } from '../auth-client';
import type { SecretStore } from '../secret-store';
import { hasServerErrorCode } from '../server-error';
import { sendRequest, type HttpOptions } from './send-request';

const TOKEN_KEY = 'session-token';
/** Tokens of accounts that the server has yet to delete, separated by spaces. */
const DELETION_KEY = 'tokens-to-delete';

export interface ApiClient extends Pick<AuthClient, 'hasAccount' | 'queueDeletion' | 'completeDeletion'> {
  callEndpoint<Name extends EndpointName>(name: Name, input: EndpointInput<Name>): Promise<EndpointResponse<Name>>;
}

/** Sends requests with the account's bearer token, and creates an anonymous account when there is no valid one. */
export function createApiClient(options: HttpOptions, secrets: SecretStore): ApiClient {
  const mutex = new Mutex();
  let deletionCount = 0;

  const readTokensToDelete = async (): Promise<string[]> => (await secrets.getSecret(DELETION_KEY))?.split(' ') ?? [];
  const writeTokensToDelete = (tokens: string[]): Promise<void> =>
    tokens.length > 0 ? secrets.setSecret(DELETION_KEY, tokens.join(' ')) : secrets.deleteSecret(DELETION_KEY);

  function ensureToken(rejectedToken?: string): Promise<string> {
    return mutex.runExclusive(async () => {
      const storedToken = await secrets.getSecret(TOKEN_KEY);
      if (storedToken !== null && storedToken !== rejectedToken) return storedToken;
      const { token } = await sendRequest(options, { name: 'createAnonymousAccount', input: {} });
      await secrets.setSecret(TOKEN_KEY, token);
      return token;
    });
  }

  return {
    async callEndpoint(name, input) {
      const initialDeletionCount = deletionCount;
      const token = await ensureToken();
      try {
        return await sendRequest(options, { name, input, token });
      } catch (error) {
        // A request that was in flight during the deletion must not create a new account.
        if (!hasServerErrorCode(error, 'unauthorized') || deletionCount !== initialDeletionCount) throw error;
        return sendRequest(options, { name, input, token: await ensureToken(token) });
      }
    },
    hasAccount: async () => (await secrets.getSecret(TOKEN_KEY)) !== null,
    queueDeletion: () =>
      mutex.runExclusive(async () => {
        deletionCount++;
        const token = await secrets.getSecret(TOKEN_KEY);
        if (token !== null) await writeTokensToDelete([...(await readTokensToDelete()), token]);
        await secrets.deleteSecret(TOKEN_KEY);
      }),
    async completeDeletion() {
      for (const token of await readTokensToDelete()) {
        await sendRequest(options, { name: 'deleteAccount', input: {}, token }).catch((error: unknown) => {
          if (!hasServerErrorCode(error, 'unauthorized')) throw error;
        });
        await mutex.runExclusive(async () =>
          writeTokensToDelete((await readTokensToDelete()).filter((other) => other !== token)),
        );
      }
    },
  };
}
