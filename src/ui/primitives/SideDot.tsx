import { StyleSheet, View } from 'react-native';

import type { Side } from '../../domain/game/side';
import { RADIUS } from '../theme/tokens';

/** Marks a player's color. It is decorative: the adjacent label must name the side. */
export function SideDot({ side }: { side: Side }) {
  return <View style={[styles.dot, styles[side]]} />;
}

const styles = StyleSheet.create({
  dot: {
    width: 13,
    height: 13,
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: '#8B9086',
  },
  white: { backgroundColor: '#FFFDF6' },
  black: { backgroundColor: '#1B1D1A' },
});
