import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../primitives/Card';
import { useTheme } from '../theme/theme';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../theme/tokens';

interface CardCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card in a virtualized list, where the rows have no common parent view. */
export function CardCell({ isFirst, isLast, children }: CardCellProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
        { backgroundColor: colors.surface },
      ]}
    >
      <View style={styles.divider}>{!isFirst && <Divider />}</View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { marginHorizontal: SCREEN_MARGIN, overflow: 'hidden' },
  firstCell: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastCell: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  // The height is fixed because the list does not measure a cell again after a 1 pt change.
  divider: { height: 1, paddingHorizontal: SPACING.lg },
});
