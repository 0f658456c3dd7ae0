import { useMemo, useState } from 'react';

import { addMove, getRecordingStatus, replaceMoves } from '../../domain/game/addMoves';
import { getBoardOutcome, type MoveInput } from '../../domain/game/boardRules';
import { type BoardMove, replayMoves } from '../../domain/game/buildMoves';
import type { Game } from '../../domain/game/game';
import { useAutosaveGame } from '../../state/games/useAutosaveGame';
import { useIllegalMoveVibration } from '../../state/useIllegalMoveVibration';

export type MoveEntry = ReturnType<typeof useMoveEntry>;

/** Edits the moves of `savedGame`. Each change shows at once and is saved in the background. */
export function useMoveEntry(savedGame: Game) {
  const { saveRecord, hasSaveFailed } = useAutosaveGame();
  const vibrateForIllegalMove = useIllegalMoveVibration();
  const savedMoves = useMemo(() => replayMoves(savedGame.sanMoves), [savedGame.sanMoves]);
  const [edit, setEdit] = useState<{ game: Game; moves: BoardMove[] } | null>(null);
  const { game, moves } = edit ?? { game: savedGame, moves: savedMoves };
  const [wasMoveRejected, setWasMoveRejected] = useState(false);
  const boardOutcome = useMemo(() => getBoardOutcome(moves), [moves]);

  function commitChange(baseGame: Game, nextMoves: BoardMove[]) {
    const record = replaceMoves(baseGame, nextMoves);
    setEdit({ game: record.game, moves: nextMoves });
    setWasMoveRejected(false);
    saveRecord(record);
  }

  function enterMove(input: MoveInput) {
    const nextMoves = addMove(game, moves, input);
    if (nextMoves === null) {
      vibrateForIllegalMove();
      setWasMoveRejected(true);
    } else {
      commitChange(game, nextMoves);
    }
  }

  return {
    game,
    moves,
    /** Set when the last move ends the game. It may differ from the saved outcome. */
    boardOutcome,
    status: getRecordingStatus(game, boardOutcome),
    /** True after a legal move that has no press and does not end the game. */
    wasMoveRejected,
    hasSaveFailed,
    enterMove,
    vibrateForIllegalMove,
    undoMove: () => commitChange(game, moves.slice(0, -1)),
    applyBoardOutcome: () => commitChange({ ...game, ...boardOutcome }, moves),
    retrySave: () => commitChange(game, moves),
  };
}
