import { buildGame, OPERA_GAME_SAN_MOVES } from '../../../test/builders/buildGame';
import { buildGameReportInput } from '../../../test/builders/buildGameReportInput';
import { removeReadings } from '../../../test/builders/removeReadings';
import { generateGame } from '../../../test/generators/generateGame';
import { createRandom } from '../../../test/generators/random';
import { createGameRecord } from '../../domain/game/gameRecord';
import { buildGameReport, getReportBaseName } from './gameReport';

const OPERA_GAME = buildGame({
  sanMoves: OPERA_GAME_SAN_MOVES,
  thinkTimesMs: Array(33).fill(3_000),
});

function buildReport(game, contextOverrides = {}) {
  const { context, data } = buildGameReportInput(createGameRecord(game));
  return buildGameReport({ ...context, ...contextOverrides }, data);
}

it('is under 150 KB at 80 plies', () => {
  const report = buildReport(generateGame(createRandom(1), 80));

  expect(Buffer.byteLength(report)).toBeLessThan(150_000);
});

it('forbids every request in its content security policy', () => {
  expect(buildReport(OPERA_GAME)).toContain('content="default-src &#39;none&#39;;');
});

it('escapes names and imported tags wherever they appear', () => {
  const text = '"><img src=x>';
  const importedTags = { event: text, site: text, round: text };

  const report = buildReport({ ...OPERA_GAME, whiteName: text, blackName: text, importedTags });

  expect(report).not.toContain('<img');
});

it('leaves out the note', () => {
  expect(buildReport({ ...OPERA_GAME, note: 'Felt nervous' })).not.toContain('Felt nervous');
});

it('leaves out an unknown termination', () => {
  expect(buildReport({ ...OPERA_GAME, termination: 'unknown' })).not.toContain('not recorded');
});

it('declares the language and direction of the context', () => {
  const report = buildReport(OPERA_GAME, { languageTag: 'ar', direction: 'rtl' });

  expect(report).toContain('<html lang="ar" dir="rtl">');
});

it("gives today's game its full date", () => {
  const report = buildReport({ ...OPERA_GAME, startedAt: '2027-01-09T10:00:00.000Z' });

  expect(report).toContain('9 January 2027, 11:00');
});

it('has both charts for a clock-only game', () => {
  expect(buildReport(buildGame())).toMatch(/<h2>Time per move<\/h2>.*<h2>Time left<\/h2>/s);
});

it('has no board for a clock-only game', () => {
  expect(buildReport(buildGame())).not.toContain('Chessboard');
});

it('says where the moves of a partly recorded game end', () => {
  const report = buildReport({ ...OPERA_GAME, sanMoves: OPERA_GAME_SAN_MOVES.slice(0, 6) });

  expect(report).toContain('Recorded to move 3 of 17');
});

it.each([
  ['no press', buildGame({ thinkTimesMs: [] })],
  ['one untimed ply', buildGame({ thinkTimesMs: [0] })],
  ['missing readings', removeReadings(OPERA_GAME, (ply) => ply % 3 === 0)],
  [
    'no clocks, control or date',
    removeReadings({ ...OPERA_GAME, controlSnapshot: null, startedAt: null }),
  ],
])('prints no invalid value for a game with %s', (_description, game) => {
  expect(buildReport(game)).not.toMatch(/NaN|Infinity|undefined/);
});

it('names the file after the players and the local day', () => {
  const game = buildGame({ startedAt: '2027-01-07T23:30:00.000Z' });

  expect(getReportBaseName(game, { white: 'Ana', black: 'Ben' })).toBe('Ana - Ben 2027-01-08');
});
