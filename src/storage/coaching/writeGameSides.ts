import { getVerdict } from '../../domain/coaching/verdict';
import { getPlayerNames, getScore } from '../../domain/game/game';
import type { GameRecord } from '../../domain/game/gameRecord';
import { getPlayerKey } from '../../domain/game/playerName';
import { SIDES } from '../../domain/game/side';
import type { SqlExecutor } from '../../services/database';
import { upsertRow } from '../upsertRow';

export async function writeGameSides(
  transaction: SqlExecutor,
  { game }: GameRecord,
): Promise<void> {
  for (const side of SIDES) {
    await upsertRow(transaction, 'game_sides', {
      game_id: game.id,
      side,
      player_key: getPlayerKey(getPlayerNames(game)[side]),
      score: getScore(game.result, side),
      verdict: getVerdict(game, side),
    });
  }
}
