import { buildGame } from '../../../test/builders/buildGame';
import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { playClockActions } from '../../../test/builders/playClockActions';
import { removeReadings } from '../../../test/builders/removeReadings';
import { buildReplayFrames } from './replayFrames';

const ONE_MINUTE = buildTimeControl({ baseMs: 60_000 });
const GAME = buildGame({
  controlSnapshot: ONE_MINUTE,
  sanMoves: ['f3', 'e5', 'g4'],
  thinkTimesMs: [500, 3_000, 40_000],
});

it('has the start and one frame per move, in order', () => {
  const moves = buildReplayFrames(GAME).map((frame) => frame.move?.uci);

  expect(moves).toEqual([undefined, 'f2f3', 'e7e5', 'g2g4']);
});

it('shows a think of t seconds for min(t, 3) seconds', () => {
  const durationsMs = buildReplayFrames(GAME).map((frame) => frame.durationMs);

  expect(durationsMs.slice(0, 3)).toEqual([500, 3_000, 3_000]);
});

it('shows a think of unknown length for one second', () => {
  expect(buildReplayFrames(removeReadings(GAME))[1].durationMs).toBe(1_000);
});

it('has both clocks at the instant of each press', () => {
  expect(buildReplayFrames(GAME).map((frame) => frame.clocksMs)).toEqual([
    { white: 60_000, black: 60_000 },
    { white: 59_500, black: 60_000 },
    { white: 59_500, black: 57_000 },
    { white: 19_500, black: 57_000 },
  ]);
});

it('marks the side to move until the game ends', () => {
  const activeSides = buildReplayFrames(GAME).map((frame) => frame.activeSide);

  expect(activeSides).toEqual(['white', 'black', 'white', null]);
});

it("includes an adjustment of the waiting side's clock in the next frame", () => {
  const game = playClockActions(ONE_MINUTE, [
    { type: 'press', side: 'white', timestampMs: 0 },
    { type: 'adjust', side: 'white', remainingMs: 180_000, timestampMs: 1_000 },
    { type: 'press', side: 'black', timestampMs: 2_000 },
    { type: 'press', side: 'white', timestampMs: 3_000 },
  ]);

  expect(buildReplayFrames(game)[2].clocksMs).toEqual({ white: 180_000, black: 58_000 });
});

it('includes an adjustment before the start in the first frame', () => {
  const game = playClockActions(ONE_MINUTE, [
    { type: 'adjust', side: 'black', remainingMs: 30_000, timestampMs: 0 },
    { type: 'press', side: 'white', timestampMs: 1_000 },
  ]);

  expect(buildReplayFrames(game)[0].clocksMs).toEqual({ white: 60_000, black: 30_000 });
});

it('ends on zero for the side whose flag fell', () => {
  const game = buildGame({ controlSnapshot: ONE_MINUTE, thinkTimesMs: [0, 61_000] });

  expect(buildReplayFrames(game).at(-1).clocksMs).toEqual({ white: 60_000, black: 0 });
});

it('keeps the clocks for a mating move without a press', () => {
  const game = { ...GAME, sanMoves: [...GAME.sanMoves, 'Qh4#'] };

  expect(buildReplayFrames(game)[4].clocksMs).toEqual({ white: 19_500, black: 57_000 });
});

it('has no time for a side whose reading is missing', () => {
  const game = removeReadings(GAME, (ply) => ply === 2);

  expect(buildReplayFrames(game)[2].clocksMs).toEqual({ white: 59_500, black: null });
});
