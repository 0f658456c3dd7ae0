/**
 * `game_sides` has one summary row per side of each game. The category, opponent and opening
 * indexes cover their Insights tab, so an aggregate never reads the table itself.
 */
export const COACHING_TABLES = `
CREATE TABLE game_sides (
  game_id TEXT NOT NULL REFERENCES games (id) ON DELETE CASCADE,
  side TEXT NOT NULL,
  player_key TEXT NOT NULL,
  opponent_key TEXT NOT NULL,
  started_at_ms INTEGER,
  duration_ms REAL NOT NULL,
  category TEXT,
  score REAL,
  verdict TEXT,
  opening_family TEXT,
  opening_variation TEXT,
  opening_position_key TEXT,
  opening_think_ms REAL,
  move_40_remaining_ms REAL,
  segments_json TEXT NOT NULL,
  spent_pcts_json TEXT NOT NULL,
  PRIMARY KEY (game_id, side)
) STRICT;

CREATE INDEX game_sides_by_date ON game_sides (started_at_ms, game_id);
CREATE INDEX game_sides_by_player ON game_sides (player_key, started_at_ms, game_id);
CREATE INDEX game_sides_by_opponent ON game_sides (player_key, opponent_key, score);
CREATE INDEX game_sides_by_category ON game_sides (
  category, player_key, started_at_ms, verdict, score, move_40_remaining_ms, segments_json, game_id
);
CREATE INDEX game_sides_by_opening ON game_sides (
  player_key, side, opening_family, opening_variation,
  category, score, opening_think_ms, opening_position_key
) WHERE opening_family IS NOT NULL;

CREATE TABLE budgets (
  id TEXT PRIMARY KEY,
  by_move INTEGER NOT NULL,
  max_pct_of_base INTEGER NOT NULL
) STRICT;
`;
