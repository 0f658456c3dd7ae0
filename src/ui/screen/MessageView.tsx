import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { useTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

interface MessageViewProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  /** Shown instead of `icon`. */
  illustration?: ReactNode;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** A centered empty, error or not-found state. */
export function MessageView({ title, message, icon, illustration, children }: MessageViewProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.artwork}>
        {illustration}
        {icon && (
          <View style={[styles.iconTile, { backgroundColor: colors.accentContainer }]}>
            <Icon icon={icon} size={36} color="accent" />
          </View>
        )}
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="label" color="textMuted" align="center">
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  artwork: { alignItems: 'center', marginBottom: SPACING.md },
  iconTile: { padding: SPACING.xl, borderRadius: RADIUS.sheet },
  actions: { gap: SPACING.md, marginTop: SPACING.md },
});
