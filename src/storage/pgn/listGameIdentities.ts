import { HOUR_MS } from '../../domain/clock/duration';
import { type Game, getStartEpochMs, type ImportedTags } from '../../domain/game/game';
import type { SqlExecutor } from '../../services/database';
import type { GameContentRow, GameRow } from '../games/gameRows';

/** Covers any time of the same day, also for a row written in another time zone. */
const DATE_MARGIN_MS = 48 * HOUR_MS;

type GameIdentity = Pick<
  Game,
  'whiteName' | 'blackName' | 'startedAt' | 'importedTags' | 'sanMoves'
>;
type IdentityRow = Pick<
  GameRow & GameContentRow,
  'white_name' | 'black_name' | 'started_at' | 'imported_tags_json' | 'san_moves'
>;

function* parseIdentities(rows: readonly IdentityRow[]): Generator<GameIdentity> {
  for (const row of rows) {
    yield {
      whiteName: row.white_name,
      blackName: row.black_name,
      startedAt: row.started_at,
      importedTags: JSON.parse(row.imported_tags_json ?? 'null') as ImportedTags | null,
      sanMoves: row.san_moves.split(' '),
    };
  }
}

/** Returns at least the saved games with moves that share a date with one of `startedAtValues`. */
export async function listGameIdentities(
  executor: SqlExecutor,
  startedAtValues: readonly (string | null)[],
): Promise<Iterable<GameIdentity>> {
  const epochsMs = [...new Set(startedAtValues)]
    .filter((startedAt) => startedAt !== null)
    .map(getStartEpochMs)
    .sort((left, right) => left - right);
  const rows = await executor.queryRows<IdentityRow>(
    `SELECT white_name, black_name, started_at, imported_tags_json, san_moves
     FROM games JOIN game_contents ON game_id = id
     WHERE (started_at_ms IS NULL OR started_at_ms BETWEEN ? AND ?) AND board_json IS NOT NULL`,
    [(epochsMs[0] ?? 0) - DATE_MARGIN_MS, (epochsMs.at(-1) ?? 0) + DATE_MARGIN_MS],
  );
  return parseIdentities(rows);
}
