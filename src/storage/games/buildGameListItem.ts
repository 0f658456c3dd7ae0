import { getVerdict } from '../../domain/coaching/verdict';
import { getPlayerNames, getStartEpochMs, hasTimeOfDay } from '../../domain/game/game';
import type { GameListItem } from '../../domain/game/gameListItem';
import type { GameRecord } from '../../domain/game/gameRecord';
import { mapSides } from '../../domain/game/side';
import { getCategory } from '../../domain/time-control/category';
import { formatControlNotation } from '../../domain/time-control/notation';
import { sampleClockCurves } from '../../graphics/clockCurvesSvg';

export function buildGameListItem({ game, board }: GameRecord): GameListItem {
  const { startedAt, controlSnapshot: control } = game;
  return {
    id: game.id,
    startEpochMs: startedAt === null ? null : getStartEpochMs(startedAt),
    hasTimeOfDay: startedAt !== null && hasTimeOfDay(startedAt),
    names: getPlayerNames(game),
    result: game.result,
    control: control && {
      category: getCategory(control),
      notation: formatControlNotation(control),
    },
    verdicts: mapSides((side) => getVerdict(game, side)),
    thumbnail: board
      ? { fen: board.finalFen, lastMoveUci: board.lastMoveUci }
      : { clockCurves: sampleClockCurves(game) },
  };
}
