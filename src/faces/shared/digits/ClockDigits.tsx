import { memo } from 'react';
import { G } from 'react-native-svg';

import type { DigitPaintProps } from '../../clockFace';
import { Canvas } from '../artwork/Canvas';
import { useHalf } from '../halfContext';
import { insetBox } from '../layout/box';
import { getGlyphRunTransform, GlyphPaths } from './GlyphPaths';
import { fitGlyphRun, layoutDigits } from './layoutDigits';

/** Room for a glow or a shadow, as a fraction of the digit height. */
const EFFECT_MARGIN = 0.25;

function SolidPaint({ palette, children }: DigitPaintProps) {
  return <G fill={palette.digits}>{children}</G>;
}

/** Draws outlines instead of text: they have fixed cells in every font, and no line box to clip. */
export const ClockDigits = memo(function ClockDigits({ text }: { text: string }) {
  const { face, regions, palette, isHighlighted } = useHalf();
  const { DigitPaint = SolidPaint } = face;
  const run = layoutDigits(face.digits, text);
  const box = fitGlyphRun(run, regions.digits);
  return (
    <Canvas box={insetBox(box, -box.height * EFFECT_MARGIN)} testID={`clock-digits-${text}`}>
      <G transform={getGlyphRunTransform(box)}>
        <DigitPaint palette={palette} isHighlighted={isHighlighted}>
          <GlyphPaths run={run} />
        </DigitPaint>
      </G>
    </Canvas>
  );
});
