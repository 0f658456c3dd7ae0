import {
  buildPacedGame,
  buildPacedGames,
  repeatValue,
} from '../../../test/builders/buildPacedGame';
import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { openSeededDatabase } from '../../../test/builders/insightsDatabase';
import { getOpeningRecords, listOpponentRecords } from './scoreRepository';

const SICILIAN = ['e4', 'c5'];
const ALAPIN = ['e4', 'c5', 'c3'];
const FRENCH = ['e4', 'e6'];
const ANA_AS_BLACK = { whiteName: 'Ben', blackName: 'Ana' };

async function loadOpponents(games) {
  return listOpponentRecords(await openSeededDatabase(games), 'ana');
}

async function loadOpenings(games, filter) {
  return getOpeningRecords(await openSeededDatabase(games), { playerKey: 'ana', ...filter });
}

describe('head-to-head', () => {
  it('counts results with both colors, most played opponent first', async () => {
    const records = await loadOpponents([
      buildPacedGame({ blackName: 'Aaron', result: '0-1' }),
      buildPacedGame({ result: '1-0' }),
      buildPacedGame({ result: '1/2-1/2' }),
      buildPacedGame({ ...ANA_AS_BLACK, result: '0-1' }),
      buildPacedGame({ ...ANA_AS_BLACK, result: '1-0' }),
    ]);

    expect(records).toEqual([
      { opponentKey: 'ben', name: 'Ben', winCount: 2, drawCount: 1, lossCount: 1 },
      { opponentKey: 'aaron', name: 'Aaron', winCount: 0, drawCount: 0, lossCount: 1 },
    ]);
  });

  it('merges names that differ in case', async () => {
    const records = await loadOpponents([buildPacedGame(), buildPacedGame({ blackName: 'BEN' })]);

    expect(records).toMatchObject([{ opponentKey: 'ben', winCount: 2 }]);
  });

  it.each([
    { name: 'an unnamed opponent', overrides: { blackName: '' } },
    { name: 'a game against the same name', overrides: { blackName: 'Ana' } },
    { name: 'an unfinished game', overrides: { result: '*' } },
  ])('leaves out $name', async ({ overrides }) => {
    expect(await loadOpponents([buildPacedGame(overrides)])).toEqual([]);
  });
});

describe('openings', () => {
  it('groups by family and splits by color', async () => {
    const openings = await loadOpenings([
      buildPacedGame({ sanMoves: FRENCH, result: '1/2-1/2' }),
      buildPacedGame({ sanMoves: SICILIAN, result: '1-0' }),
      buildPacedGame({ sanMoves: ALAPIN, result: '0-1' }),
      buildPacedGame({ ...ANA_AS_BLACK, sanMoves: SICILIAN, result: '0-1' }),
    ]);

    expect(openings).toMatchObject({
      white: [
        { family: 'Sicilian Defense', winCount: 1, drawCount: 0, lossCount: 1 },
        { family: 'French Defense', winCount: 0, drawCount: 1, lossCount: 0 },
      ],
      black: [{ family: 'Sicilian Defense', winCount: 1, drawCount: 0, lossCount: 0 }],
    });
  });

  it('lists the variations of a family, most played first', async () => {
    const { white } = await loadOpenings([
      buildPacedGame({ sanMoves: SICILIAN }),
      ...buildPacedGames(2, { sanMoves: ALAPIN }),
    ]);

    expect(white[0].variations).toMatchObject([
      { variation: 'Alapin Variation', winCount: 2 },
      { variation: '', winCount: 1 },
    ]);
  });

  it('averages the time of moves 1 to 10 over the games that reached move 10', async () => {
    const { white } = await loadOpenings([
      buildPacedGame({ sanMoves: SICILIAN, whiteTimesMs: repeatValue(12, 2_000) }),
      buildPacedGame({ sanMoves: ALAPIN, whiteTimesMs: repeatValue(10, 5_000) }),
      buildPacedGame({ sanMoves: ALAPIN, whiteTimesMs: repeatValue(9, 9_000) }),
    ]);

    expect(white).toMatchObject([{ openingThinkMs: 35_000, timedGameCount: 2 }]);
  });

  it('can be limited to one category', async () => {
    const controlSnapshot = buildTimeControl({ baseMs: 900_000 });
    const games = [
      buildPacedGame({ sanMoves: SICILIAN }),
      buildPacedGame({ sanMoves: FRENCH, controlSnapshot }),
    ];

    const { white } = await loadOpenings(games, { category: 'rapid' });

    expect(white).toMatchObject([{ family: 'French Defense' }]);
  });

  it.each([
    { name: 'a game without moves', overrides: {} },
    { name: 'an unfinished game', overrides: { sanMoves: FRENCH, result: '*' } },
  ])('leaves out $name', async ({ overrides }) => {
    expect(await loadOpenings([buildPacedGame(overrides)])).toEqual({ white: [], black: [] });
  });
});
