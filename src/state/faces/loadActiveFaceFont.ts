import { getUnlockedFace } from '../../faces/faceRegistry';
import { loadFaceFont } from '../../faces/shared/labels/faceFont';
import type { AppRuntime } from '../appRuntime';

/** Preloads one font, so that the clock's labels do not change their typeface after it opens. */
export function loadActiveFaceFont({ settingsStore, entitlementStore }: AppRuntime): Promise<void> {
  const { faceId } = settingsStore.getState().settings;
  return loadFaceFont(getUnlockedFace(faceId, entitlementStore.getState().entitlement.pro));
}
