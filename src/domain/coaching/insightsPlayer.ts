import type { Player } from '../diary/player';

/** The stored choice for Everyone. No named player has the empty key. */
export const EVERYONE_KEY = '';

/**
 * Returns the chosen player, or the first of `players` when the choice is absent, no longer exists
 * or is not allowed. Null is Everyone, which is also the result without any named player.
 */
export function resolveInsightsPlayer(
  players: readonly Player[],
  storedKey: string | null,
  allowsEveryone: boolean,
): Player | null {
  if (storedKey === EVERYONE_KEY && allowsEveryone) {
    return null;
  }
  return players.find(({ key }) => key === storedKey) ?? players[0] ?? null;
}
