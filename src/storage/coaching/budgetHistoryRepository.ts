import {
  type Budget,
  BUDGET_HISTORY_LENGTH,
  type BudgetHistory,
  type BudgetOverview,
  isBudgetMet,
} from '../../domain/coaching/budget';
import type { Side } from '../../domain/game/side';
import { DEFAULT_CONTROL } from '../../domain/time-control/presets';
import type { SideControl } from '../../domain/time-control/timeControl';
import type { SqlExecutor } from '../../services/database';
import { getGame } from '../games/gameRepository';
import { listBudgets } from './budgetRepository';
import { buildSideCondition } from './buildSideCondition';

/** Where both sides of a game match `playerKey`, the side that spent more decides. */
async function getBudgetHistory(
  executor: SqlExecutor,
  playerKey: string | null,
  budget: Budget,
): Promise<BudgetHistory> {
  const { condition, parameters } = buildSideCondition({ playerKey });
  const movePath = `$[${budget.byMove - 1}]`;
  const rows = await executor.queryRows<{ gameId: string; spentPct: number }>(
    `SELECT game_id AS gameId, MAX(spent_pcts_json ->> ?) AS spentPct
     FROM game_sides WHERE spent_pcts_json ->> ? IS NOT NULL AND ${condition}
     GROUP BY started_at_ms, game_id ORDER BY started_at_ms DESC, game_id DESC
     LIMIT ${BUDGET_HISTORY_LENGTH}`,
    [movePath, movePath, ...parameters],
  );
  const games = rows.map(({ gameId, spentPct }) => ({
    gameId,
    isMet: isBudgetMet(budget, spentPct),
  }));
  return { budget, games: games.reverse() };
}

/** Returns the control that illustrates a budget: the player's latest, or else the default. */
async function getExampleControl(
  executor: SqlExecutor,
  playerKey: string | null,
): Promise<SideControl> {
  const { condition, parameters } = buildSideCondition({ playerKey });
  const [row] = await executor.queryRows<{ gameId: string; side: Side }>(
    `SELECT game_id AS gameId, side FROM game_sides WHERE ${condition} AND category IS NOT NULL
     ORDER BY started_at_ms DESC LIMIT 1`,
    parameters,
  );
  if (row === undefined) {
    return DEFAULT_CONTROL.white;
  }
  const record = await getGame(executor, row.gameId);
  return (record?.game.controlSnapshot ?? DEFAULT_CONTROL)[row.side];
}

export async function getBudgetOverview(
  executor: SqlExecutor,
  playerKey: string | null,
): Promise<BudgetOverview> {
  const budgets = await listBudgets(executor);
  const histories = await Promise.all(
    budgets.map((budget) => getBudgetHistory(executor, playerKey, budget)),
  );
  return { histories, exampleControl: await getExampleControl(executor, playerKey) };
}
