import { getCurrentFen } from '../../domain/game/boardRules';
import { canEnterMove, type LiveGame } from '../../domain/live-game/liveGame';
import { useLiveGameActions } from '../../state/live-game/useLiveGame';
import { useServices } from '../../state/useAppRuntime';
import { useIllegalMoveVibration } from '../../state/useIllegalMoveVibration';
import type { BoardOrientation } from '../../ui/board/boardOrientation';
import { type BoardInput, useBoardInput } from '../../ui/board/useBoardInput';

export function getBoardOrientation(game: LiveGame): BoardOrientation {
  return { isFlipped: game.nearSide === 'black', isFaceToFace: true };
}

export function usePlayBoardInput(game: LiveGame, isBoardOpen: boolean): BoardInput {
  const { timeSource } = useServices();
  const { dispatchCommand } = useLiveGameActions();
  return useBoardInput({
    ...getBoardOrientation(game),
    fen: getCurrentFen(game.moves),
    isDisabled: !isBoardOpen || !canEnterMove(game),
    onIllegalMove: useIllegalMoveVibration(),
    onMove(move, touchTimestampMs) {
      const timestampMs =
        touchTimestampMs === null ? undefined : timeSource.convertTouchTimestamp(touchTimestampMs);
      dispatchCommand({ type: 'move', move }, timestampMs);
    },
  });
}
