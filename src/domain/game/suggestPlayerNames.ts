import { getPlayerKey } from './playerName';
import { type BySide, type Side, SIDES } from './side';

const MAX_SUGGESTION_COUNT = 6;

/**
 * Returns the `knownNames` that match the text typed for `side`, without those already entered.
 * A complete known name offers the other players, so that one tap replaces it.
 */
export function suggestPlayerNames(
  knownNames: readonly string[],
  names: BySide<string>,
  side: Side,
): string[] {
  const enteredKeys = SIDES.map((enteredSide) => getPlayerKey(names[enteredSide]));
  const players = knownNames.map((name) => ({ name, key: getPlayerKey(name) }));
  const typedKey = getPlayerKey(names[side]);
  const query = players.some(({ key }) => key === typedKey) ? '' : typedKey;
  return players
    .filter(({ key }) => key.includes(query) && !enteredKeys.includes(key))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ name }) => name);
}
