import type { Color } from 'chess.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../primitives/AppText';
import { BRAND_COLORS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { TouchTarget } from '../touch/TouchTarget';
import { useAnnouncement } from '../useAnnouncement';
import { PROMOTION_OPTION_SIZE, PROMOTION_PIECES, type PromotionPiece } from './boardHitTest';
import { PieceImage } from './PieceImage';

interface PromotionPickerProps {
  color: Color;
  squareSize: number;
  borderRadius: number | undefined;
  isRotated: boolean;
  /** Called by screen readers; null cancels. Touches are resolved by `findPromotionPiece`. */
  onPick: (piece: PromotionPiece | null) => void;
}

export function PromotionPicker({
  color,
  squareSize,
  borderRadius,
  isRotated,
  onPick,
}: PromotionPickerProps) {
  const { t } = useTranslation();
  const optionSize = squareSize * PROMOTION_OPTION_SIZE;
  useAnnouncement(t('board.promotionTitle'));
  return (
    <View
      testID="promotion-picker"
      style={[StyleSheet.absoluteFill, styles.scrim, { borderRadius }, isRotated && styles.rotated]}
    >
      <View style={styles.header}>
        <AppText role="heading" variant="title" align="center" style={styles.text}>
          {t('board.promotionTitle')}
        </AppText>
      </View>
      <View style={styles.options}>
        {PROMOTION_PIECES.map((piece) => (
          <TouchTarget
            key={piece}
            label={t(`board.piece.${color}${piece}`)}
            onActivate={() => onPick(piece)}
            style={[styles.option, { width: optionSize, height: optionSize }]}
          >
            <View style={styles.tile}>
              <PieceImage type={piece} color={color} size={optionSize * 0.75} />
            </View>
          </TouchTarget>
        ))}
      </View>
      <View style={styles.footer}>
        <TouchTarget
          label={t('common.cancel')}
          onActivate={() => onPick(null)}
          style={styles.cancel}
        >
          <AppText variant="labelStrong" align="center" style={styles.text}>
            {t('common.cancel')}
          </AppText>
        </TouchTarget>
      </View>
    </View>
  );
}

// No view here may become a touch target: see `SquareTargets`.
const styles = StyleSheet.create({
  scrim: { backgroundColor: '#111312C7', pointerEvents: 'box-none' },
  rotated: { transform: [{ rotate: '180deg' }] },
  header: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'none' },
  text: { color: BRAND_COLORS.paper, padding: SPACING.md, pointerEvents: 'none' },
  options: { flexDirection: 'row', justifyContent: 'center', pointerEvents: 'box-none' },
  option: { padding: SPACING.xs, pointerEvents: 'box-none' },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: BRAND_COLORS.paper,
    pointerEvents: 'none',
  },
  footer: { flex: 1, pointerEvents: 'box-none' },
  cancel: { minHeight: MIN_TOUCH_SIZE, pointerEvents: 'box-none' },
});
