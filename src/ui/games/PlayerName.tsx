import { StyleSheet, View } from 'react-native';

import type { Side } from '../../domain/game/side';
import { AppText } from '../primitives/AppText';
import { SideDot } from '../primitives/SideDot';
import { SPACING } from '../theme/tokens';

export function PlayerName({ side, name }: { side: Side; name: string }) {
  return (
    <View style={styles.player}>
      <SideDot side={side} />
      <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flexShrink: 1, writingDirection: 'auto' },
});
