import { G } from 'react-native-svg';

import type { DigitsProps } from '../clockFace';
import { GlyphPaths } from '../shared/digits/GlyphPaths';

/** Draws the shadow, the outline and the fill as layers: react-native-svg has no `paint-order`. */
export function HeroDigits({ text, palette }: DigitsProps) {
  return (
    <>
      <G
        fill={palette.digitSurface}
        stroke={palette.digitSurface}
        strokeWidth={11}
        strokeLinejoin="round"
      >
        <GlyphPaths text={text} transform="translate(5 6)" />
        <GlyphPaths text={text} />
      </G>
      <GlyphPaths text={text} fill={palette.digits} />
    </>
  );
}
