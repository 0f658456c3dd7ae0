/**
 * `games` holds what lists read. The large values are in `game_contents`.
 *
 * `diary_entries` is an inverted index with one row per game and combination of search term, player
 * and control, where the empty string is the wildcard. Every filter is therefore a few ranges of its
 * primary key, each already in date order, however rare the matching games are.
 */
export const GAME_TABLES = `
CREATE TABLE games (
  -- The insertion order, which breaks ties between games with the same start.
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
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
  board_json TEXT,
  list_item_json TEXT NOT NULL
) STRICT;

CREATE TABLE game_contents (
  game_id TEXT PRIMARY KEY REFERENCES games (id) ON DELETE CASCADE,
  note TEXT NOT NULL,
  san_moves TEXT NOT NULL,
  events_json TEXT NOT NULL
) STRICT;

CREATE TABLE diary_entries (
  term TEXT NOT NULL,
  player_key TEXT NOT NULL,
  control_key TEXT NOT NULL,
  -- From the side of player_key, or from White's for the wildcard.
  side_result TEXT NOT NULL,
  sort_ms INTEGER NOT NULL,
  sequence INTEGER NOT NULL REFERENCES games (sequence) ON DELETE CASCADE,
  PRIMARY KEY (term, player_key, control_key, side_result, sort_ms, sequence)
) STRICT, WITHOUT ROWID;

CREATE INDEX diary_entries_by_game ON diary_entries (sequence);

-- The distinct terms of diary_entries, which a search scans instead of the games.
CREATE TABLE search_terms (term TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TRIGGER delete_unused_search_term AFTER DELETE ON diary_entries
WHEN NOT EXISTS (SELECT 1 FROM diary_entries WHERE term = OLD.term)
BEGIN
  DELETE FROM search_terms WHERE term = OLD.term;
END;
`;
