import { G } from 'react-native-svg';

import type { DigitsProps } from '../clockFace';
import { GlyphPaths } from '../shared/digits/GlyphPaths';
import { GLOW_LAYERS } from './glowLayers';

export function NeonDigits({ text, palette, isHighlighted }: DigitsProps) {
  return (
    <>
      {isHighlighted && (
        <G fill="none" stroke={palette.secondaryAccent} strokeLinejoin="round">
          {GLOW_LAYERS.map((layer) => (
            <GlyphPaths key={layer.strokeWidth} text={text} {...layer} />
          ))}
          <GlyphPaths text={text} strokeWidth={2.5} />
        </G>
      )}
      <GlyphPaths text={text} fill={palette.digits} />
    </>
  );
}
