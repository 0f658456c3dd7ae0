import { trimBox } from '../shared/layout/box';
import type { HalfGeometry } from '../shared/layout/halfGeometry';
import { getPanelRegions, type HalfRegions } from '../shared/layout/halfRegions';

/** Keeps the digits above the brightest part of the glow. */
export function getEmberRegions(geometry: HalfGeometry): HalfRegions {
  const { digits, ...regions } = getPanelRegions(geometry);
  return { ...regions, digits: trimBox(digits, { bottom: digits.height * 0.14 }) };
}
