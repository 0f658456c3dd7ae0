import { buildGame } from '../../../test/builders/buildGame';
import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { applyControl } from './applyControl';

const RAPID = buildTimeControl({ baseMs: 900_000, mode: 'fischer', incMs: 10_000 });

function buildGameWithoutControl({ clockMs = null, thinkMs = null }) {
  const press = {
    type: 'press',
    t: null,
    side: 'white',
    clockMs,
    thinkMs,
    bonusMs: 0,
    periodAddedMs: 0,
  };
  return buildGame({ controlSnapshot: null, sanMoves: ['e4'], events: [press] });
}

it('stores the chosen control', () => {
  expect(applyControl(buildGameWithoutControl({}), RAPID).controlSnapshot).toEqual(RAPID);
});

it('derives the think time and the bonus from a reading', () => {
  const game = applyControl(buildGameWithoutControl({ clockMs: 904_000 }), RAPID);

  expect(game.events[0]).toMatchObject({ thinkMs: 6_000, bonusMs: 10_000 });
});

it('derives the reading from an elapsed time', () => {
  const game = applyControl(buildGameWithoutControl({ thinkMs: 6_000 }), RAPID);

  expect(game.events[0].clockMs).toBe(904_000);
});

it('detects a tournament start from a first reading above base plus increment', () => {
  const game = applyControl(buildGameWithoutControl({ clockMs: 918_000 }), RAPID);

  expect(game.controlSnapshot.isTournamentStart).toBe(true);
});

it('rejects a game that has a control', () => {
  expect(() => applyControl(buildGame(), RAPID)).toThrow(RangeError);
});
