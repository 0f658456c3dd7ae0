import { getDayRange } from '../../domain/coaching/dateRanges';
import type { SideFilter } from '../../domain/coaching/sideFilter';
import type { GameListItem } from '../../domain/game/gameListItem';
import type { SqlExecutor } from '../../services/database';
import { getGameListItems } from '../games/gameRepository';
import { buildSideCondition } from './buildSideCondition';

/** Returns the games newest first, with unknown dates last. */
export async function listFilteredGames(
  executor: SqlExecutor,
  filter: SideFilter,
): Promise<GameListItem[]> {
  const { condition, parameters } = buildSideCondition(filter);
  const rows = await executor.queryRows<{ gameId: string }>(
    `SELECT game_id AS gameId FROM game_sides WHERE ${condition}`,
    parameters,
  );
  const gameIds = rows.map(({ gameId }) => gameId);
  return getGameListItems(executor, gameIds);
}

export async function countFilteredGames(
  executor: SqlExecutor,
  filter: SideFilter,
): Promise<number> {
  const { condition, parameters } = buildSideCondition(filter);
  const [row] = await executor.queryRows<{ gameCount: number }>(
    `SELECT COUNT(DISTINCT game_id) AS gameCount FROM game_sides WHERE ${condition}`,
    parameters,
  );
  return row?.gameCount ?? 0;
}

/** Returns the earliest (`MIN`) or latest (`MAX`) start, or null when no dated game matches. */
export async function findGameStartMs(
  executor: SqlExecutor,
  aggregate: 'MIN' | 'MAX',
  filter: SideFilter,
): Promise<number | null> {
  const { condition, parameters } = buildSideCondition(filter);
  const [row] = await executor.queryRows<{ startMs: number | null }>(
    `SELECT ${aggregate}(started_at_ms) AS startMs FROM game_sides WHERE ${condition}`,
    parameters,
  );
  return row?.startMs ?? null;
}

/**
 * Returns the instant at which a dated view opens: the latest game, however old, or else `nowMs`.
 * A game dated after today is ignored, since an imported date can be mistyped.
 */
export async function findAnchorMs(
  executor: SqlExecutor,
  filter: SideFilter,
  nowMs: number,
): Promise<number> {
  const { endMs } = getDayRange(nowMs);
  return (await findGameStartMs(executor, 'MAX', { ...filter, endMs })) ?? nowMs;
}
