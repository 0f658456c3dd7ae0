/** `games` holds what lists read. The large values are in `game_contents`. */
export const GAME_TABLES = `
CREATE TABLE games (
  id TEXT PRIMARY KEY,
  started_at TEXT,
  ended_at TEXT,
  white_name TEXT NOT NULL,
  black_name TEXT NOT NULL,
  control_json TEXT,
  result TEXT NOT NULL,
  termination TEXT NOT NULL,
  imported_tags_json TEXT,
  -- Summary columns, computed on every write.
  started_at_ms INTEGER,
  board_json TEXT
) STRICT;

CREATE TABLE game_contents (
  game_id TEXT PRIMARY KEY REFERENCES games (id) ON DELETE CASCADE,
  note TEXT NOT NULL,
  san_moves TEXT NOT NULL,
  events_json TEXT NOT NULL
) STRICT;
`;
