import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/theme';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '../theme/tokens';
import { ToastView } from './ToastView';

interface ScreenProps {
  /** A `TabHeader` or a `StackHeader`, fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Fixed below the content without margins, so it takes no space when it renders nothing. */
  banner?: ReactNode;
  /** True in a tab, where the tab bar covers the bottom inset. */
  hasTabBar?: boolean;
  /** When false, `children` fill the screen without margins and handle their own overflow. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of every screen except the clock: safe areas, keyboard, width limit and toast. */
export function Screen({
  header,
  footer,
  banner,
  hasTabBar = false,
  isScrollable = true,
  children,
}: ScreenProps) {
  const { colors, scheme, direction } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        {
          direction,
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingHorizontal: Math.max(insets.left, insets.right),
        },
      ]}
    >
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      <View style={styles.column}>
        {header}
        <View style={styles.fill}>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: contentInset + SPACING.lg }]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, { paddingBottom: contentInset }]}>{children}</View>
          )}
          {isFocused && <ToastView bottomInset={contentInset} />}
        </View>
        {banner}
        {footer ? (
          <View style={[styles.footer, { paddingBottom: bottomInset + SPACING.sm }]}>{footer}</View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
