import { useId } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';

import type { DigitsProps } from '../clockFace';
import { GlyphPaths } from '../shared/digits/GlyphPaths';

export function RoyalDigits({ text, palette }: DigitsProps) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x2="0%" y2="100%">
          <Stop offset={0} stopColor={palette.secondaryAccent ?? palette.digits} />
          <Stop offset={1} stopColor={palette.digits} />
        </LinearGradient>
      </Defs>
      <GlyphPaths text={text} fill={`url(#${gradientId})`} />
    </>
  );
}
