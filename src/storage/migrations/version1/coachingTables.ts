/** `game_sides` has one summary row per side of each game. */
export const COACHING_TABLES = `
CREATE TABLE game_sides (
  game_id TEXT NOT NULL REFERENCES games (id) ON DELETE CASCADE,
  side TEXT NOT NULL,
  player_key TEXT NOT NULL,
  score REAL,
  verdict TEXT,
  PRIMARY KEY (game_id, side)
) STRICT;

CREATE TABLE budgets (
  id TEXT PRIMARY KEY,
  by_move INTEGER NOT NULL,
  max_pct_of_base INTEGER NOT NULL
) STRICT;
`;
