import type { Services } from '../services/services';

/** Resolves to null when the value at `key` is absent, unreadable or not JSON. */
export async function readStoredJson(services: Services, key: string): Promise<unknown> {
  try {
    return JSON.parse((await services.keyValueStore.getItem(key)) ?? 'null');
  } catch (error) {
    services.logError(error);
    return null;
  }
}
