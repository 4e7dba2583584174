import type { SecretStore } from '../secret-store';

export function createNativeSecretStore(secureStore: typeof import('expo-secure-store')): SecretStore {
  // The default is unreadable while the phone is locked. A phone restored from a backup must not inherit the secrets.
  const options = { keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getSecret: (key) => secureStore.getItemAsync(key, options),
    setSecret: (key, value) => secureStore.setItemAsync(key, value, options),
    deleteSecret: (key) => secureStore.deleteItemAsync(key, options),
  };
}
