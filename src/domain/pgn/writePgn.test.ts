import { Chess } from 'chess.js';

import { buildGame, OPERA_GAME_SAN_MOVES } from '../../../test/builders/buildGame';
import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { writePgn } from './writePgn';

it('writes the tags, the moves and their times', () => {
  const game = buildGame({ sanMoves: ['e4', 'e5'], thinkTimesMs: [0, 2_500] });

  expect(writePgn(game).split('\n')).toEqual([
    '[Event "?"]',
    '[Site "?"]',
    '[Date "2027.01.07"]',
    '[Round "-"]',
    '[White "Ana"]',
    '[Black "Ben"]',
    '[Result "1-0"]',
    '[UTCDate "2027.01.07"]',
    '[UTCTime "19:00:00"]',
    '[TimeControl "180+2"]',
    '[TimingMode "fischer"]',
    '[Termination "normal"]',
    '[TerminationDetails "resignation"]',
    '',
    '1. e4 {[%clk 0:03:00] [%emt 0:00:00]}',
    '1... e5 {[%clk 0:02:59.5] [%emt 0:00:02.5]} 1-0',
    '',
    '',
  ]);
});

it('writes a file that chess.js reads', () => {
  const chess = new Chess();

  chess.loadPgn(writePgn(buildGame({ sanMoves: OPERA_GAME_SAN_MOVES })));

  expect(chess.history()).toEqual(OPERA_GAME_SAN_MOVES);
});

it('writes the local date in the Date tag', () => {
  expect(writePgn(buildGame({ startedAt: '2026-12-31T23:30:00.000Z' }))).toContain(
    '[Date "2027.01.01"]',
  );
});

it('writes periods in the standard syntax', () => {
  const controlSnapshot = buildTimeControl({
    baseMs: 5_400_000,
    mode: 'fischer',
    incMs: 30_000,
    additionalPeriods: [{ afterMoveNumber: 40, addedMs: 1_800_000, incMs: 30_000 }],
  });

  expect(writePgn(buildGame({ controlSnapshot }))).toContain('[TimeControl "40/5400+30:1800+30"]');
});

it('writes one control tag per side for time odds', () => {
  const controlSnapshot = buildTimeControl({ baseMs: 300_000, black: { baseMs: 120_000 } });

  expect(writePgn(buildGame({ controlSnapshot }))).toContain(
    '[WhiteTimeControl "300"]\n[BlackTimeControl "120"]',
  );
});

it('escapes quotes and backslashes in a tag', () => {
  expect(writePgn(buildGame({ whiteName: 'A "B" \\' }))).toContain('[White "A \\"B\\" \\\\"]');
});

it('keeps a tag on one line', () => {
  expect(writePgn(buildGame({ whiteName: 'A\nB' }))).toContain('[White "A B"]');
});

it('leaves everything that identifies the players out of an anonymous game', () => {
  const game = buildGame({
    importedTags: { event: 'School cup', site: 'Leeds', round: '7.3' },
    note: 'Private',
  });

  expect(writePgn(game, { isAnonymous: true })).not.toMatch(
    /Ana|Ben|School|Leeds|7\.3|2027|Private/,
  );
});
