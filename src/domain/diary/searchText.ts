import type { GameRecord } from '../game/gameRecord';
import { getPlayerKey } from '../game/playerName';

/** Combining accents, and apostrophes, which phone keyboards type in several forms. */
const IGNORED_CHARACTERS = /[\u0300-\u036F'‘’]/g;
const WORD_SEPARATORS = /[\s,:]+/;

/** Folds case and accents, so that `grunfeld` equals `Grünfeld` and `kings` equals `King's`. */
function foldText(text: string): string {
  return getPlayerKey(text).normalize('NFD').replace(IGNORED_CHARACTERS, '');
}

/** Returns the words of `searchText`. A term matches when it contains all of them. */
export function getSearchWords(searchText: string): string[] {
  return foldText(searchText)
    .split(WORD_SEPARATORS)
    .filter((word) => word !== '');
}

/** Returns the folded texts by which a search finds a game: both names, and the opening. */
export function getSearchTerms({ game, board }: GameRecord): string[] {
  const opening = board?.opening;
  const openingText = opening ? `${opening.eco} ${opening.family} ${opening.variation}` : '';
  // Sorting gives two players one term, whoever has White.
  const namesText = [game.whiteName, game.blackName].sort().join(' ');
  return [namesText, openingText].map(foldText).filter((term) => term !== '');
}

export function matchesSearch(text: string, searchWords: readonly string[]): boolean {
  return searchWords.every((word) => foldText(text).includes(word));
}
