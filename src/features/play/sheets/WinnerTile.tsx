import { StyleSheet, View } from 'react-native';

import type { Side } from '../../../domain/game/side';
import { DEFAULT_BOARD_COLORS } from '../../../graphics/boardColors';
import { PieceImage } from '../../../ui/board/PieceImage';
import { AppText } from '../../../ui/primitives/AppText';
import { Touchable } from '../../../ui/primitives/Touchable';
import { useTheme } from '../../../ui/theme/theme';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';

interface WinnerTileProps {
  side: Side;
  label: string;
  onPress: () => void;
}

export function WinnerTile({ side, label, onPress }: WinnerTileProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surfaceMuted }]}
    >
      <View style={styles.king}>
        <PieceImage type="k" color={side === 'white' ? 'w' : 'b'} size={40} />
      </View>
      <AppText variant="bodyStrong" align="center" numberOfLines={3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.button,
  },
  king: {
    padding: SPACING.xs,
    borderRadius: RADIUS.field,
    backgroundColor: DEFAULT_BOARD_COLORS.lightSquare,
  },
});
