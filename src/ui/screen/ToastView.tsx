import { StyleSheet, View } from 'react-native';

import { AppText } from '../primitives/AppText';
import { Touchable } from '../primitives/Touchable';
import { useTheme } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from '../theme/tokens';
import { useCurrentToast, useShowToast } from './toastContext';

export function ToastView({ bottomInset }: { bottomInset: number }) {
  const { colors } = useTheme();
  const toast = useCurrentToast();
  const showToast = useShowToast();
  if (toast === null) {
    return null;
  }
  const { message, action } = toast;
  return (
    <View
      style={[styles.toast, { backgroundColor: colors.text, bottom: bottomInset + SPACING.md }]}
    >
      <AppText role="alert" variant="labelMedium" color="background" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={() => {
            showToast(null);
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="bodyStrong" color="accentContainer">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    boxShadow: '0 4px 16px #00000033',
  },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
