import { buildGame } from '../../../test/builders/buildGame';
import { PLAYER_NAMES } from '../../../test/clock/gameActions';
import { createI18n } from '../../i18n/createI18n';
import { ENGLISH } from '../../i18n/languages';
import { describeReason, describeResult } from './describeOutcome';

const { t } = createI18n(ENGLISH);
const WHITE_FLAG = { type: 'flag', t: 180_000, side: 'white', clockMs: 0, thinkMs: 180_000 };

it.each([
  ['1-0', 'Ana wins'],
  ['0-1', 'Ben wins'],
  ['1/2-1/2', 'Draw'],
  ['*', 'No result'],
])('describes the result %s as "%s"', (result, expectedText) => {
  expect(describeResult(t, result, PLAYER_NAMES)).toBe(expectedText);
});

it.each([
  ['Ana resigned', { result: '0-1', termination: 'resign' }],
  ['Ana ran out of time', { result: '0-1', termination: 'flag', events: [WHITE_FLAG] }],
  [
    'Ana ran out of time, but Ben could not checkmate',
    { result: '1/2-1/2', termination: 'flag', events: [WHITE_FLAG] },
  ],
  ['Stalemate', { result: '1/2-1/2', termination: 'stalemate' }],
])('gives the reason "%s"', (expectedText, gameFields) => {
  expect(describeReason(t, buildGame(gameFields), PLAYER_NAMES)).toBe(expectedText);
});
