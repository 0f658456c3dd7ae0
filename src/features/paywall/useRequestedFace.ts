import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import type { ClockFace } from '../../faces/clockFace';
import { CLOCK_FACES } from '../../faces/faceRegistry';
import { useIsPro } from '../../state/entitlement/useEntitlement';
import { useUpdateSettings } from '../../state/settings/useSettings';

/** Returns the face that the route's `faceId` names, and selects it once the user has Pro. */
export function useRequestedFace(): ClockFace | undefined {
  const { faceId } = useLocalSearchParams<{ faceId?: string }>();
  const isPro = useIsPro();
  const updateSettings = useUpdateSettings();
  const face = CLOCK_FACES.find(({ id }) => id === faceId);
  useEffect(() => {
    if (isPro && face) {
      updateSettings({ faceId: face.id });
    }
  }, [isPro, face, updateSettings]);
  return face;
}
