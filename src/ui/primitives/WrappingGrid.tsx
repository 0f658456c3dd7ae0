import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';

interface WrappingGridProps {
  columnCount: number;
  children: ReactNode;
}

/** Lays out `children` in equal columns. A child that needs more width pushes its neighbor to the next line. */
export function WrappingGrid({ columnCount, children }: WrappingGridProps) {
  // Slightly under an exact share, so that rounding never wraps the last column.
  const minWidth = `${99.9 / columnCount}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { minWidth }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { flexGrow: 1, maxWidth: '100%', padding: SPACING.xs },
});
