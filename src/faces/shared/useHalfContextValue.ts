import { useMemo } from 'react';

import type { TimingMode } from '../../domain/time-control/timeControl';
import type { ClockFace } from '../clockFace';
import type { HalfContextValue } from './halfContext';
import { getHalfPalette, type HalfState, isHighlightedState } from './halfPalette';
import { useIsFaceFontLoaded } from './labels/faceFont';
import { getHalfGeometry, type HalfDimensions } from './layout/halfGeometry';

export interface HalfOptions extends HalfDimensions {
  face: ClockFace;
  state: HalfState;
  isColorBlind: boolean;
  timingMode: TimingMode;
}

/** The value keeps its identity across ticks, also when `insets` is a new object each time. */
export function useHalfContextValue(options: HalfOptions): HalfContextValue {
  const { face, state, isColorBlind, timingMode, width, height, layout, scale } = options;
  const { top, bottom, left, right } = options.insets ?? {};
  const isFontLoaded = useIsFaceFontLoaded(face);
  const geometry = useMemo(
    () => getHalfGeometry({ width, height, layout, scale, insets: { top, bottom, left, right } }),
    [width, height, layout, scale, top, bottom, left, right],
  );
  return useMemo(
    () => ({
      face,
      geometry,
      regions: face.getRegions(geometry),
      palette: getHalfPalette(face.palettes, state, isColorBlind),
      state,
      isHighlighted: isHighlightedState(state),
      timingMode,
      isFontLoaded,
    }),
    [face, geometry, state, isColorBlind, timingMode, isFontLoaded],
  );
}
