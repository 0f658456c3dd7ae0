import { type BySide, mapSides } from './side';

import { normalizeLine } from '../input/normalizeLine';

export const MAX_PLAYER_NAME_LENGTH = 60;

/** Returns `name` in its stored form. */
export function normalizePlayerName(name: string): string {
  return normalizeLine(name).normalize('NFC');
}

/**
 * Returns the identity of a player: equal for names that differ only in outer whitespace, Unicode
 * composition or case. The case round trip folds `ẞ` and `ß` to `ss`.
 * An unnamed player has the empty key.
 */
export function getPlayerKey(name: string): string {
  return normalizePlayerName(name)
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .normalize('NFC');
}

/** Reduces each `Surname, Given name` to the surname, or to the given name when the surnames are equal. */
export function getShortNames(names: BySide<string>): BySide<string> {
  const nameParts = mapSides((side) => names[side].split(/\s*,\s*/));
  const partIndex = nameParts.white[0] === nameParts.black[0] ? 1 : 0;
  return mapSides((side) => nameParts[side][partIndex] ?? names[side]);
}
