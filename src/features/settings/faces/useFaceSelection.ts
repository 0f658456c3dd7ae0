import { useRouter } from 'expo-router';

import type { ClockFace } from '../../../faces/clockFace';
import { isFaceLocked } from '../../../faces/faceRegistry';
import { useIsPro } from '../../../state/entitlement/useEntitlement';
import { useActiveFace } from '../../../state/faces/useActiveFace';
import { useUpdateSettings } from '../../../state/settings/useSettings';

export function useFaceSelection(face: ClockFace) {
  const router = useRouter();
  const updateSettings = useUpdateSettings();
  const isSelected = useActiveFace() === face;
  const isLocked = isFaceLocked(face, useIsPro());

  /** The Paywall applies a locked face after the purchase. */
  function selectFace() {
    if (isLocked) {
      router.navigate({ pathname: '/paywall', params: { faceId: face.id } });
    } else {
      updateSettings({ faceId: face.id });
    }
  }

  return { isSelected, isLocked, selectFace };
}
