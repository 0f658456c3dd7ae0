import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildTouch } from '../../../test/builders/buildTouch';
import { pressButton } from '../../../test/interactions';
import {
  getClock,
  getClockTime,
  getRunningSide,
  openCustomClock,
  pressClock,
  pressPlayControl,
  queryClockText,
} from '../../../test/playInteractions';
import { advanceTime, renderApp } from '../../../test/renderApp';
import {
  endTouch,
  getTouchPoint,
  performAccessibilityAction,
  sendTouches,
  startTouch,
  tapPoint,
} from '../../../test/touchInteractions';
import { CLOCK_FACES } from '../../faces/faceRegistry';

async function openRunningClock(controlOptions?, appOptions?) {
  const app = await openCustomClock(controlOptions, appOptions);
  await pressPlayControl('Start');
  return app;
}

function getPausePoint() {
  return getTouchPoint(screen.getByRole('button', { name: 'Pause' }));
}

describe('touch', () => {
  it('presses the clock at touch-down', async () => {
    await openRunningClock();

    await startTouch(getTouchPoint(getClock('white')));

    expect(getRunningSide()).toBe('black');
  });

  it('charges the time up to the timestamp of a touch that is delivered late', async () => {
    await openRunningClock({ baseMs: 10_000 });
    await advanceTime(3_500);

    await pressClock('white', { timestamp: jest.now() - 500 });

    expect([getClockTime('white'), getClockTime('black')]).toEqual(['0:07.0', '0:09.5']);
  });

  it('accepts a press while a finger rests on the other half', async () => {
    await openRunningClock();
    await startTouch(getTouchPoint(getClock('black')), { identifier: 0 });

    await pressClock('white', { identifier: 1 });

    expect(getRunningSide()).toBe('black');
  });

  it('accepts a control while a finger rests on a half', async () => {
    await openRunningClock();
    await startTouch(getTouchPoint(getClock('black')), { identifier: 0 });

    await pressPlayControl('Pause', { identifier: 1 });

    expect(queryClockText('white', 'Paused')).toBeOnTheScreen();
  });

  it('ignores a control when the finger is released outside it', async () => {
    await openRunningClock();

    await startTouch(getPausePoint());
    await endTouch(getTouchPoint(getClock('white')));

    expect(getRunningSide()).toBe('white');
  });

  it('ignores a control when the system cancels the touch', async () => {
    await openRunningClock();
    await startTouch(getPausePoint());

    await sendTouches(['onResponderEnd', 'onResponderTerminate'], [buildTouch(getPausePoint())]);

    expect(getRunningSide()).toBe('white');
  });

  it('revokes the flag for a touch from before the deadline', async () => {
    await openRunningClock({ baseMs: 5_000 });
    await advanceTime(5_100);

    await pressClock('white', { timestamp: jest.now() - 300 });

    expect(getClockTime('white')).toBe('0:00.2');
  });
});

describe('controls', () => {
  it('gives White the far half after Swap sides', async () => {
    await openCustomClock();
    const farPoint = getTouchPoint(getClock('black'));
    await pressPlayControl('Swap sides');
    await pressPlayControl('Start');

    await tapPoint(farPoint);

    expect(getRunningSide()).toBe('black');
  });

  it('does not count the time between Pause and Resume', async () => {
    await openRunningClock();
    await pressPlayControl('Pause');
    await advanceTime(30_000);

    await pressPlayControl('Resume');
    await advanceTime(2_000);

    expect(getClockTime('white')).toBe('4:58');
  });

  it('restores both clocks with Undo', async () => {
    await openRunningClock({ mode: 'fischer', incMs: 2_000 });
    await advanceTime(10_000);
    await pressClock('white');
    await advanceTime(5_000);

    await pressPlayControl('Undo');

    expect([getClockTime('white'), getClockTime('black')]).toEqual(['4:50', '5:00']);
  });
});

describe('interruptions', () => {
  it('says that a call paused the clock', async () => {
    const { services } = await openRunningClock();

    await act(async () => services.calls.startCall(services.timeSource.getMonotonicMs()));

    expect(queryClockText('white', 'Paused by a phone call')).toBeOnTheScreen();
  });

  it('shows the true time on return from device sleep', async () => {
    const { services } = await openRunningClock();
    services.timeSource.simulateSleep(90_000);

    await act(async () => services.appState.setForeground(true));

    expect(getClockTime('white')).toBe('3:30');
  });

  it('says that the game is not being saved when the database rejects writes', async () => {
    const { database } = await openRunningClock();
    database.injectFailure(() => true);

    await pressClock('white');

    expect(screen.getByRole('alert', { name: "This game isn't being saved" })).toBeOnTheScreen();
  });

  it('keeps a Pro face when Pro ends during the game', async () => {
    const { id, backgroundColor } = CLOCK_FACES.find((face) => face.isPro);
    const { services } = await openRunningClock({}, { isPro: true, settings: { faceId: id } });

    await act(() => services.billing.setPurchases([]));
    await advanceTime(1_000);

    expect(screen.getByTestId('touch-surface')).toHaveStyle({ backgroundColor });
  });
});

describe('the G/30 d5 preset', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Tournament presets');
    await pressButton('Rapid G/30 d5');
    await pressClock('black');
  });

  it("counts White's delay down after Black's tap", async () => {
    await advanceTime(2_000);

    expect(queryClockText('white', 'Delay 3')).toBeOnTheScreen();
  });

  it('deducts only the time after the delay', async () => {
    await advanceTime(12_000);

    expect(getClockTime('white')).toBe('29:53');
  });
});

describe('pace hint', () => {
  const budgets = [{ id: 'budget-1', byMove: 20, maxPctOfBase: 45 }];

  it.each([
    { isPro: true, paceHint: true, isShown: true },
    { isPro: true, paceHint: false, isShown: false },
    { isPro: false, paceHint: true, isShown: false },
  ])('follows %j', async ({ isPro, paceHint, isShown }) => {
    await openRunningClock({ baseMs: 600_000 }, { isPro, budgets, settings: { paceHint } });

    await advanceTime(1_000);

    expect(queryClockText('white', /5:30 by move 20/) !== null).toBe(isShown);
  });
});

describe('screen readers', () => {
  it('presses the clock with the activate action', async () => {
    await openRunningClock();

    await performAccessibilityAction("White's clock");

    expect(getRunningSide()).toBe('black');
  });

  it('operates a control with the activate action', async () => {
    await openCustomClock();

    await performAccessibilityAction('Start');

    expect(getRunningSide()).toBe('white');
  });

  it('reads both exact times on request', async () => {
    await openRunningClock();
    await advanceTime(46_000);

    await performAccessibilityAction("White's clock", 'secondary');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'White: 4 min 14 s · Black: 5 min',
    );
  });

  it('keeps the value of the running clock the same across ticks', async () => {
    await openRunningClock();

    await advanceTime(59_000);

    expect(getClock('white')).toHaveAccessibilityValue({ text: /^Running, at most 5 min left/ });
  });
});
