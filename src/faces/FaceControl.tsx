import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { ClockFace } from './clockFace';

const ICON_SIZE_FRACTION = 0.46;

interface FaceControlProps {
  face: ClockFace;
  icon: LucideIcon;
  width: number;
  height: number;
  isFilled?: boolean;
  isPressed?: boolean;
  isDisabled?: boolean;
}

/** Draws a control button in the colors of `face`. The caller handles its touches and labels it. */
export function FaceControl({
  face,
  icon: Glyph,
  width,
  height,
  isFilled = false,
  isPressed = false,
  isDisabled = false,
}: FaceControlProps) {
  const { backgroundColor, iconColor, isSquare } = face.control;
  const size = Math.min(width, height);
  const borderRadius = isSquare ? size / 16 : size / 2;
  return (
    <View
      aria-hidden
      style={[
        styles.control,
        { width, height, borderRadius, backgroundColor },
        isPressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Glyph
        size={size * ICON_SIZE_FRACTION}
        color={iconColor}
        fill={isFilled ? iconColor : 'none'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  pressed: { opacity: 0.65, transform: [{ scale: 0.94 }] },
  disabled: { opacity: 0.4 },
});
