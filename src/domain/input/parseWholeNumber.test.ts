import { parseWholeNumber } from './parseWholeNumber';

it.each([
  ['Latin', ' 090 '],
  ['Arabic-Indic', '٩٠'],
  ['Persian', '۹۰'],
  ['Devanagari', '९०'],
  ['Bengali', '৯০'],
  ['Thai', '๙๐'],
  ['full-width', '９０'],
  ['mathematical monospace', '𝟿𝟶'],
])('reads %s digits', (_script, text) => {
  expect(parseWholeNumber(text)).toBe(90);
});

it.each(['', '-1', '1.5', '1,5', '1e2', '0x10', '1 0', 'ten', '²'])('rejects %p', (text) => {
  expect(parseWholeNumber(text)).toBeNull();
});
