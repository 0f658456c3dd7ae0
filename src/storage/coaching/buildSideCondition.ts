import type { SideFilter } from '../../domain/coaching/sideFilter';
import type { SqlValue } from '../../services/database';

const REQUIREMENT_CONDITIONS = {
  score: 'score IS NOT NULL',
  verdict: 'verdict IS NOT NULL',
  timeTroubleScore: "verdict <> 'clean' AND score IS NOT NULL",
  move40: 'move_40_remaining_ms IS NOT NULL',
};

/** Builds the `WHERE` condition on `game_sides`. Every value of `filter` is a bound parameter. */
export function buildSideCondition(filter: SideFilter): {
  condition: string;
  parameters: SqlValue[];
} {
  const comparisons = Object.entries({
    'player_key = ?': filter.playerKey,
    'opponent_key = ?': filter.opponentKey,
    'side = ?': filter.side,
    'category = ?': filter.category,
    'opening_family = ?': filter.openingFamily,
    'opening_variation = ?': filter.openingVariation,
    'started_at_ms >= ?': filter.startMs,
    'started_at_ms < ?': filter.endMs,
    // expo-sqlite binds a number as REAL, which `->>` would read as an object key.
    'segments_json ->> CAST(? AS INTEGER) IS NOT NULL': filter.segmentIndex,
    'game_id IN (SELECT value FROM json_each(?))': filter.gameIds && JSON.stringify(filter.gameIds),
  }).flatMap(([sql, parameter = null]) => (parameter === null ? [] : [{ sql, parameter }]));
  const requirement = filter.requirement ? REQUIREMENT_CONDITIONS[filter.requirement] : 'TRUE';
  return {
    condition: [...comparisons.map(({ sql }) => sql), requirement].join(' AND '),
    parameters: comparisons.map(({ parameter }) => parameter),
  };
}
