/** The keychain or keystore, readable while the phone is locked. Keys match [\w.-]+. iOS keeps it after an uninstall. */
export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}
