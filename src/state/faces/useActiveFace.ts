import type { ClockFace } from '../../faces/clockFace';
import { getUnlockedFace } from '../../faces/faceRegistry';
import { useIsPro } from '../entitlement/useEntitlement';
import { useSetting } from '../settings/useSettings';

/** The stored `faceId` outlives an expired subscription, so a renewal restores the face. */
export function useActiveFace(): ClockFace {
  return getUnlockedFace(useSetting('faceId'), useIsPro());
}
