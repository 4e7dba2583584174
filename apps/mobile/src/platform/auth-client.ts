import type { Account, EndpointInput } from '@skipper/api';

/** The first call of any server client signs in anonymously, as does the first after the account was deleted. */
export interface AuthClient {
  /** Needs no network. */
  hasAccount(): Promise<boolean>;
  getAccount(): Promise<Account>;
  requestSignInCode(email: string): Promise<void>;
  verifySignInCode(email: string, code: string): Promise<Account>;
  registerDevice(device: EndpointInput<'registerDevice'>['body']): Promise<void>;
  /** Signs out with no network, and keeps the token for completeDeletion alone. */
  queueDeletion(): Promise<void>;
  /** Deletes the queued accounts on the server. Resolves at once when there are none. */
  completeDeletion(): Promise<void>;
}
