import type { ClockFace } from './clockFace';
import { DIGITAL_FACE } from './digital/digitalFace';

/** In the order of the face picker. */
export const CLOCK_FACES: readonly ClockFace[] = [DIGITAL_FACE];

/** Returns Digital for an unknown `faceId`. */
export function getFace(faceId: string): ClockFace {
  return CLOCK_FACES.find(({ id }) => id === faceId) ?? DIGITAL_FACE;
}

export function isFaceLocked(face: ClockFace, isPro: boolean): boolean {
  return face.isPro && !isPro;
}

/** Like `getFace`, but a locked face also gives Digital. */
export function getUnlockedFace(faceId: string, isPro: boolean): ClockFace {
  const face = getFace(faceId);
  return isFaceLocked(face, isPro) ? DIGITAL_FACE : face;
}
