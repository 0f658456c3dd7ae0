import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { useAnnouncement } from '../useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  info: { icon: Info, foreground: 'text', background: 'surfaceMuted' },
  success: { icon: CircleCheck, foreground: 'positive', background: 'positiveContainer' },
  warning: { icon: TriangleAlert, foreground: 'warning', background: 'warningContainer' },
  error: { icon: CircleAlert, foreground: 'error', background: 'errorContainer' },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  title: string;
  message?: string;
  /** Actions, shown under the text. */
  children?: ReactNode;
}

/** An inline status message. Screen readers announce `title` when it appears. */
export function Notice({ tone, title, message, children }: NoticeProps) {
  const { colors } = useTheme();
  const { icon, foreground, background } = TONES[tone];
  useAnnouncement(title);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View accessible role="alert" style={styles.content}>
        <Icon icon={icon} color={foreground} />
        <View style={styles.texts}>
          <AppText variant="labelStrong" color={foreground}>
            {title}
          </AppText>
          {message !== undefined && <AppText variant="caption">{message}</AppText>}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.button },
  content: { flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1, gap: 2 },
});
