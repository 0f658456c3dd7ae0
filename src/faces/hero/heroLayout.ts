import { insetBox } from '../shared/layout/box';
import type { HalfGeometry } from '../shared/layout/halfGeometry';
import { getPanelRegions, type HalfRegions } from '../shared/layout/halfRegions';

/** Leaves a margin around the digits for their outline, their shadow and the burst. */
export function getHeroRegions(geometry: HalfGeometry): HalfRegions {
  const { digits, ...regions } = getPanelRegions(geometry);
  return { ...regions, digits: insetBox(digits, digits.width * 0.03, digits.height * 0.05) };
}
