import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { RADIUS, SPACING } from '../theme/tokens';
import { type Tone, ToneView } from './ToneView';

interface ToneBadgeProps {
  tone: Tone;
  icon: LucideIcon;
  label: string;
}

export function ToneBadge({ tone, icon, label }: ToneBadgeProps) {
  return (
    <ToneView tone={tone} style={styles.badge}>
      <Icon icon={icon} size={13} color={tone} />
      <AppText variant="badge" color={tone} style={styles.label}>
        {label}
      </AppText>
    </ToneView>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
  label: { flexShrink: 1 },
});
