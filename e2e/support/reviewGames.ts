import type { Page } from '@playwright/test';

import sampleMoves from '../../dev/sample-data/sampleMoves.generated.json';
import type { Game } from '../../src/domain/game/game';
import { buildGame } from '../../test/builders/buildGame';
import { callDevControl } from './app';

const WHITE_THINK_SECONDS = [
  0, 1.2, 1.6, 1.3, 2.1, 1.8, 1.5, 2.2, 7.6, 8.3, 17, 9.4, 7.2, 38, 4.8, 6.1, 10, 24, 8.6, 6.3, 6.9,
  8.8, 10.5, 5.7, 4.6, 5.9, 6.4, 7.1, 5.6, 2.3, 2.4, 2.1, 3.2, 2.9, 1.4, 3.3, 3.1, 2.6, 3.4, 1.9,
  2.5, 3.6,
];
const BLACK_THINK_SECONDS = [
  1.4, 3.1, 2.6, 1.9, 1.1, 2.8, 1.3, 1.2, 4.4, 3.9, 3.6, 8.4, 7.1, 6.6, 8.1, 7.3, 6.2, 4.1, 4.7,
  2.9, 4.5, 2.6, 5.3, 4.2, 7.7, 7.4, 6.8, 3.1, 1.9, 2.7, 5.5, 6.1, 2.2, 4.3, 6.5, 3.4, 6.9, 5.8,
  4.4, 6.2, 4.9, 7.6,
];

/** A Blitz 3+2 game of 42 moves that White loses in time trouble. */
export const BLITZ_GAME = buildGame({
  id: 'blitz',
  result: '0-1',
  sanMoves: sampleMoves
    .map((line) => line.split(' '))
    .find((sanMoves) => sanMoves.length >= 84)
    .slice(0, 84),
  thinkTimesMs: WHITE_THINK_SECONDS.flatMap((seconds, index) => [
    seconds * 1_000,
    BLACK_THINK_SECONDS[index] * 1_000,
  ]),
});

/** Saves `game` and opens its Game Detail screen, or the screen at `subpath` below it. */
export async function openGame(page: Page, game: Game, subpath = '') {
  await callDevControl(page, 'seedData', { games: [game] });
  await callDevControl(page, 'openRoute', `/games/${game.id}${subpath}`);
}
