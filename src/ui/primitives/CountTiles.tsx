import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { useTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { WrappingGrid } from './WrappingGrid';

/** A row of labelled counts, for use inside a card or a sheet. */
export function CountTiles({ tiles }: { tiles: readonly { count: number; label: string }[] }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  return (
    <WrappingGrid columnCount={tiles.length === 4 ? 2 : tiles.length}>
      {tiles.map(({ count, label }) => (
        <View key={label} accessible style={[styles.tile, { backgroundColor: colors.background }]}>
          <AppText variant="numeral" align="center">
            {formatNumber(count)}
          </AppText>
          <AppText variant="caption" color="textMuted" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </WrappingGrid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.button,
  },
});
