import { getDayRange } from '../../domain/coaching/dateRanges';
import type { SideFilter } from '../../domain/coaching/sideFilter';
import type { SqlExecutor } from '../../services/database';
import { buildSideCondition } from './buildSideCondition';

/** Returns the ids newest first, with unknown dates last. */
export async function listFilteredGameIds(
  executor: SqlExecutor,
  filter: SideFilter,
): Promise<string[]> {
  const { condition, parameters } = buildSideCondition(filter);
  const rows = await executor.queryRows<{ gameId: string }>(
    `SELECT game_id AS gameId FROM game_sides WHERE ${condition}
     GROUP BY started_at_ms, game_id ORDER BY started_at_ms DESC, game_id DESC`,
    parameters,
  );
  return rows.map(({ gameId }) => gameId);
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
