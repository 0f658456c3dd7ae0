import { type Page, test } from '@playwright/test';

import { buildTimeControl } from '../../test/builders/buildTimeControl';
import { callDevControl, emulateDevice, openApp, tapButton } from '../support/app';
import { captureScreen, captureState } from '../support/capture';
import { openFrozenClock, pressClock } from '../support/play';

const LEAGUE_CONTROL = buildTimeControl({
  name: 'League night',
  baseMs: 90 * 60_000,
  mode: 'usdelay',
  incMs: 5_000,
  additionalPeriods: [{ afterMoveNumber: 40, addedMs: 30 * 60_000, incMs: 5_000 }],
});

async function openRunningBlitz(page: Page) {
  await openApp(page);
  await openFrozenClock(page, 'Blitz 3+2');
  await pressClock(page, 'white');
  await pressClock(page, 'black', 31_000);
  await callDevControl(page, 'advanceTime', 46_000);
}

test('from ready to the flag', async ({ page }) => {
  await openApp(page);
  await openFrozenClock(page, 'Blitz 3+2');
  await captureScreen(page, 'clock-ready');

  await pressClock(page, 'white');
  await pressClock(page, 'black', 110_000);
  await callDevControl(page, 'advanceTime', 46_000);
  await captureState(page, 'clock-running');

  await tapButton(page, 'Pause');
  await captureState(page, 'clock-paused');

  await tapButton(page, 'Resume');
  await callDevControl(page, 'startCall');
  await captureState(page, 'clock-paused-by-call');

  await tapButton(page, 'Resume');
  await callDevControl(page, 'advanceTime', 125_650);
  await captureState(page, 'clock-low-time');

  await callDevControl(page, 'updateSettings', { colorBlind: true });
  await captureState(page, 'clock-color-blind');

  await callDevControl(page, 'updateSettings', { colorBlind: false });
  // Stopped timers keep the flag on screen for longer than 1.5 s.
  await page.clock.pauseAt(Date.now() + 60_000);
  await callDevControl(page, 'advanceTime', 9_000);
  await captureState(page, 'clock-flag');
});

test('delay, periods, pace hint and landscape', async ({ page }) => {
  await openApp(page);
  const budgets = [{ id: 'budget-1', byMove: 20, maxPctOfBase: 45 }];
  await callDevControl(page, 'seedData', { controls: [LEAGUE_CONTROL], budgets });
  await openFrozenClock(page, LEAGUE_CONTROL.name);
  await tapButton(page, 'Start');
  await pressClock(page, 'white', 358_000);
  await pressClock(page, 'black', 1_884_000);
  await callDevControl(page, 'advanceTime', 2_500);
  await captureScreen(page, 'clock-delay');

  await emulateDevice(page, 'phoneLandscape');
  await captureState(page, 'clock-landscape');
  await emulateDevice(page, 'smallLandscape');
  await captureState(page, 'clock-landscape-small');

  await emulateDevice(page, 'phone');
  await callDevControl(page, 'setPro', true);
  await callDevControl(page, 'updateSettings', { paceHint: true });
  await callDevControl(page, 'advanceTime', 10_000);
  await captureState(page, 'clock-pace-hint');

  await callDevControl(page, 'setDatabaseReadOnly', true);
  await pressClock(page, 'white');
  await page.getByRole('alert').waitFor();
  await captureState(page, 'clock-not-saving');
});

test('Adjust', async ({ page }) => {
  await openRunningBlitz(page);
  await tapButton(page, 'Adjust time');
  await tapButton(page, '+1:00');
  await captureScreen(page, 'clock-adjust');

  await emulateDevice(page, 'phoneLandscape');
  await captureState(page, 'clock-adjust-landscape');

  await emulateDevice(page, 'phone');
  await tapButton(page, 'Time left');
  await page.getByLabel('Time left, hours').fill('12');
  await captureState(page, 'clock-adjust-invalid');
});

test('End and the leave confirmation', async ({ page }) => {
  await openRunningBlitz(page);
  await tapButton(page, 'End game');
  await captureScreen(page, 'clock-end');

  await tapButton(page, 'Ben wins');
  await captureState(page, 'clock-end-reason');

  await tapButton(page, 'Back');
  await tapButton(page, 'Cancel');
  await page.evaluate(() => history.back());
  await page.getByText('Leave this game?').waitFor();
  await captureState(page, 'clock-leave-confirmation');
});
