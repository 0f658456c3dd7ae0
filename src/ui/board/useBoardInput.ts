import { useLayoutEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';

import type { BoardPoint } from './boardHitTest';
import {
  type BoardInputOptions,
  type BoardSelection,
  createBoardInputHandlers,
} from './boardInput';

/**
 * Holds the input state of a `Board`. The drag position is a shared value, so a move event causes no
 * React commit. A change of `fen` or `isDisabled` clears the selection.
 */
export function useBoardInput(options: BoardInputOptions & { isDisabled: boolean }) {
  const { fen, isDisabled } = options;
  const [selectionStore] = useState(() => createStore<BoardSelection | null>(() => null));
  const dragPoint = useSharedValue<BoardPoint | null>(null);
  useLayoutEffect(() => selectionStore.setState(null), [selectionStore, fen, isDisabled]);
  const handlers = createBoardInputHandlers(options, selectionStore, (point) =>
    dragPoint.set(point),
  );
  return { selectionStore, dragPoint, handlers: isDisabled ? null : handlers };
}

export type BoardInput = ReturnType<typeof useBoardInput>;
