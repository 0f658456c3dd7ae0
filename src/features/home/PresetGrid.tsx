import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCategory } from '../../domain/time-control/category';
import { formatControlNotation } from '../../domain/time-control/notation';
import { STANDARD_PRESETS } from '../../domain/time-control/presets';
import type { TimeControl } from '../../domain/time-control/timeControl';
import { getControlLabel } from '../../i18n/gameLabels';
import { AppText } from '../../ui/primitives/AppText';
import { Icon } from '../../ui/primitives/Icon';
import { Touchable } from '../../ui/primitives/Touchable';
import { WrappingGrid } from '../../ui/primitives/WrappingGrid';
import { useTheme } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';
import { useIsLargeText } from '../../ui/theme/useIsLargeText';
import { CATEGORY_ICONS } from './categoryIcons';

export function PresetGrid({ onSelect }: { onSelect: (control: TimeControl) => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <WrappingGrid columnCount={isLargeText ? 1 : 2}>
      {STANDARD_PRESETS.map((preset) => (
        <Touchable
          key={preset.id}
          aria-label={getControlLabel(t, preset)}
          onPress={() => onSelect(preset)}
          style={[styles.tile, { backgroundColor: colors.surface }]}
        >
          <View style={[styles.iconTile, { backgroundColor: colors.accentContainer }]}>
            <Icon icon={CATEGORY_ICONS[getCategory(preset)]} color="accent" />
          </View>
          <View style={styles.texts}>
            <AppText variant="numeral">{formatControlNotation(preset)}</AppText>
            <AppText variant="caption" color="textMuted">
              {t(`chess.category.${getCategory(preset)}`)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </WrappingGrid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  iconTile: { marginHorizontal: SPACING.xs, padding: 10, borderRadius: RADIUS.field },
  texts: { flexShrink: 1 },
});
