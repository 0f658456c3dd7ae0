import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../ui/theme/tokens';

export function ChipRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  // The negative margin offsets the part of a chip's touch target that is not drawn.
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginBottom: -SPACING.xs },
});
