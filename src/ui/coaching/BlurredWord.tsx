import { useId } from 'react';
import { Defs, Ellipse, RadialGradient, Stop, Svg } from 'react-native-svg';

const WIDTH = 62;
const HEIGHT = 22;
const BASELINE_Y = 19;
const GLYPH_ADVANCE = 6.5;
/** The vertical radius of each glyph. The larger ones are capitals and ascenders. */
const GLYPH_RADII = [9, 6.5, 6, 7, 6.5, 9, 6.5, 8.5];

/**
 * Draws an out-of-focus word as overlapping radial gradients, which look the same on both
 * platforms. The `blur` style filter needs Android 12, and expo-blur defaults to a tint on Android.
 */
export function BlurredWord({ color }: { color: string }) {
  const gradientId = useId();
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={0.44} />
          <Stop offset={0.55} stopColor={color} stopOpacity={0.17} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {GLYPH_RADII.map((radiusY, glyphIndex) => (
        <Ellipse
          key={glyphIndex}
          cx={(glyphIndex + 1) * GLYPH_ADVANCE}
          cy={BASELINE_Y - radiusY}
          rx={GLYPH_ADVANCE}
          ry={radiusY}
          fill={`url(#${gradientId})`}
        />
      ))}
    </Svg>
  );
}
