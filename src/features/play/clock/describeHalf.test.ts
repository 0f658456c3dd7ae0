import { buildLocalization } from '../../../../test/builders/buildLocalization';
import { buildTimeControl } from '../../../../test/builders/buildTimeControl';
import { applyGameAction } from '../../../domain/live-game/applyGameAction';
import { createLiveGame } from '../../../domain/live-game/liveGame';
import { describeHalf } from './describeHalf';

const { t } = buildLocalization();
const START = { type: 'start' };
const WHITE_PRESS = { type: 'press', side: 'white' };
const BLACK_PRESS = { type: 'press', side: 'black' };

/** Describes both halves after `commands`, which all happen at timestamp 0. */
function describeHalves({ control = {}, commands = [], ...overrides }) {
  const setup = { control: buildTimeControl(control), names: { white: 'Ana', black: '' } };
  const game = commands.reduce(
    (previousGame, command) => applyGameAction(previousGame, { ...command, timestampMs: 0 }),
    createLiveGame(setup, { id: 'game-1', epochOffsetMs: 0 }),
  );
  const defaults = { nowMs: 0, isBoardOpen: false, lowTimeSec: 20, paceBudgets: [] };
  const context = { t, game, ...defaults, ...overrides };
  return { white: describeHalf(context, 'white'), black: describeHalf(context, 'black') };
}

it('tells Black who moves first', () => {
  expect(describeHalves({}).black).toMatchObject({ state: 'waiting', hint: 'Ana moves first' });
});

it('asks Black for the first tap of a tournament start', () => {
  const { black } = describeHalves({ control: { isTournamentStart: true } });

  expect(black).toMatchObject({ state: 'ready', hint: "Tap to start White's clock" });
});

it('names an unnamed player by color', () => {
  expect(describeHalves({}).black.name).toBe('Black');
});

it('numbers the current move of one side and the last move of the other', () => {
  const { white, black } = describeHalves({ commands: [WHITE_PRESS, BLACK_PRESS] });

  expect([white.moveText, black.moveText]).toEqual(['Move 2', 'Move 1']);
});

it('shows the last move beside the board', () => {
  const commands = [{ type: 'move', move: { from: 'g1', to: 'f3' } }];

  expect(describeHalves({ commands, isBoardOpen: true }).white.moveText).toBe('1. Nf3');
});

it("shows the opponent's running time", () => {
  const { black } = describeHalves({ commands: [START], nowMs: 4_000 });

  expect(black.opponent).toEqual({ name: 'Ana', remainingMs: 296_000 });
});

it.each([
  [279_999, 'active'],
  [280_000, 'lowTime'],
])('after %d ms of five minutes has the state %s', (nowMs, expectedState) => {
  expect(describeHalves({ commands: [START], nowMs }).white.state).toBe(expectedState);
});

it.each([
  [0, 'Delay 5'],
  [2_500, 'Delay 3'],
  [5_000, undefined],
])('after %d ms of a 5 s US delay shows %s', (nowMs, expectedText) => {
  const control = { mode: 'usdelay', incMs: 5_000 };

  expect(describeHalves({ control, commands: [START], nowMs }).white.delayText).toBe(expectedText);
});

it("changes the period at each side's own press", () => {
  const control = { additionalPeriods: [{ afterMoveNumber: 1, addedMs: 60_000, incMs: 0 }] };

  const { white, black } = describeHalves({ control, commands: [WHITE_PRESS] });

  expect([white.periodText, black.periodText]).toEqual(['Period 2 of 2', 'Period 1 of 2']);
});

it('marks only the half whose flag fell', () => {
  const control = { baseMs: 0 };

  const { white, black } = describeHalves({ control, commands: [START, { type: 'checkFlag' }] });

  expect([white.state, black.state]).toEqual(['flagged', 'inactive']);
});
