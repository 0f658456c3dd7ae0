import { memo } from 'react';
import { G } from 'react-native-svg';

import type { DigitsProps } from '../../clockFace';
import { Canvas } from '../artwork/Canvas';
import { useHalf } from '../halfContext';
import { insetBox } from '../layout/box';
import { getDigitsTransform, GlyphPaths } from './GlyphPaths';
import { fitDigits } from './layoutDigits';

/** The margin for a glow or a shadow, as a fraction of the digit height. */
const EFFECT_MARGIN_FRACTION = 0.25;

function SolidDigits({ text, palette }: DigitsProps) {
  return <GlyphPaths text={text} fill={palette.digits} />;
}

/** Draws outlines instead of text: they have fixed cells in every font, and no line box to clip. */
export const ClockDigits = memo(function ClockDigits({ text }: { text: string }) {
  const { face, regions, palette, isHighlighted } = useHalf();
  const { Digits = SolidDigits } = face;
  const box = fitDigits(face.digitOutlines, text, regions.digits);
  return (
    <Canvas
      box={insetBox(box, -box.height * EFFECT_MARGIN_FRACTION)}
      testID={`clock-digits-${text}`}
    >
      <G transform={getDigitsTransform(box)}>
        <Digits text={text} palette={palette} isHighlighted={isHighlighted} />
      </G>
    </Canvas>
  );
});
