import { parseSettings } from './settings';

it.each([
  ['sound', 'yes', true],
  ['lowTimeSec', -1, 20],
  ['lowTimeSec', 2.5, 20],
  ['layout', 'diagonal', 'auto'],
  ['theme', null, 'system'],
  ['lastBackupAt', 'last week', null],
])('replaces %s = %p with its default', (key, storedValue, expectedValue) => {
  expect(parseSettings({ [key]: storedValue })[key]).toBe(expectedValue);
});

it('keeps valid settings beside an invalid one', () => {
  expect(parseSettings({ layout: 'diagonal', sound: false }).sound).toBe(false);
});

it.each([null, 7, 'text', [[]]])('returns the defaults for the stored value %p', (storedValue) => {
  expect(parseSettings(storedValue)).toEqual(parseSettings({}));
});
