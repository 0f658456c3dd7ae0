import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Entitlement, parseEntitlement } from '../../domain/entitlement/entitlement';
import type { Services } from '../../services/services';
import { readStoredJson } from '../readStoredJson';

export const ENTITLEMENT_STORAGE_KEY = 'entitlement';

interface EntitlementState {
  entitlement: Entitlement;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export async function createEntitlementStore(services: Services): Promise<EntitlementStore> {
  const entitlement = parseEntitlement(await readStoredJson(services, ENTITLEMENT_STORAGE_KEY));
  return createStore<EntitlementState>(() => ({ entitlement }));
}
