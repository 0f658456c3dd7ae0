import { type Page, test } from '@playwright/test';

import { callDevControl, emulateDevice, openApp, tapButton } from '../support/app';
import { captureScreen, captureState } from '../support/capture';
import {
  enterMoves,
  openFrozenClock,
  pressClock,
  startDrag,
  tapCenter,
  tapSquare,
} from '../support/play';

const ITALIAN_MOVES = 'e4 e5 Nf3 Nc6 Bc4 Bc5 c3 d6 d3 Be6'.split(' ');
const MOVES_BEFORE_PROMOTIONS = 'a4 h5 a5 h4 a6 h3 axb7 hxg2'.split(' ');
const THREEFOLD_MOVES = 'Nf3 Nf6 Ng1 Ng8 Nf3 Nf6 Ng1 Ng8'.split(' ');

async function openBoard(page: Page) {
  await openApp(page);
  await openFrozenClock(page, 'Blitz 3+2');
  await tapButton(page, 'Board');
}

test('selection, drag, check and landscape', async ({ page }) => {
  await openBoard(page);
  await captureState(page, 'board-ready');

  await enterMoves(page, ITALIAN_MOVES);
  await callDevControl(page, 'advanceTime', 54_000);
  await tapSquare(page, 'c4');
  await captureScreen(page, 'board-selection');

  const releasePiece = await startDrag(page, 'c4', 'd5');
  await captureState(page, 'board-drag');

  await releasePiece();
  await enterMoves(page, ['Bxf2+'], [...ITALIAN_MOVES, 'Bd5']);
  await captureState(page, 'board-check');

  await emulateDevice(page, 'phoneLandscape');
  await captureState(page, 'board-landscape');
  await emulateDevice(page, 'smallLandscape');
  await captureState(page, 'board-landscape-small');

  await emulateDevice(page, 'phone');
  await callDevControl(page, 'updateSettings', { colorBlind: true });
  await captureState(page, 'board-check-color-blind');
});

test('promotion for each side', async ({ page }) => {
  await openBoard(page);
  await enterMoves(page, MOVES_BEFORE_PROMOTIONS);
  await tapSquare(page, 'b7');
  await tapSquare(page, 'a8');
  await captureScreen(page, 'board-promotion-white');

  await tapCenter(page.getByLabel('White queen', { exact: true }));
  await tapSquare(page, 'g2');
  await tapSquare(page, 'h1');
  await captureState(page, 'board-promotion-black');
});

test('draw claim and moves missing', async ({ page }) => {
  await openBoard(page);
  await enterMoves(page, THREEFOLD_MOVES);
  await captureScreen(page, 'board-draw-claim');

  await pressClock(page, 'white');
  await pressClock(page, 'black');
  await pressClock(page, 'white');
  await captureState(page, 'board-moves-missing');

  await emulateDevice(page, 'phoneLandscape');
  await captureState(page, 'board-moves-missing-landscape');
});
