import { useStore } from 'zustand';

import type { Entitlement } from '../../domain/entitlement/entitlement';
import { useAppRuntime } from '../useAppRuntime';

export function useIsPro(): boolean {
  return useStore(useAppRuntime().entitlementStore, (state) => state.entitlement.pro);
}

export function usePlan(): Entitlement['kind'] {
  return useStore(useAppRuntime().entitlementStore, (state) => state.entitlement.kind);
}
