import type {
  OpeningFamilyRecord,
  OpeningRecord,
  OpponentRecord,
} from '../../domain/coaching/scoreRecord';
import type { SideFilter } from '../../domain/coaching/sideFilter';
import type { BySide } from '../../domain/game/side';
import type { SqlExecutor } from '../../services/database';
import { listPlayers } from '../games/playerRepository';
import { buildSideCondition } from './buildSideCondition';

const SCORE_COLUMNS =
  'SUM(score = 1) AS winCount, SUM(score = 0.5) AS drawCount, SUM(score = 0) AS lossCount';
const OPENING_COLUMNS = `opening_family AS family, ${SCORE_COLUMNS},
  AVG(opening_think_ms) AS openingThinkMs, COUNT(opening_think_ms) AS timedGameCount,
  MIN(opening_position_key) AS positionKey`;

type OpeningRow = OpeningRecord & { positionKey: string };

/** Returns the record against each named opponent, most played first. */
export async function listOpponentRecords(
  executor: SqlExecutor,
  playerKey: string,
): Promise<OpponentRecord[]> {
  const rows = await executor.queryRows<Omit<OpponentRecord, 'name'>>(
    `SELECT opponent_key AS opponentKey, ${SCORE_COLUMNS}
     FROM game_sides
     WHERE player_key = ? AND opponent_key NOT IN ('', player_key) AND score IS NOT NULL
     GROUP BY opponent_key ORDER BY COUNT(*) DESC, opponent_key`,
    [playerKey],
  );
  const names = new Map((await listPlayers(executor)).map(({ key, name }) => [key, name]));
  return rows.map((row) => ({ ...row, name: names.get(row.opponentKey) ?? row.opponentKey }));
}

/** Returns the opening families with their variations, both most played first. */
async function listOpeningRecords(
  executor: SqlExecutor,
  filter: SideFilter,
): Promise<OpeningFamilyRecord[]> {
  const { condition, parameters } = buildSideCondition({ ...filter, requirement: 'score' });
  const source = `game_sides WHERE ${condition} AND opening_family IS NOT NULL`;
  const [familyRows, variationRows] = await Promise.all([
    executor.queryRows<OpeningRow>(
      `SELECT ${OPENING_COLUMNS}, NULL AS variation FROM ${source}
       GROUP BY opening_family ORDER BY COUNT(*) DESC, opening_family`,
      parameters,
    ),
    executor.queryRows<OpeningRow>(
      `SELECT ${OPENING_COLUMNS}, opening_variation AS variation FROM ${source}
       GROUP BY opening_family, opening_variation ORDER BY COUNT(*) DESC, opening_variation`,
      parameters,
    ),
  ]);
  return familyRows.map((familyRow) => {
    const variations = variationRows.filter(({ family }) => family === familyRow.family);
    return { ...familyRow, positionKey: (variations[0] ?? familyRow).positionKey, variations };
  });
}

/** Returns the openings of the sides that match `filter`, split by color. */
export async function getOpeningRecords(
  executor: SqlExecutor,
  filter: SideFilter,
): Promise<BySide<OpeningFamilyRecord[]>> {
  return {
    white: await listOpeningRecords(executor, { ...filter, side: 'white' }),
    black: await listOpeningRecords(executor, { ...filter, side: 'black' }),
  };
}
