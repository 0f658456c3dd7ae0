import type { Average } from '../../domain/coaching/comparison';
import type { SideFilter } from '../../domain/coaching/sideFilter';
import type { TimeSummary } from '../../domain/coaching/timeCoach';
import type { Verdict } from '../../domain/coaching/verdict';
import type { SqlExecutor } from '../../services/database';
import { buildSideCondition } from './buildSideCondition';

/** The SQL expression behind each average. A side for which it is NULL is left out. */
const AVERAGED_EXPRESSIONS = {
  timeTroubleShare: "verdict <> 'clean'",
  move40RemainingMs: 'move_40_remaining_ms',
  timeTroubleScore: "CASE WHEN verdict <> 'clean' THEN score END",
  cleanScore: "CASE WHEN verdict = 'clean' THEN score END",
};

type AverageName = keyof typeof AVERAGED_EXPRESSIONS;
type SummaryRow = Record<AverageName, number | null> &
  Record<`${AverageName}Count` | Verdict, number>;

const AVERAGE_COLUMNS = Object.entries(AVERAGED_EXPRESSIONS).map(
  ([name, expression]) =>
    `AVG(${expression}) AS ${name},
     COUNT(DISTINCT game_id) FILTER (WHERE (${expression}) IS NOT NULL) AS ${name}Count`,
);

function readAverage(row: SummaryRow, name: AverageName): Average | null {
  const value = row[name];
  return value === null ? null : { value, gameCount: row[`${name}Count`] };
}

export async function getTimeSummary(
  executor: SqlExecutor,
  filter: SideFilter,
): Promise<TimeSummary> {
  const { condition, parameters } = buildSideCondition(filter);
  const [row] = await executor.queryRows<SummaryRow>(
    `SELECT ${AVERAGE_COLUMNS.join(', ')},
       IFNULL(AVG(verdict = 'clean'), 0) AS clean,
       IFNULL(AVG(verdict = 'scrambled'), 0) AS scrambled,
       IFNULL(AVG(verdict = 'flagged'), 0) AS flagged
     FROM game_sides WHERE ${condition}`,
    parameters,
  );
  if (row === undefined) {
    throw new Error('An aggregate query on game_sides must return 1 row, received 0');
  }
  return {
    gameCount: row.timeTroubleShareCount,
    verdictShares: { clean: row.clean, scrambled: row.scrambled, flagged: row.flagged },
    timeTroubleShare: readAverage(row, 'timeTroubleShare'),
    move40RemainingMs: readAverage(row, 'move40RemainingMs'),
    timeTroubleScore: readAverage(row, 'timeTroubleScore'),
    cleanScore: readAverage(row, 'cleanScore'),
  };
}
