import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PLAN_BY_PRODUCT_ID, type ProductId } from '../../domain/entitlement/purchase';
import { AppText } from '../../ui/primitives/AppText';
import { Icon } from '../../ui/primitives/Icon';
import { Touchable } from '../../ui/primitives/Touchable';
import { useTheme } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';

/** With less width for the plan, the price moves to its own line. */
const MIN_PLAN_WIDTH = 104;

interface OfferRowProps {
  productId: ProductId;
  /** Null while the price is loading. */
  displayPrice: string | null;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: (productId: ProductId) => void;
}

export function OfferRow({
  productId,
  displayPrice,
  isSelected,
  isDisabled,
  onSelect,
}: OfferRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const plan = PLAN_BY_PRODUCT_ID[productId];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-busy={displayPrice === null}
      disabled={isDisabled}
      onPress={() => onSelect(productId)}
      style={[
        styles.row,
        { backgroundColor: colors.surface, borderColor: colors[isSelected ? 'accent' : 'surface'] },
      ]}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        size={22}
        color={isSelected ? 'accent' : 'textMuted'}
      />
      <View style={styles.content}>
        <View style={[styles.texts, { flexBasis: MIN_PLAN_WIDTH * fontScale }]}>
          <AppText variant="bodyStrong">{t(`paywall.plan.${plan}`)}</AppText>
          <AppText variant="caption" color="textMuted">
            {t(`paywall.renewal.${plan}`)}
          </AppText>
        </View>
        {displayPrice === null ? (
          <View style={[styles.priceSkeleton, { backgroundColor: colors.border }]} />
        ) : (
          <AppText variant="bodyStrong">{displayPrice}</AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.button,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  texts: { flexGrow: 1, maxWidth: '100%' },
  priceSkeleton: { width: 56, height: 16, borderRadius: RADIUS.badge },
});
