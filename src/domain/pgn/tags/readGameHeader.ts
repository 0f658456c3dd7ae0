import type { Game, ImportedTags } from '../../game/game';
import { MAX_PLAYER_NAME_LENGTH, normalizePlayerName } from '../../game/playerName';
import { normalizeLine } from '../../input/normalizeLine';
import type { PgnTags } from '../pgnGame';
import { readStartedAt } from './dateTags';

const MAX_TAG_LENGTH = 255;
const PLACEHOLDER = /^[?-]*$/;

export interface GameHeader extends Pick<Game, 'whiteName' | 'blackName' | 'startedAt'> {
  importedTags: ImportedTags;
}

/** Returns the empty string for `?` and `-`, which stand for unknown and inapplicable. */
function readText(value: string | undefined, maxLength: number): string {
  const text = normalizeLine((value ?? '').trim().slice(0, maxLength));
  return PLACEHOLDER.test(text) ? '' : text;
}

export function readPlayerName(value: string | undefined): string {
  return normalizePlayerName(readText(value, MAX_PLAYER_NAME_LENGTH));
}

export function readGameHeader(tags: PgnTags): GameHeader {
  return {
    whiteName: readPlayerName(tags.White),
    blackName: readPlayerName(tags.Black),
    startedAt: readStartedAt(tags),
    importedTags: {
      event: readText(tags.Event, MAX_TAG_LENGTH),
      site: readText(tags.Site, MAX_TAG_LENGTH),
      round: readText(tags.Round, MAX_TAG_LENGTH),
    },
  };
}
