import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { GameRow } from '../../ui/games/GameRow';
import { getGameTitle } from '../../ui/games/gameRowLabels';
import { AppText } from '../../ui/primitives/AppText';
import { Icon } from '../../ui/primitives/Icon';
import { Touchable } from '../../ui/primitives/Touchable';
import { useTheme } from '../../ui/theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/tokens';
import { useRowDeletion } from './useRowDeletion';

interface DeletableGameRowProps extends ComponentProps<typeof GameRow> {
  /** Shows the delete button, the visible alternative to the swipe. */
  isEditing: boolean;
}

export function DeletableGameRow({ isEditing, ...rowProps }: DeletableGameRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const deletion = useRowDeletion(rowProps.item.id);
  return (
    <GestureDetector gesture={deletion.swipeGesture} touchAction="pan-y">
      <View>
        <Animated.View
          aria-hidden
          style={[
            StyleSheet.absoluteFill,
            styles.background,
            { backgroundColor: colors.error },
            deletion.backgroundStyle,
          ]}
        >
          <View style={styles.backgroundLabel}>
            <Icon icon={Trash2} color="surface" />
            <AppText variant="captionStrong" color="surface">
              {t('common.delete')}
            </AppText>
          </View>
        </Animated.View>
        <Animated.View
          onLayout={deletion.measureRow}
          style={[styles.row, { backgroundColor: colors.surface }, deletion.rowStyle]}
        >
          <View style={styles.game}>
            <GameRow
              {...rowProps}
              onOpenGame={(gameId) => {
                if (!deletion.isRowDisplaced()) rowProps.onOpenGame(gameId);
              }}
              accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
              onAccessibilityAction={({ nativeEvent }) => {
                if (nativeEvent.actionName === 'delete') deletion.startDeletion();
              }}
            />
          </View>
          {isEditing && (
            <View style={styles.deleteCell}>
              <Touchable
                aria-label={t('diary.deleteGame', { game: getGameTitle(t, rowProps.item) })}
                onPress={deletion.startDeletion}
                style={[styles.deleteButton, { backgroundColor: colors.errorContainer }]}
              >
                <Icon icon={Trash2} color="error" />
              </Touchable>
            </View>
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  background: { alignItems: 'flex-end', justifyContent: 'center', paddingHorizontal: SPACING.xl },
  backgroundLabel: { alignItems: 'center', gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  game: { flex: 1 },
  deleteCell: { width: MIN_TOUCH_SIZE + SPACING.md },
  deleteButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
