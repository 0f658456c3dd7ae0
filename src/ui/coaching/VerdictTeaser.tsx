import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { useTheme } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { BlurredWord } from './BlurredWord';

/** A blurred badge that opens the Paywall. It has no props, so it cannot reveal a verdict. */
export function VerdictTeaser() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  return (
    <Touchable
      aria-label={t('verdict.unlock')}
      onPress={() => router.navigate('/paywall')}
      style={styles.target}
    >
      <View style={[styles.badge, { backgroundColor: colors.surfaceMuted }]}>
        <Icon icon={Lock} size={12} color="textMuted" />
        <BlurredWord color={colors.text} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, alignItems: 'flex-start', justifyContent: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.badge,
  },
});
