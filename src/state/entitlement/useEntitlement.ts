import { useStore } from 'zustand';

import { useAppRuntime } from '../useAppRuntime';

export function useIsPro(): boolean {
  return useStore(useAppRuntime().entitlementStore, (state) => state.entitlement.pro);
}
