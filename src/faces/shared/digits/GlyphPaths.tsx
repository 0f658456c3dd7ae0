import { G, type GProps, Path } from 'react-native-svg';

import { useHalf } from '../halfContext';
import type { Box } from '../layout/box';
import { DIGIT_HEIGHT, layoutDigits } from './layoutDigits';

/** Returns the SVG transform from outline units to a box that `fitDigits` returned. */
export function getDigitsTransform({ x, y, height }: Box): string {
  return `translate(${x} ${y}) scale(${height / DIGIT_HEIGHT})`;
}

/** Draws `text` in the face's digit outlines, `DIGIT_HEIGHT` units high. */
export function GlyphPaths({ text, ...groupProps }: GProps & { text: string }) {
  const { glyphs } = layoutDigits(useHalf().face.digitOutlines, text);
  return (
    <G {...groupProps}>
      {glyphs.map(({ path, x, y, scale }, index) => (
        <Path key={index} d={path} transform={[scale, 0, 0, scale, x, y]} />
      ))}
    </G>
  );
}
