import { G } from 'react-native-svg';

import type { DigitsProps } from '../clockFace';
import { GlyphPaths } from '../shared/digits/GlyphPaths';

/** Draws the unlit segments behind the lit ones. */
export function ArbiterDigits({ text, palette }: DigitsProps) {
  return (
    <G fill={palette.digits}>
      <GlyphPaths text={text.replaceAll(/\d/g, '8')} fillOpacity={0.06} />
      <GlyphPaths text={text} />
    </G>
  );
}
