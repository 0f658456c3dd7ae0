import { ARBITER_FACE } from './arbiter/arbiterFace';
import type { ClockFace } from './clockFace';
import { COSMOS_FACE } from './cosmos/cosmosFace';
import { DAYLIGHT_FACE } from './daylight/daylightFace';
import { DIGITAL_FACE } from './digital/digitalFace';
import { EMBER_FACE } from './ember/emberFace';
import { HERO_FACE } from './hero/heroFace';
import { NEON_FACE } from './neon/neonFace';
import { PIXEL_FACE } from './pixel/pixelFace';
import { ROYAL_FACE } from './royal/royalFace';
import { TERMINAL_FACE } from './terminal/terminalFace';
import { WALNUT_FACE } from './walnut/walnutFace';
import { ZEN_FACE } from './zen/zenFace';

/** In the order of the face picker. */
export const CLOCK_FACES: readonly ClockFace[] = [
  DIGITAL_FACE,
  DAYLIGHT_FACE,
  ARBITER_FACE,
  WALNUT_FACE,
  PIXEL_FACE,
  EMBER_FACE,
  TERMINAL_FACE,
  NEON_FACE,
  ROYAL_FACE,
  COSMOS_FACE,
  ZEN_FACE,
  HERO_FACE,
];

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
