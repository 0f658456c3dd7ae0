import type { PgnGame, PgnTags } from '../../src/domain/pgn/pgnGame';

/** Builds the text of one game between Ana and Ben. */
export function buildPgnText(movetext = '1. e4 e5 2. Nf3 Nc6 1-0', tags: PgnTags = {}): string {
  const allTags = {
    Event: 'Club',
    Date: '2026.03.14',
    Round: '1',
    White: 'Ana',
    Black: 'Ben',
    ...tags,
  };
  const tagLines = Object.entries(allTags).map(([name, value]) => `[${name} "${value}"]`);
  return `${tagLines.join('\n')}\n\n${movetext}\n\n`;
}

/** Builds the text of `gameCount` games that differ in their round. */
export function buildPgnRounds(gameCount: number, movetext?: string): string {
  return Array.from({ length: gameCount }, (_, index) =>
    buildPgnText(movetext, { Round: String(index + 1) }),
  ).join('');
}

export function buildPgnGame(overrides: Partial<PgnGame> = {}): PgnGame {
  return {
    tags: {},
    sanMoves: [],
    clocksMs: [],
    elapsedTimesMs: [],
    finalComment: '',
    hasUnclosedBracket: false,
    ...overrides,
  };
}
