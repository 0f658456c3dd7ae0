import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Side } from '../../domain/game/side';
import { describeClock } from '../../reports/gameDescriptions';
import { AppText } from '../primitives/AppText';
import { LeftToRight } from '../primitives/LeftToRight';
import { SideDot } from '../primitives/SideDot';
import { useTheme } from '../theme/theme';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../theme/tokens';

export const PLAYER_ROW_HEIGHT = 44;

interface PlayerClockRowProps {
  side: Side;
  name: string;
  /** Null hides the clock. */
  clockMs: number | null;
  isActive: boolean;
}

export function PlayerClockRow({ side, name, clockMs, isActive }: PlayerClockRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const time = describeClock(clockMs);
  return (
    <View
      accessible
      role="timer"
      aria-label={clockMs === null ? name : t('replay.playerClock', { name, time })}
      aria-selected={isActive}
      style={styles.row}
    >
      <SideDot side={side} />
      <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      {clockMs !== null && (
        <LeftToRight
          style={[styles.clock, { backgroundColor: isActive ? colors.accent : colors.surface }]}
        >
          <AppText variant="numeral" color={isActive ? 'onAccent' : 'textMuted'} align="center">
            {time}
          </AppText>
        </LeftToRight>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: PLAYER_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  name: { flex: 1 },
  clock: { minWidth: 76, paddingHorizontal: SPACING.md, borderRadius: RADIUS.field },
});
