import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { TOURNAMENT_PRESETS } from './presets';
import { appendPeriod, createTimeControlForm } from './timeControlForm';
import { validateTimeControlForm } from './validateTimeControlForm';

const validForm = createTimeControlForm(buildTimeControl({ mode: 'fischer', incMs: 2_000 }));

function validateWhiteSide(changes) {
  const white = { ...validForm.sides.white, ...changes };
  return validateTimeControlForm({ ...validForm, sides: { ...validForm.sides, white } });
}

it.each([
  ['', undefined],
  ['   ', undefined],
  [' A ', 'A'],
  ['x'.repeat(40), 'x'.repeat(40)],
  ['x'.repeat(41), undefined],
])('parses the name %p as %p', (name, expectedName) => {
  expect(validateTimeControlForm({ ...validForm, name }).name).toBe(expectedName);
});

it.each([
  ['0', '0', '0', undefined],
  ['0', '0', '1', 1_000],
  ['9', '59', '59', 35_999_000],
  ['9', '59', '60', undefined],
  ['', '90', '', 5_400_000],
  ['٠', '٥', '٠٠', 300_000],
  ['0', '2.5', '0', undefined],
])('parses the base time %s:%s:%s as %p', (hours, minutes, seconds, expectedBaseMs) => {
  const { sideValues } = validateWhiteSide({ baseTime: { hours, minutes, seconds } });

  expect(sideValues.white.baseMs).toBe(expectedBaseMs);
});

it.each([
  ['0', 0],
  ['300', 300_000],
  ['301', undefined],
  ['', undefined],
])('parses the increment %p as %p', (incSeconds, expectedIncMs) => {
  expect(validateWhiteSide({ incSeconds }).sideValues.white.incMs).toBe(expectedIncMs);
});

it('ignores the hidden increment of the mode none', () => {
  expect(validateWhiteSide({ mode: 'none', incSeconds: '999' }).sideControls.white.incMs).toBe(0);
});

it('rejects a period that does not start after the previous one', () => {
  const [period] = appendPeriod(validForm.sides.white).periods;

  expect(validateWhiteSide({ periods: [period, period] }).sideControls).toBeUndefined();
});

it('proposes moves 40 and 60 for added periods', () => {
  const { periods } = appendPeriod(appendPeriod(validForm.sides.white));

  expect(periods.map((period) => period.afterMoveNumber)).toEqual(['40', '60']);
});

it.each(TOURNAMENT_PRESETS)('returns the unedited control $id unchanged', (control) => {
  const { sideControls } = validateTimeControlForm(createTimeControlForm(control));

  expect(sideControls).toEqual({ white: control.white, black: control.black });
});
