import { useLayoutEffect } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDeleteGame } from '../../state/games/useDeleteGame';
import { useTheme } from '../../ui/theme/theme';
import { MOTION_DURATION_MS } from '../../ui/theme/tokens';

/** The distance that decides between a horizontal swipe and a vertical scroll. */
const ACTIVATION_DISTANCE = 12;
const DELETION_DISTANCE = 120;
const TIMING = { duration: MOTION_DURATION_MS };

/** The swipe gesture of a row, and the animation that slides it out and collapses it. */
export function useRowDeletion(gameId: string) {
  const deleteGame = useDeleteGame();
  const swipeSign = useTheme().direction === 'rtl' ? 1 : -1;
  const rowSize = useSharedValue({ width: 0, height: 0 });
  const swipeDistance = useSharedValue(0);
  const collapsedHeight = useSharedValue(0);

  // The list reuses the component of a deleted row for another game.
  useLayoutEffect(() => {
    swipeDistance.set(0);
    collapsedHeight.set(0);
  }, [gameId, swipeDistance, collapsedHeight]);

  async function commitDeletion() {
    if (!(await deleteGame(gameId))) {
      swipeDistance.set(withTiming(0, TIMING));
      collapsedHeight.set(withTiming(0, TIMING));
    }
  }

  function startDeletion() {
    swipeDistance.set(withTiming(rowSize.get().width, TIMING));
    collapsedHeight.set(withTiming(rowSize.get().height, TIMING));
    // A timeout, unlike an animation callback, also fires when the row is unmounted.
    setTimeout(() => void commitDeletion(), MOTION_DURATION_MS);
  }

  const swipeGesture = usePanGesture({
    testID: `swipe-${gameId}`,
    activeOffsetX: swipeSign * ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      swipeDistance.set(Math.max(0, swipeSign * translationX));
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      if (!canceled && swipeSign * translationX >= DELETION_DISTANCE) {
        scheduleOnRN(startDeletion);
      } else {
        swipeDistance.set(withTiming(0, TIMING));
      }
    },
  });
  const rowStyle = useAnimatedStyle(() => ({
    marginBottom: -collapsedHeight.get(),
    transform: [{ translateX: swipeSign * swipeDistance.get() }],
  }));
  const backgroundStyle = useAnimatedStyle(() => ({ opacity: swipeDistance.get() > 0 ? 1 : 0 }));

  function measureRow({ nativeEvent: { layout } }: LayoutChangeEvent) {
    rowSize.set({ width: layout.width, height: layout.height });
  }

  const isRowDisplaced = () => swipeDistance.get() > 0;

  return { swipeGesture, rowStyle, backgroundStyle, measureRow, startDeletion, isRowDisplaced };
}
