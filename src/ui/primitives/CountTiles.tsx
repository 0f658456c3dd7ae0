import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { useTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';

/** A row of labelled counts, for use inside a card or a sheet. */
export function CountTiles({ tiles }: { tiles: readonly { count: number; label: string }[] }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  return (
    <View style={styles.row}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.button,
  },
});
