import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/primitives/AppText';
import { RADIUS, SPACING } from '../../ui/theme/tokens';

export const TILE_SIZE = 44;

export function Tile({ color, children }: { color: string; children: ReactNode }) {
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: color }]}>
      {children}
    </View>
  );
}

interface TileRowProps {
  tile: ReactNode;
  subtitle: string;
  /** The content of the title line. */
  children: ReactNode;
}

export function TileRow({ tile, subtitle, children }: TileRowProps) {
  return (
    <View style={styles.row}>
      {tile}
      <View style={styles.texts}>
        {children}
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1 },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});
