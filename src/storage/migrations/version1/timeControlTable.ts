export const TIME_CONTROL_TABLE = `
CREATE TABLE time_controls (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  white_json TEXT NOT NULL,
  black_json TEXT NOT NULL,
  is_tournament_start INTEGER NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
`;
