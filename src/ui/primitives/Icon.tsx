import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { type ColorName, useTheme } from '../theme/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  /** Mirrors the icon in a right-to-left layout. */
  isDirectional?: boolean;
}

/** A decorative icon. The enclosing control carries the label. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  isFilled = false,
  isDirectional = false,
}: IconProps) {
  const { colors, direction } = useTheme();
  return (
    <View aria-hidden style={isDirectional && direction === 'rtl' && styles.mirrored}>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
