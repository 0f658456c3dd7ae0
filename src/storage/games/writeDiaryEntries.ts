import { getSideResult } from '../../domain/diary/diaryFilter';
import { getSearchTerms } from '../../domain/diary/searchText';
import type { Game } from '../../domain/game/game';
import type { GameRecord } from '../../domain/game/gameRecord';
import { getPlayerKey } from '../../domain/game/playerName';
import { formatControlNotation } from '../../domain/time-control/notation';
import type { SqlExecutor } from '../../services/database';

/** The `term`, `player_key` or `control_key` that an unset filter field selects. */
export const WILDCARD = '';
/** The `sort_ms` of a game without a date. It precedes every four-digit year. */
const UNKNOWN_DATE_SORT_MS = -1e15;

/** Later keys take precedence: an unnamed Black, or one name on both sides, counts as White. */
function getSideResultsByPlayerKey(game: Game) {
  return {
    [getPlayerKey(game.blackName)]: getSideResult(game.result, 'black'),
    [getPlayerKey(game.whiteName)]: getSideResult(game.result, 'white'),
    [WILDCARD]: getSideResult(game.result, 'white'),
  };
}

/** Replaces the `diary_entries` of `record`, whose `games` row must exist. */
export async function writeDiaryEntries(
  transaction: SqlExecutor,
  record: GameRecord,
): Promise<void> {
  const { game } = record;
  const terms = [...new Set(getSearchTerms(record))];
  const controlKeys = game.controlSnapshot ? [formatControlNotation(game.controlSnapshot)] : [];
  await transaction.runStatement(
    'DELETE FROM diary_entries WHERE sequence = (SELECT sequence FROM games WHERE id = ?)',
    [game.id],
  );
  await transaction.runStatement(
    `INSERT INTO diary_entries (term, player_key, control_key, side_result, sort_ms, sequence)
     SELECT term.value, player.key, control.value, player.value,
       COALESCE(started_at_ms, ${UNKNOWN_DATE_SORT_MS}), sequence
     FROM games, json_each(?) AS term, json_each(?) AS player, json_each(?) AS control
     WHERE games.id = ?`,
    [
      JSON.stringify([WILDCARD, ...terms]),
      JSON.stringify(getSideResultsByPlayerKey(game)),
      JSON.stringify([WILDCARD, ...controlKeys]),
      game.id,
    ],
  );
  await transaction.runStatement(
    'INSERT OR IGNORE INTO search_terms (term) SELECT value FROM json_each(?)',
    [JSON.stringify(terms)],
  );
}
