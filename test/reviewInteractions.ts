import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Game } from '../src/domain/game/game';
import { getGame } from '../src/storage/games/gameRepository';
import { advanceTime, renderApp } from './renderApp';

const LAYOUT = { x: 0, y: 0, width: 320, height: 150 };

/** Launches the app on the Game Detail screen of `game`, or on the screen at `subpath` below it. */
export async function renderGame(game: Game, { subpath = '', ...options } = {}) {
  const app = await renderApp({
    games: [game],
    initialUrl: `/games/${game.id}${subpath}`,
    ...options,
  });
  // Completes the queries that start only after the game has loaded.
  await advanceTime(0);
  return { ...app, readSavedGame: async () => (await getGame(app.database, game.id))?.game };
}

/** Lays out a chart or a scrubber, then taps it at the given fractions of its width and height. */
export async function tapChart(element, xRatio: number, yRatio: number) {
  const [x, y] = [xRatio * LAYOUT.width, yRatio * LAYOUT.height];
  const event = { nativeEvent: { pageX: x, pageY: y, locationX: x, locationY: y } };
  await fireEvent(element, 'layout', { nativeEvent: { layout: LAYOUT } });
  await act(async () => element.props.onResponderGrant(event));
  await act(async () => element.props.onResponderRelease(event));
  await advanceTime(0);
}

/** Returns the label of the Replay board, such as `Position after 1. e4`. */
export function getPositionLabel() {
  return screen.getByRole('img', { name: /position/i }).props['aria-label'];
}

/** Returns the labels of both clocks beside a board from top to bottom, such as `Ben, 3:00`. */
export function getClockLabels() {
  return screen.getAllByRole('timer').map((clock) => clock.props['aria-label']);
}
