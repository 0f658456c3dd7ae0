import { buildBackupText, ignoreProgress } from '../../../test/builders/buildBackup';
import { buildGame } from '../../../test/builders/buildGame';
import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { parseBackup } from './parseBackup';

const GAME = buildGame({ whiteName: 'Zoë', sanMoves: ['e4', 'c5'], note: 'A "}]" and a \\' });
const BUDGET = { id: 'budget-1', byMove: 20, maxPctOfBase: 45 };

function buildText() {
  return buildBackupText({ games: [GAME], controls: [buildTimeControl()], budgets: [BUDGET] });
}

async function buildEditedText(editBackup) {
  const backup = JSON.parse(await buildText());
  editBackup(backup);
  return JSON.stringify(backup);
}

function parseContent(content) {
  return parseBackup(Buffer.from(content), ignoreProgress);
}

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

it('reads the games, controls and budgets', async () => {
  const backup = await parseContent(await buildText());

  expect(backup).toMatchObject({
    records: [{ game: GAME }],
    controls: [buildTimeControl()],
    budgets: [BUDGET],
  });
});

it.each([
  ['a BOM', (text) => `\uFEFF${text}`],
  ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
  ['surrounding blank lines', (text) => `\n\n${text}\n \n`],
  ['indentation', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
  ['no whitespace', (text) => JSON.stringify(JSON.parse(text))],
  ['reordered keys', (text) => JSON.stringify(JSON.parse(text), reverseKeys)],
  ['escaped non-ASCII characters', (text) => text.replaceAll('ë', '\\u00eb')],
  ['decomposed accents in a name', (text) => text.normalize('NFD')],
  ['instants with an offset', (text) => text.replace('T10:00:00.000Z', 'T15:30:00+05:30')],
  ['instants with a space', (text) => text.replace('T19:00:00.000Z', ' 19:00:00+00:00')],
  ['an added entitlement', (text) => text.replace('{', '{"entitlement":{"pro":true},')],
])('gives the same result with %s', async (_description, transformText) => {
  const text = await buildText();

  expect(await parseContent(transformText(text))).toEqual(await parseContent(text));
});

it.each([
  ['no bytes', 'empty', ''],
  ['only whitespace', 'empty', '\uFEFF \r\n'],
  ['PGN', 'foreign', '[Event "Club night"]\n\n1. e4 *'],
  ['a JPEG header', 'foreign', [0xff, 0xd8, 0xff, 0xe0]],
  ['other JSON', 'foreign', '{"name":"app","version":"1.0.0"}'],
  ['other JSON with a schemaVersion', 'foreign', '{"schemaVersion":2,"layers":[]}'],
  ['a later schemaVersion', 'newer', '{"games":[{"shape":"unknown"}],"schemaVersion":2}'],
  ['a syntax error', 'malformed', '{"schemaVersion":1,,"games":[]}'],
])('rejects %s as %s', async (_description, code, content) => {
  await expect(parseContent(content)).rejects.toMatchObject({ code });
});

it('rejects Latin-1 instead of importing altered names', async () => {
  const bytes = Buffer.from(await buildText(), 'latin1');

  await expect(parseContent(bytes)).rejects.toMatchObject({ code: 'malformed' });
});

it('rejects every proper prefix of a backup as truncated', async () => {
  const bytes = Buffer.from((await buildText()).trimEnd());
  const codes = new Set();

  for (let length = 1; length < bytes.length; length += 1) {
    codes.add(await parseContent(bytes.subarray(0, length)).catch((error) => error.code));
  }

  expect([...codes]).toEqual(['truncated']);
});

it.each([
  ['an unknown result', 'games[0].result', (backup) => (backup.games[0].result = '2-0')],
  ['a missing field', 'games[0].events', (backup) => delete backup.games[0].events],
  ['February 30', 'games[0].startedAt', (backup) => (backup.games[0].startedAt = '2027-02-30')],
  ['an illegal move', 'games[0].sanMoves', (backup) => backup.games[0].sanMoves.push('Ke3')],
  ['a null move', 'games[0].sanMoves', (backup) => backup.games[0].sanMoves.push('--')],
  ['presses out of turn', 'games[0].events', (backup) => backup.games[0].events.shift()],
  [
    'a negative think time',
    'games[0].events[1].thinkMs',
    (backup) => (backup.games[0].events[1].thinkMs = -1),
  ],
  ['a repeated id', 'games[1].id', (backup) => backup.games.push(backup.games[0])],
  ['a game that is null', 'games[1]', (backup) => backup.games.push(null)],
  ['a game that is an array', 'games[1]', (backup) => backup.games.push([0, 1])],
  ['no base time', 'controls[0].white.baseMs', (backup) => (backup.controls[0].white.baseMs = 0)],
  ['a budget by move 0', 'budgets[0].byMove', (backup) => (backup.budgets[0].byMove = 0)],
  ['a version that is text', 'schemaVersion', (backup) => (backup.schemaVersion = '1')],
  ['a missing list', 'budgets', (backup) => delete backup.budgets],
])('locates %s at %s', async (_description, path, editBackup) => {
  const text = await buildEditedText(editBackup);

  await expect(parseContent(text)).rejects.toMatchObject({ code: 'invalid', path });
});

it('recomputes the board summary of edited moves', async () => {
  const text = await buildEditedText((backup) => (backup.games[0].sanMoves = ['e4', 'e6']));

  const { records } = await parseContent(text);

  expect(records[0].board.opening.family).toBe('French Defense');
});

it('stores edited moves in standard notation', async () => {
  const text = await buildEditedText((backup) => (backup.games[0].sanMoves = ['e2-e4']));

  const { records } = await parseContent(text);

  expect(records[0].game.sanMoves).toEqual(['e4']);
});

it.each([
  ['edited', (game) => (game.board.lastMoveUci = 'a1h8')],
  ['markup', (game) => (game.board.lastMoveUci = '"/><script>')],
  ['missing', (game) => delete game.board],
])('recomputes a board summary that is %s', async (_description, editGame) => {
  const text = await buildEditedText((backup) => editGame(backup.games[0]));

  const { records } = await parseContent(text);

  expect(records[0].board.lastMoveUci).toBe('c7c5');
});
