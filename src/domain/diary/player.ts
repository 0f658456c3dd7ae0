import { getPlayerKey } from '../game/playerName';

/** A named player of the archive. */
export interface Player {
  /** The value of `getPlayerKey`. */
  key: string;
  /** The spelling in the player's newest game. */
  name: string;
  gameCount: number;
}

export interface PlayerRename {
  playerKey: string;
  /** In stored form. When it is the name of another player, the two merge. */
  newName: string;
}

/** Returns the new name when `name` belongs to the renamed player, otherwise `name`. */
export function applyRename(name: string, { playerKey, newName }: PlayerRename): string {
  return getPlayerKey(name) === playerKey ? newName : name;
}

/** Returns the other player who already has the new name, if any. */
export function findMergeTarget(
  players: readonly Player[],
  { playerKey, newName }: PlayerRename,
): Player | null {
  const newKey = getPlayerKey(newName);
  return players.find(({ key }) => key === newKey && key !== playerKey) ?? null;
}
