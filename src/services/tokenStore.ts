export interface Credentials {
  token: string;
  /** Identifies the account's offline cache before any request is made. */
  userId: string;
}

export interface TokenStore {
  load: () => Promise<Credentials | null>;
  save: (credentials: Credentials) => Promise<void>;
  clear: () => Promise<void>;
}

/** The part of expo-secure-store that a token store needs. */
interface SecretStorage {
  getItemAsync: (key: string) => Promise<string | null>;
  setItemAsync: (key: string, value: string) => Promise<void>;
  deleteItemAsync: (key: string) => Promise<void>;
}

const STORAGE_KEY = 'session';

export function createTokenStore(storage: SecretStorage): TokenStore {
  return {
    load: async () => JSON.parse((await storage.getItemAsync(STORAGE_KEY)) ?? 'null'),
    save: (credentials) => storage.setItemAsync(STORAGE_KEY, JSON.stringify(credentials)),
    clear: () => storage.deleteItemAsync(STORAGE_KEY),
  };
}
