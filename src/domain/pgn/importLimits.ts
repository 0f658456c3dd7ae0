export const MAX_PGN_MEGABYTES = 10;
export const MAX_PGN_BYTES = MAX_PGN_MEGABYTES * 1024 * 1024;
/** An import stops at this archive size, which keeps a backup under its own limit. */
export const MAX_ARCHIVE_GAME_COUNT = 15_000;
/** Over twice the longest tournament game. A replay cannot be interrupted, so its length is bounded. */
export const MAX_PLY_COUNT = 1_200;
