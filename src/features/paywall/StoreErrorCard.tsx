import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../ui/primitives/AppText';
import { Card } from '../../ui/primitives/Card';
import { Icon } from '../../ui/primitives/Icon';
import { SPACING } from '../../ui/theme/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

/** The height of the three offers that the card replaces, which avoids a layout shift. */
const MIN_HEIGHT = 196;

interface StoreErrorCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function StoreErrorCard({ icon, title, message }: StoreErrorCardProps) {
  useAnnouncement(title);
  return (
    <Card accessible role="alert" style={styles.card}>
      <Icon icon={icon} size={32} color="warning" />
      <AppText variant="bodyStrong" align="center">
        {title}
      </AppText>
      <AppText variant="label" color="textMuted" align="center">
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: MIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
  },
});
