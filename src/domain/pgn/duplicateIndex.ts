import type { Game } from '../game/game';
import { getPlayerKey } from '../game/playerName';
import { getLocalDate } from './tags/dateTags';
import { readPlayerName } from './tags/readGameHeader';

type IdentityHeader = Pick<Game, 'whiteName' | 'blackName' | 'startedAt' | 'importedTags'>;

/** Two games are duplicates when they have the same players, date, round and moves. */
export interface DuplicateIndex {
  addGame: (header: IdentityHeader, sanMoves: readonly string[]) => void;
  hasGame: (header: IdentityHeader, sanMoves: readonly string[]) => boolean;
  /** True when some game has the players, date and round of `header`, whatever its moves. */
  hasHeader: (header: IdentityHeader) => boolean;
}

/** Names are compared as an import reads them, so a saved `?` equals an unnamed player. */
function getHeaderKey({ whiteName, blackName, startedAt, importedTags }: IdentityHeader): string {
  return JSON.stringify([
    getPlayerKey(readPlayerName(whiteName)),
    getPlayerKey(readPlayerName(blackName)),
    startedAt === null ? null : getLocalDate(startedAt),
    importedTags?.round ?? '',
  ]);
}

export function createDuplicateIndex(): DuplicateIndex {
  const movetextsByHeader = new Map<string, Set<string>>();
  return {
    addGame(header, sanMoves) {
      const headerKey = getHeaderKey(header);
      const movetexts = movetextsByHeader.get(headerKey) ?? new Set();
      movetextsByHeader.set(headerKey, movetexts.add(sanMoves.join(' ')));
    },
    hasGame: (header, sanMoves) =>
      movetextsByHeader.get(getHeaderKey(header))?.has(sanMoves.join(' ')) ?? false,
    hasHeader: (header) => movetextsByHeader.has(getHeaderKey(header)),
  };
}
