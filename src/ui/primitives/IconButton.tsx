import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** `plain` has no background, for use inside a card. */
  variant?: 'surface' | 'plain';
  isDirectional?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDirectional,
  isDisabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  const hasSurface = variant === 'surface';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, hasSurface && { backgroundColor: colors.surface }]}
    >
      <Icon icon={icon} color={hasSurface ? 'text' : 'textMuted'} isDirectional={isDirectional} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
