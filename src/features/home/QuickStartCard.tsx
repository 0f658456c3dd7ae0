import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCategory } from '../../domain/time-control/category';
import { formatControlNotation } from '../../domain/time-control/notation';
import { DEFAULT_CONTROL } from '../../domain/time-control/presets';
import type { TimeControl } from '../../domain/time-control/timeControl';
import { useFormatters } from '../../i18n/useFormatters';
import { PieceImage } from '../../ui/board/PieceImage';
import { AppText } from '../../ui/primitives/AppText';
import { LeftToRight } from '../../ui/primitives/LeftToRight';
import { Touchable } from '../../ui/primitives/Touchable';
import { BRAND_COLORS, RADIUS, SPACING } from '../../ui/theme/tokens';
import { PlayerButtons } from './PlayerButtons';

const MAX_DISPLAY_NOTATION_LENGTH = 'G/30 d5'.length;

interface QuickStartCardProps {
  /** Undefined before the first game. */
  lastControl: TimeControl | undefined;
  onSelect: (control: TimeControl) => void;
}

export function QuickStartCard({ lastControl, onSelect }: QuickStartCardProps) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const control = lastControl ?? DEFAULT_CONTROL;
  const notation = formatControlNotation(control);
  const isShortNotation = notation.length <= MAX_DISPLAY_NOTATION_LENGTH;
  return (
    <View style={styles.card}>
      <View aria-hidden style={styles.watermark}>
        <PieceImage type="n" color="w" size={200} />
      </View>
      <View>
        <AppText variant="labelMedium" style={styles.caption}>
          {joinDetails([
            t(lastControl ? 'home.lastPlayed' : 'home.quickStart'),
            control.name || t(`chess.category.${getCategory(control)}`),
            control.isTournamentStart ? t('editor.tournamentStart') : null,
          ])}
        </AppText>
        <View style={styles.notationRow}>
          <LeftToRight style={styles.shrinkable}>
            <AppText
              variant={isShortNotation ? 'numeralDisplay' : 'numeralLarge'}
              style={styles.notation}
            >
              {notation}
            </AppText>
          </LeftToRight>
        </View>
        <PlayerButtons />
      </View>
      <Touchable
        aria-label={t('home.openClock')}
        onPress={() => onSelect(control)}
        style={styles.button}
      >
        <Play size={16} color={BRAND_COLORS.ink} fill={BRAND_COLORS.ink} />
        <AppText variant="bodyStrong" style={[styles.shrinkable, styles.buttonLabel]}>
          {t('home.openClock')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: BRAND_COLORS.green,
  },
  watermark: {
    position: 'absolute',
    top: -12,
    left: SPACING.xs,
    right: SPACING.xs,
    height: 130,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    opacity: 0.13,
  },
  caption: { color: BRAND_COLORS.mint },
  notationRow: { minHeight: 82, flexDirection: 'row', alignItems: 'center' },
  notation: { color: BRAND_COLORS.paper },
  shrinkable: { flexShrink: 1 },
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: BRAND_COLORS.paper,
  },
  buttonLabel: { color: BRAND_COLORS.ink },
});
