import { screen } from '@testing-library/react-native';

import { countGames } from '../../src/storage/games/gameRepository';
import { enterMoves } from '../boardInteractions';
import { pressButton } from '../interactions';
import { pressPlayControl } from '../playInteractions';
import { advanceTime, renderApp } from '../renderApp';
import { getClockLabels, getPositionLabel } from '../reviewInteractions';

const SAN_MOVES = ['f3', 'e5', 'g4', 'Qh4#'];
const THINK_TIMES_MS = [0, 5_000, 1_000, 12_000];

/** Plays a game to checkmate on Blitz 3+2 from Home, and opens its Game Detail from Result. */
async function playAndReviewGame() {
  await pressButton('Blitz 3+2');
  await pressPlayControl('Board');
  for (const [plyIndex, san] of SAN_MOVES.entries()) {
    await advanceTime(THINK_TIMES_MS[plyIndex]);
    await enterMoves([san], SAN_MOVES.slice(0, plyIndex));
  }
  await advanceTime(2_000);
  await pressButton('Review game');
}

it('check 9: Replay plays the moves in order with the clocks of their events', async () => {
  await renderApp();
  await playAndReviewGame();

  await pressButton('Replay');
  const frames = [];
  for (const elapsedMs of [0, 1_000, 3_000, 1_000, 3_000]) {
    await advanceTime(elapsedMs);
    frames.push([getPositionLabel(), ...getClockLabels()]);
  }

  expect(frames).toEqual([
    ['Starting position', 'Black, 3:00', 'White, 3:00'],
    ['Position after 1. f3', 'Black, 3:00', 'White, 3:00'],
    ['Position after 1… e5', 'Black, 2:57', 'White, 3:00'],
    ['Position after 2. g4', 'Black, 2:57', 'White, 3:01'],
    ['Position after 2… Qh4#', 'Black, 2:47', 'White, 3:01'],
  ]);
});

it('check 12: a game played offline is saved, and analysis says that the phone is offline', async () => {
  const { database, services } = await renderApp({
    configureServices: ({ network }) => network.setOnline(false),
  });
  await playAndReviewGame();

  await pressButton('Open for analysis');

  expect(await countGames(database)).toBe(1);
  expect(screen.getByText("You're offline")).toBeVisible();
  expect(services.analysis.importGame).not.toHaveBeenCalled();
});
