import { screen } from '@testing-library/react-native';

import { enterMoves } from '../../../test/boardInteractions';
import { buildGame } from '../../../test/builders/buildGame';
import { pressButton } from '../../../test/interactions';
import { renderGame } from '../../../test/reviewInteractions';

const BEFORE_MATE = ['f3', 'e5', 'g4'];
const BLACK_MATES = { result: '0-1', termination: 'checkmate' };

/** Opens Add moves from Game Detail, for a game of three presses. */
async function openAddMoves(overrides = {}) {
  const app = await renderGame(buildGame({ thinkTimesMs: [0, 2_000, 7_000], ...overrides }));
  await pressButton('Add moves');
  return app;
}

it('shows the real time of the move to enter', async () => {
  await openAddMoves();

  await enterMoves(['e4', 'c5']);

  expect(screen.getByText('Move 2 of 2 · Took 7 s')).toBeVisible();
});

it('keeps the entered moves when the process dies', async () => {
  const app = await openAddMoves();
  await enterMoves(['e4', 'c5']);

  await app.relaunchApp();

  expect(await app.readSavedGame()).toMatchObject({ sanMoves: ['e4', 'c5'] });
});

it('continues where it was stopped', async () => {
  const app = await openAddMoves();
  await enterMoves(['e4']);
  await pressButton('Finish later');

  await pressButton('Add moves');
  await enterMoves(['c5'], ['e4']);

  expect(await app.readSavedGame()).toMatchObject({ sanMoves: ['e4', 'c5'] });
});

it('replaces a wrong move after Undo', async () => {
  const app = await openAddMoves({ sanMoves: ['e4', 'c6'] });

  await pressButton('Undo');
  await enterMoves(['c5'], ['e4']);

  expect(await app.readSavedGame()).toMatchObject({ sanMoves: ['e4', 'c5'] });
});

it('gives Game Detail the opening and Replay', async () => {
  await openAddMoves();
  await enterMoves(['e4', 'c5', 'Nf3']);

  await pressButton('Done');

  expect(screen.getByText(/^Sicilian Defense/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Replay' })).toBeVisible();
});

describe('after the last press', () => {
  it('accepts the mating move', async () => {
    const app = await openAddMoves({ sanMoves: BEFORE_MATE, ...BLACK_MATES });

    await enterMoves(['Qh4#'], BEFORE_MATE);

    expect(await app.readSavedGame()).toMatchObject({ sanMoves: [...BEFORE_MATE, 'Qh4#'] });
  });

  it('explains why another move is refused', async () => {
    await openAddMoves({ sanMoves: BEFORE_MATE, ...BLACK_MATES });

    await enterMoves(['d5'], BEFORE_MATE);

    expect(screen.getByText('The clock has no time for that move')).toBeVisible();
  });
});

describe('a checkmate that contradicts the saved result', () => {
  it('leaves the result unchanged', async () => {
    const app = await openAddMoves();

    await enterMoves([...BEFORE_MATE, 'Qh4#']);

    expect(await app.readSavedGame()).toMatchObject({ result: '1-0', termination: 'resign' });
  });

  it('replaces the result on request', async () => {
    const app = await openAddMoves();
    await enterMoves([...BEFORE_MATE, 'Qh4#']);

    await pressButton('Update result');

    expect(await app.readSavedGame()).toMatchObject(BLACK_MATES);
  });
});

describe('after a failed save', () => {
  async function enterUnsavedMove() {
    const app = await openAddMoves();
    app.database.injectFailure(() => true);
    await enterMoves(['e4']);
    app.database.injectFailure(null);
    return app;
  }

  it('saves the move on Retry', async () => {
    const app = await enterUnsavedMove();

    await pressButton('Retry');

    expect(await app.readSavedGame()).toMatchObject({ sanMoves: ['e4'] });
  });

  it('asks before leaving', async () => {
    await enterUnsavedMove();

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  it('leaves on Discard', async () => {
    const app = await enterUnsavedMove();
    await pressButton('Back');

    await pressButton('Discard');

    expect(app.getPathname()).toBe('/games/game-1');
  });
});
