/** At most one row: the game in progress. */
export const DRAFT_TABLE = `
CREATE TABLE draft (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  draft_json TEXT NOT NULL
) STRICT;
`;
