export interface Credentials {
  token: string;
  /** Identifies the account's offline cache before any request is made. */
  userId: string;
}

export interface TokenStore {
  load: () => Promise<Credentials | null>;
  save: (credentials: Credentials) => Promise<void>;
  clear: () => Promise<void>;
  /** Resolves to the tokens of signed-out sessions that the server has not revoked yet. */
  loadRevocationQueue: () => Promise<string[]>;
  saveRevocationQueue: (tokens: string[]) => Promise<void>;
}

/** The part of expo-secure-store that a token store needs. */
interface SecretStorage {
  getItemAsync: (key: string) => Promise<string | null>;
  setItemAsync: (key: string, value: string) => Promise<void>;
  deleteItemAsync: (key: string) => Promise<void>;
}

const SESSION_KEY = 'session';
const REVOCATION_QUEUE_KEY = 'revocationQueue';

export function createTokenStore(storage: SecretStorage): TokenStore {
  return {
    load: async () => JSON.parse((await storage.getItemAsync(SESSION_KEY)) ?? 'null'),
    save: (credentials) => storage.setItemAsync(SESSION_KEY, JSON.stringify(credentials)),
    clear: () => storage.deleteItemAsync(SESSION_KEY),
    loadRevocationQueue: async () =>
      JSON.parse((await storage.getItemAsync(REVOCATION_QUEUE_KEY)) ?? '[]'),
    saveRevocationQueue: (tokens) =>
      storage.setItemAsync(REVOCATION_QUEUE_KEY, JSON.stringify(tokens)),
  };
}
