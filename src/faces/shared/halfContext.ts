import { createContext, use } from 'react';

import type { ClockFace, HalfAppearance } from '../clockFace';

export interface HalfContextValue extends HalfAppearance {
  face: ClockFace;
  isFontLoaded: boolean;
}

export const HalfContext = createContext<HalfContextValue | null>(null);

export function useHalf(): HalfContextValue {
  const half = use(HalfContext);
  if (half === null) {
    throw new Error('useHalf requires a ClockHalf ancestor');
  }
  return half;
}
