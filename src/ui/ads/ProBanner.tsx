import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { AdSlotProps } from '../../services/adSlot';
import { PieceImage } from '../board/PieceImage';
import { AppText } from '../primitives/AppText';
import { Touchable } from '../primitives/Touchable';
import { useTheme } from '../theme/theme';
import { BRAND_COLORS, RADIUS, SCREEN_MARGIN, SPACING } from '../theme/tokens';

/** The banner is fixed above the tab bar, where text at 200% would cover a small screen. */
const MAX_FONT_SCALE = 1.3;
const MIN_WIDTH_FOR_ICON = 375;

/** The production `AdSlot`: an advertisement for Pro, with no ad network. */
export function ProBanner({ onUpgrade }: AdSlotProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={t('banner.label')}
      accessibilityHint={t('banner.message')}
      onPress={() => onUpgrade()}
      style={[styles.banner, { backgroundColor: colors.accentContainer }]}
    >
      {width / fontScale >= MIN_WIDTH_FOR_ICON && (
        <View style={styles.icon}>
          <PieceImage type="n" color="w" size={32} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="labelStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('paywall.title')}
        </AppText>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('banner.message')}
        </AppText>
      </View>
      <View style={[styles.badge, { backgroundColor: colors.accent }]}>
        <AppText variant="captionStrong" color="onAccent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('common.pro')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  icon: { padding: SPACING.xs, borderRadius: RADIUS.field, backgroundColor: BRAND_COLORS.green },
  texts: { flex: 1 },
  badge: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs, borderRadius: RADIUS.round },
});
