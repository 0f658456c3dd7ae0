import type { Game, ImportedTags } from '../../game/game';
import { MAX_PLAYER_NAME_LENGTH, normalizePlayerName } from '../../game/playerName';
import type { PgnTags } from '../pgnGame';
import { readStartedAt } from './dateTags';

const MAX_TAG_LENGTH = 255;
const PLACEHOLDER = /^[?-]*$/;

export interface GameHeader extends Pick<Game, 'whiteName' | 'blackName' | 'startedAt'> {
  importedTags: ImportedTags;
}

/** Returns the empty string for `?` and `-`, which stand for unknown and inapplicable. */
function readText(value: string | undefined, maxLength: number): string {
  // Cs removes half of a surrogate pair that the length limit has split.
  const text = (value ?? '')
    .trim()
    .slice(0, maxLength)
    .replace(/[\p{Cc}\p{Cs}]/gu, ' ')
    .trim();
  return PLACEHOLDER.test(text) ? '' : text;
}

export function readGameHeader(tags: PgnTags): GameHeader {
  return {
    whiteName: normalizePlayerName(readText(tags.White, MAX_PLAYER_NAME_LENGTH)),
    blackName: normalizePlayerName(readText(tags.Black, MAX_PLAYER_NAME_LENGTH)),
    startedAt: readStartedAt(tags),
    importedTags: {
      event: readText(tags.Event, MAX_TAG_LENGTH),
      site: readText(tags.Site, MAX_TAG_LENGTH),
      round: readText(tags.Round, MAX_TAG_LENGTH),
    },
  };
}
