/** A named player of the archive. */
export interface Player {
  /** The value of `getPlayerKey`. */
  key: string;
  /** The spelling in the player's newest game. */
  name: string;
  gameCount: number;
}
