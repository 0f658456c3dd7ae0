import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHalf } from '../shared/halfContext';

export function HeroCaptionBox({ children }: { children: ReactNode }) {
  const { geometry, palette } = useHalf();
  const { scale } = geometry;
  const scaledStyle = {
    paddingHorizontal: 9 * scale,
    paddingVertical: 3 * scale,
    borderWidth: 2.5 * scale,
    borderColor: palette.label,
    backgroundColor: palette.surface,
  };
  return <View style={[styles.box, scaledStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
  box: { flexShrink: 1, transform: [{ rotate: '-3deg' }] },
});
