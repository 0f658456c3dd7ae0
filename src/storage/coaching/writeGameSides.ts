import { listSpentPcts } from '../../domain/coaching/budgetResults';
import {
  getMove40RemainingMs,
  getSegmentMoves,
  listSegmentThinkTimesMs,
  listSidePresses,
} from '../../domain/coaching/moveSegments';
import { getVerdict } from '../../domain/coaching/verdict';
import { getPlayerNames, getScore, getStartEpochMs } from '../../domain/game/game';
import type { GameRecord } from '../../domain/game/gameRecord';
import { getPlayerKey } from '../../domain/game/playerName';
import { getPlayerStats } from '../../domain/game/playerStats';
import { getOpponent, type Side, SIDES } from '../../domain/game/side';
import { getCategory } from '../../domain/time-control/category';
import type { SqlExecutor } from '../../services/database';
import { upsertRow } from '../upsertRow';

/** Returns the columns that both sides of a game share. */
function buildGameColumns({ game, board }: GameRecord) {
  return {
    game_id: game.id,
    started_at_ms: game.startedAt === null ? null : getStartEpochMs(game.startedAt),
    duration_ms: SIDES.reduce(
      (totalMs, side) => totalMs + (getPlayerStats(game, side).usedMs ?? 0),
      0,
    ),
    category: game.controlSnapshot === null ? null : getCategory(game.controlSnapshot),
    opening_family: board?.opening?.family ?? null,
    opening_variation: board?.opening?.variation ?? null,
    opening_position_key: board?.opening?.positionKey ?? null,
  };
}

function buildSideColumns({ game }: GameRecord, side: Side) {
  const names = getPlayerNames(game);
  const presses = listSidePresses(game, side);
  const spentPcts = listSpentPcts(game, side);
  const segmentThinkTimesMs = listSegmentThinkTimesMs(presses);
  // One `[thinkMs, spentPct]` pair per run of ten moves, or null for an incomplete run.
  const segments = segmentThinkTimesMs.map((thinkMs, segmentIndex) =>
    thinkMs === null ? null : [thinkMs, spentPcts[getSegmentMoves(segmentIndex).lastMove - 1]],
  );
  return {
    side,
    player_key: getPlayerKey(names[side]),
    opponent_key: getPlayerKey(names[getOpponent(side)]),
    score: getScore(game.result, side),
    verdict: getVerdict(game, side),
    opening_think_ms: segmentThinkTimesMs[0] ?? null,
    move_40_remaining_ms: getMove40RemainingMs(presses),
    segments_json: JSON.stringify(segments),
    spent_pcts_json: JSON.stringify(spentPcts),
  };
}

export async function writeGameSides(transaction: SqlExecutor, record: GameRecord): Promise<void> {
  const gameColumns = buildGameColumns(record);
  for (const side of SIDES) {
    await upsertRow(transaction, 'game_sides', {
      ...gameColumns,
      ...buildSideColumns(record, side),
    });
  }
}
