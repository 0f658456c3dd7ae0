import type { Locator, Page } from '@playwright/test';
import { Chess } from 'chess.js';

import type { Side } from '../../src/domain/game/side';
import { callDevControl, tapButton } from './app';

const PROMOTION_LABELS = { q: /queen$/, r: /rook$/, b: /bishop$/, n: /knight$/ };

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Taps by position, for targets that pass their touches to the touch surface. */
export async function tapCenter(locator: Locator) {
  const { x, y } = await getCenter(locator);
  await locator.page().touchscreen.tap(x, y);
}

export function getSquare(page: Page, square: string) {
  return page.getByLabel(new RegExp(`^${square}(,|$)`)).last();
}

export function tapSquare(page: Page, square: string) {
  return tapCenter(getSquare(page, square));
}

/** Drags a piece with one finger. Returns a function that releases it. */
export async function startDrag(page: Page, from: string, to: string) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [await getCenter(getSquare(page, from))]);
  await sendTouch('touchMove', [await getCenter(getSquare(page, to))]);
  return () => sendTouch('touchEnd', []);
}

/** Enters `sanMoves` by tap-tap on a board on which `previousSanMoves` have been played. */
export async function enterMoves(
  page: Page,
  sanMoves: readonly string[],
  previousSanMoves: readonly string[] = [],
) {
  const chess = new Chess();
  previousSanMoves.forEach((san) => chess.move(san));
  for (const san of sanMoves) {
    const { from, to, promotion } = chess.move(san);
    await tapSquare(page, from);
    await tapSquare(page, to);
    if (promotion) {
      await tapCenter(page.getByTestId('promotion-picker').getByLabel(PROMOTION_LABELS[promotion]));
    }
  }
}

/** Lets `thinkMs` pass, then taps the half of `side`. */
export async function pressClock(page: Page, side: Side, thinkMs = 1_000) {
  await callDevControl(page, 'advanceTime', thinkMs);
  await tapCenter(page.getByTestId(`clock-${side}`));
}

/** Opens the clock for Ana and Ben from Home, with time moving only by `advanceTime`. */
export async function openFrozenClock(page: Page, controlLabel: string) {
  await callDevControl(page, 'freezeTime');
  await callDevControl(page, 'updateSettings', { playerNames: { white: 'Ana', black: 'Ben' } });
  await tapButton(page, controlLabel);
  await page.getByTestId('touch-surface').waitFor();
}
