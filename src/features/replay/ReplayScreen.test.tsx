import { fireEvent, screen } from '@testing-library/react-native';

import { buildGame } from '../../../test/builders/buildGame';
import { pressButton } from '../../../test/interactions';
import { advanceTime } from '../../../test/renderApp';
import {
  getClockLabels,
  getPositionLabel,
  renderGame,
  tapChart,
} from '../../../test/reviewInteractions';

const GAME = buildGame({
  sanMoves: ['e4', 'c5', 'Nf3', 'd6'],
  thinkTimesMs: [40_000, 2_000, 3_000, 4_000],
});

function renderReplay(query = '', game = GAME) {
  return renderGame(game, { subpath: `/replay${query}` });
}

it.each([
  [2_999, 'Starting position'],
  [3_000, 'Position after 1. e4'],
])('%i ms into a 40 s think shows "%s"', async (elapsedMs, expectedLabel) => {
  await renderReplay();

  await advanceTime(elapsedMs);

  expect(getPositionLabel()).toBe(expectedLabel);
});

it('stays on its frame while paused', async () => {
  await renderReplay();

  await pressButton('Pause');
  await advanceTime(10_000);

  expect(getPositionLabel()).toBe('Starting position');
});

it('keeps the screen awake only while playing', async () => {
  const { services } = await renderReplay();

  await pressButton('Pause');

  expect(services.keepAwake.setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

it('opens paused at the requested ply', async () => {
  await renderReplay('?ply=2');

  await advanceTime(10_000);

  expect(getPositionLabel()).toBe('Position after 1… c5');
});

it('opens at the last move for a ply past the end', async () => {
  await renderReplay('?ply=999');

  expect(getPositionLabel()).toBe('Position after 2… d6');
});

it.each([
  ['Go to the start', 'Starting position'],
  ['Previous move', 'Position after 1. e4'],
  ['Next move', 'Position after 2. Nf3'],
  ['Go to the end', 'Position after 2… d6'],
  ['1. e4 · 40 s', 'Position after 1. e4'],
])('goes from ply 2 with "%s" to "%s"', async (buttonName, expectedLabel) => {
  await renderReplay('?ply=2');

  await pressButton(buttonName);

  expect(getPositionLabel()).toBe(expectedLabel);
});

it('goes to the middle of the game from the middle of the scrubber', async () => {
  await renderReplay();

  await tapChart(screen.getByRole('slider'), 0.5, 0.5);

  expect(getPositionLabel()).toBe('Position after 1… c5');
});

it("steps back on a screen reader's decrement", async () => {
  await renderReplay('?ply=2');

  await fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(getPositionLabel()).toBe('Position after 1. e4');
});

it('shows the result at the end', async () => {
  await renderReplay('?ply=4');

  expect(screen.getByRole('heading', { name: '1–0 · Resignation' })).toBeVisible();
});

it('plays again from the end', async () => {
  await renderReplay('?ply=4');

  await pressButton('Replay from the start');
  await advanceTime(3_000);

  expect(getPositionLabel()).toBe('Position after 1. e4');
});

it('says where the moves of a partly recorded game end', async () => {
  await renderReplay('', { ...GAME, sanMoves: ['e4', 'c5'] });

  await pressButton('Go to the end');

  expect(screen.getByRole('heading', { name: 'Recorded to move 1 of 2' })).toBeVisible();
});

it("puts White's clock on top when flipped", async () => {
  await renderReplay('?ply=1');

  await pressButton('Flip board');

  expect(getClockLabels()).toEqual(['Ana, 2:22', 'Ben, 3:00']);
});

it('redirects a game without moves to Game Detail', async () => {
  const app = await renderReplay('', { ...GAME, sanMoves: [] });

  expect(app.getPathname()).toBe('/games/game-1');
});
