import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../primitives/AppText';
import { useTheme } from '../theme/theme';
import { MAX_CONTENT_WIDTH, RADIUS, SCREEN_MARGIN, SPACING } from '../theme/tokens';
import { Overlay } from './Overlay';
import { useSheetMotion } from './useSheetMotion';

interface SheetProps {
  title: string;
  message?: string;
  /**
   * Called by a press outside, a drag down, Android's back button and iOS's escape gesture. Without
   * it, the sheet cannot be dismissed.
   */
  onClose?: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. It scrolls and stays above the keyboard. */
export function Sheet({ title, message, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const { colors, direction } = useTheme();
  const insets = useSafeAreaInsets();
  const { scrimStyle, panelStyle, dragHandlers } = useSheetMotion(onClose);

  // `KeyboardAvoidingView` ignores a keyboard that opened before its mount, which would cover the sheet.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <Overlay onRequestClose={() => onClose?.()}>
      <View
        testID="sheet"
        aria-modal
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, { direction }]}
      >
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.container,
            {
              paddingTop: insets.top + SPACING.xl,
              paddingHorizontal: Math.max(insets.left, insets.right),
            },
          ]}
        >
          {onClose && (
            <Pressable
              role="button"
              aria-label={t('common.dismiss')}
              onPress={() => onClose()}
              style={[StyleSheet.absoluteFill, styles.backdrop]}
            />
          )}
          <Animated.View style={[styles.panel, { backgroundColor: colors.surface }, panelStyle]}>
            <View {...dragHandlers} style={styles.header}>
              <View style={[styles.handle, onClose && { backgroundColor: colors.border }]} />
              <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
                {title}
              </AppText>
            </View>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + SPACING.lg },
              ]}
            >
              {message !== undefined && (
                <AppText variant="label" color="textMuted" style={styles.message}>
                  {message}
                </AppText>
              )}
              {children}
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  backdrop: { outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.round,
  },
  content: { gap: SPACING.md, paddingTop: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xs, gap: SPACING.sm },
  message: { marginTop: -SPACING.sm },
});
