import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Path, Pattern, Rect, Svg } from 'react-native-svg';

interface StripesProps {
  color: string;
  /** The horizontal distance from one stripe to the next. */
  period?: number;
}

/** Defines diagonal stripes for `fill="url(#id)"` inside an `Svg`. */
export function StripePattern({ id, color, period = 8 }: StripesProps & { id: string }) {
  const half = period / 2;
  return (
    <Defs>
      <Pattern id={id} width={period} height={period} patternUnits="userSpaceOnUse">
        <Path d={`M0 0H${half}L0 ${half}ZM${period} 0V${half}L${half} ${period}H0Z`} fill={color} />
      </Pattern>
    </Defs>
  );
}

/** Covers its parent with the stripes of color-blind mode. The parent clips the corners. */
export function Stripes(props: StripesProps) {
  const patternId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="100%" height="100%">
        <StripePattern id={patternId} {...props} />
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
});
