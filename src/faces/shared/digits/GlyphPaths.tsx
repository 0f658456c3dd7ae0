import { Path } from 'react-native-svg';

import type { Box } from '../layout/box';
import { DIGIT_HEIGHT, type GlyphRun } from './layoutDigits';

/** Returns the SVG transform from outline units to a box that `fitGlyphRun` returned. */
export function getGlyphRunTransform({ x, y, height }: Box): string {
  return `translate(${x} ${y}) scale(${height / DIGIT_HEIGHT})`;
}

/** The paths inherit their fill and stroke from the enclosing group. */
export function GlyphPaths({ run }: { run: GlyphRun }) {
  return run.glyphs.map(({ path, x, y, scale }, index) => (
    <Path key={index} d={path} transform={`translate(${x} ${y}) scale(${scale})`} />
  ));
}
