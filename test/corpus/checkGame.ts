import assert from 'node:assert/strict';

import { DEFAULT_POSITION } from 'chess.js';

import { getPressEvents } from '../../src/domain/clock/clockEvent';
import type { GameRecord } from '../../src/domain/game/gameRecord';
import { gameSchema } from '../../src/domain/game/gameSchema';
import type { SkipReason } from '../../src/domain/pgn/importIssue';

/** One entry of `expected.json`. Tag values are raw, and null when absent. */
export interface ExpectedGame {
  white: string | null;
  black: string | null;
  date: string | null;
  variant: string | null;
  startFen: string | null;
  result: string | null;
  plyCount: number;
  finalPiecePlacement: string | null;
  /** One-based. */
  firstIllegalPly: number | null;
}

export type ImportOutcome =
  { skipReason: SkipReason } | { record: GameRecord; isTruncated: boolean };

function getExpectedSkipReason({
  variant,
  startFen,
  plyCount,
  firstIllegalPly,
}: ExpectedGame): SkipReason | null {
  if (variant !== null && variant !== 'Standard') return 'variant';
  if (startFen !== null && startFen !== DEFAULT_POSITION) return 'customPosition';
  if (plyCount === 0) return 'noMoves';
  return firstIllegalPly === 1 ? 'illegalFirstMove' : null;
}

function getExpectedName(tagValue: string | null): string {
  return tagValue === null || tagValue === '?' ? '' : tagValue.trim();
}

function isSameGame(left: ExpectedGame, right: ExpectedGame): boolean {
  const fields = ['white', 'black', 'date', 'plyCount', 'finalPiecePlacement'] as const;
  return fields.every((field) => left[field] === right[field]);
}

function checkSavedGame({ game, board }: GameRecord, expected: ExpectedGame): void {
  // One game that fails this schema would make the whole backup invalid.
  gameSchema.parse(game);
  const presses = getPressEvents(game.events);
  const plyCount = expected.firstIllegalPly ? expected.firstIllegalPly - 1 : expected.plyCount;
  assert.deepEqual(
    {
      names: [game.whiteName, game.blackName],
      result: game.result,
      plyCount: game.sanMoves.length,
      pressCount: presses.length,
      finalPiecePlacement: board?.finalFen.split(' ')[0],
      negativeThinks: presses.filter(({ thinkMs }) => thinkMs !== null && thinkMs < 0),
    },
    {
      names: [getExpectedName(expected.white), getExpectedName(expected.black)],
      result: expected.result ?? '*',
      plyCount,
      pressCount: plyCount,
      finalPiecePlacement: expected.finalPiecePlacement,
      negativeThinks: [],
    },
  );
}

/** Throws when `outcome` differs from `expected`. */
export function checkGame(
  outcome: ImportOutcome | undefined,
  expected: ExpectedGame,
  earlierGames: readonly ExpectedGame[],
): void {
  assert.ok(outcome, 'The game is missing from the import');
  const expectedReason = getExpectedSkipReason(expected);
  if ('skipReason' in outcome) {
    const isRepeated = earlierGames.some((earlierGame) => isSameGame(earlierGame, expected));
    assert.equal(outcome.skipReason, expectedReason ?? (isRepeated ? 'duplicate' : null));
    return;
  }
  assert.equal(null, expectedReason);
  assert.equal(outcome.isTruncated, Boolean(expected.firstIllegalPly));
  checkSavedGame(outcome.record, expected);
}
