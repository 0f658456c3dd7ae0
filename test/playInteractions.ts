import { screen, within } from '@testing-library/react-native';

import type { Side } from '../src/domain/game/side';
import { buildTimeControl } from './builders/buildTimeControl';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';
import { getTouchPoint, tapPoint } from './touchInteractions';

const CLOCK_LABELS = { white: "White's clock", black: "Black's clock" };
const DIGITS_TEST_ID_PREFIX = /^clock-digits-/;

/** Launches the app with one custom control in the database, and opens it from Home. */
export async function openCustomClock(controlOptions = {}, appOptions = {}) {
  const control = buildTimeControl(controlOptions);
  const app = await renderApp({ controls: [control], ...appOptions });
  await pressButton(control.name);
  return app;
}

/** Finds text on the half of `side`, whose drawing is hidden from screen readers. */
export function queryClockText(side: Side, text: string | RegExp) {
  return within(getClock(side)).queryByText(text, { includeHiddenElements: true });
}

export function getClock(side: Side) {
  return screen.getByRole('button', { name: CLOCK_LABELS[side] });
}

/** Returns the digits drawn on the half of `side`, such as `3:00` or `0:12.0`. */
export function getClockTime(side: Side) {
  return within(getClock(side))
    .getByTestId(DIGITS_TEST_ID_PREFIX, { includeHiddenElements: true })
    .props.testID.replace(DIGITS_TEST_ID_PREFIX, '');
}

/** Returns the side whose clock is counting, or null. */
export function getRunningSide() {
  const clock = screen.queryByRole('button', { value: { text: /^Running/ } });
  return clock && (clock === getClock('white') ? 'white' : 'black');
}

/** Taps the half of `side`. Two taps by one side within 150 ms count once. */
export function pressClock(side: Side, touchOptions?) {
  return tapPoint(getTouchPoint(getClock(side)), touchOptions);
}

/** Taps a control of the play screen, such as `Pause` or `Claim draw`. */
export function pressPlayControl(name: string, touchOptions?) {
  return tapPoint(getTouchPoint(screen.getByRole('button', { name })), touchOptions);
}

/** Ends the game through the End sheet, as in `endGame('Black wins', 'Resignation')`. */
export async function endGame(resultLabel: string, reasonLabel: string) {
  await pressPlayControl('End game');
  await pressButton(resultLabel);
  await pressButton(reasonLabel);
}
