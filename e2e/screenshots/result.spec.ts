import { expect, type Page, test } from '@playwright/test';

import sampleMoves from '../../dev/sample-data/sampleMoves.generated.json';
import { DEFAULT_CONTROL } from '../../src/domain/time-control/presets';
import {
  buildMoveActions,
  buildPressActions,
  PLAYER_NAMES,
  WHITE_RESIGNS,
} from '../../test/clock/gameActions';
import { callDevControl, emulateDevice, openApp, tapButton } from '../support/app';
import { captureScreen, captureState } from '../support/capture';

const PLY_COUNT = 84;
const BOARD_MOVES = buildMoveActions(sampleMoves[0].split(' ').slice(0, PLY_COUNT));
const PRESSES = buildPressActions(PLY_COUNT);
const AGREED_DRAW = { result: '1/2-1/2', termination: 'draw' };

/** White spends most of Blitz 3+2 in the middlegame, while Black keeps an even pace. */
function getThinkMs(plyIndex: number) {
  const variationMs = ((plyIndex * 7) % 5) * 400;
  if (plyIndex < 16) return 1_200 + variationMs;
  if (plyIndex % 2 === 1) return 4_500 + variationMs;
  return (plyIndex < 60 ? 8_600 : 1_700) + variationMs;
}

/** Plays `commands` on the open clock, then ends with `outcome`, or by a flag when it is null. */
async function finishGame(page: Page, commands, outcome) {
  await expect(page.getByTestId('clock-white')).toBeVisible();
  await page.evaluate(
    (turns) => {
      for (const { command, thinkMs } of turns) {
        globalThis.devControls.advanceTime(thinkMs);
        globalThis.devControls.dispatchCommand(command);
      }
    },
    commands.map((command, plyIndex) => ({ command, thinkMs: getThinkMs(plyIndex) })),
  );
  await (outcome === null
    ? callDevControl(page, 'advanceTime', 180_000)
    : callDevControl(page, 'dispatchCommand', { type: 'end', outcome }));
  await expect(page.getByText(/^(Saved to your diary|Not saved)$/)).toBeVisible();
}

async function playGame(page: Page, commands, outcome, names = PLAYER_NAMES) {
  await callDevControl(page, 'startGame', { control: DEFAULT_CONTROL, names });
  await callDevControl(page, 'openRoute', '/play');
  await finishGame(page, commands, outcome);
}

async function closeResult(page: Page) {
  await tapButton(page, 'Close');
  await expect(page.getByRole('button', { name: 'Rematch' })).toBeHidden();
}

test('result', async ({ page }) => {
  await openApp(page);
  await callDevControl(page, 'updateSettings', { sound: false, vibration: false });
  await callDevControl(page, 'loadSampleData');
  await callDevControl(page, 'freezeTime');

  await playGame(page, BOARD_MOVES, WHITE_RESIGNS);
  await captureScreen(page, 'result-free-teaser');
  await callDevControl(page, 'setPro', true);
  await captureScreen(page, 'result-win');
  await page.getByText('Missed').last().scrollIntoViewIfNeeded();
  await captureState(page, 'result-budgets');

  await tapButton(page, 'Rematch');
  await finishGame(page, BOARD_MOVES, AGREED_DRAW);
  await captureScreen(page, 'result-match-score');
  await emulateDevice(page, 'phoneLandscape');
  await captureState(page, 'result-landscape');
  await emulateDevice(page, 'phone');
  await closeResult(page);

  await playGame(page, BOARD_MOVES.slice(0, 52), AGREED_DRAW);
  await captureState(page, 'result-draw');
  await closeResult(page);

  await playGame(page, PRESSES, null);
  await captureState(page, 'result-flag');
  await tapButton(page, 'Change to a draw');
  await expect(page.getByText('Saved to your diary')).toBeVisible();
  await captureState(page, 'result-flag-draw');
  await closeResult(page);

  await playGame(page, PRESSES.slice(0, 56), { result: '1-0', termination: 'checkmate' });
  await captureState(page, 'result-no-moves');
  await closeResult(page);

  await playGame(page, PRESSES.slice(0, 20), { result: '*', termination: 'abandoned' });
  await captureState(page, 'result-abandoned');
  await closeResult(page);

  await playGame(page, PRESSES, WHITE_RESIGNS, {
    white: 'Maria de los Ángeles Fernández de Córdoba',
    black: 'Maximilian Schwarzenberg-Hohenlohe',
  });
  await captureState(page, 'result-long-names');
  await closeResult(page);

  await playGame(page, BOARD_MOVES, WHITE_RESIGNS, { white: '', black: '' });
  await captureState(page, 'result-unnamed-players');
  await tapButton(page, 'Edit name: White');
  await captureState(page, 'result-name-suggestions');
  await tapButton(page, 'Cancel');
  await closeResult(page);

  await callDevControl(page, 'setDatabaseReadOnly', true);
  await playGame(page, BOARD_MOVES, WHITE_RESIGNS);
  await captureState(page, 'result-save-failed');
});
