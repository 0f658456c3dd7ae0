import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Side } from '../../domain/game/side';
import { describeClock } from '../../reports/gameDescriptions';
import { PlayerName } from '../games/PlayerName';
import { AppText } from '../primitives/AppText';
import { LeftToRight } from '../primitives/LeftToRight';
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
      <PlayerName side={side} name={name} />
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
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  clock: { minWidth: 76, paddingHorizontal: SPACING.md, borderRadius: RADIUS.field },
});
