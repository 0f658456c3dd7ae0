import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { SPACING } from '../theme/tokens';

export function Footnote({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View style={styles.footnote}>
      <Icon icon={icon} color="textMuted" />
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  text: { flex: 1 },
});
