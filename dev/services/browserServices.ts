import type { Connectivity, Services, Uploads } from '@/services';
import { createTokenStore } from '@/services/tokenStore';

const connectivity: Connectivity = {
  subscribe: (listener) => {
    const controller = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

const systemAppearance: Services['systemAppearance'] = {
  setAppearance: (appearance) => {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
};

const tokenStore = createTokenStore({
  getItemAsync: async (key) => localStorage.getItem(key),
  setItemAsync: async (key, value) => localStorage.setItem(key, value),
  deleteItemAsync: async (key) => localStorage.removeItem(key),
});

const uploads: Uploads = {
  createFilePart: async ({ uri }) => (await fetch(uri)).blob(),
};

/** Replacements for the device services that do not work in the browser preview. */
export const browserServices: Partial<Services> = {
  connectivity,
  systemAppearance,
  tokenStore,
  uploads,
};
