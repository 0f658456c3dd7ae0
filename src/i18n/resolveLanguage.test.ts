import { resolveFormatLocale, resolveLanguage } from './resolveLanguage';

it.each([
  [['de-AT'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['no'], 'nb'],
  [['nn-NO'], 'nb'],
  [['iw-IL'], 'he'],
  [['zh-Hans-CN'], 'zh-Hans'],
  [['ca-ES', 'es-ES'], 'es'],
  [['sw-KE'], 'en'],
  [[], 'en'],
])('resolves the device languages %j to %s', (deviceTags, expectedTag) => {
  expect(resolveLanguage(null, deviceTags).tag).toBe(expectedTag);
});

it('prefers the selected language to the device language', () => {
  expect(resolveLanguage('ja', ['de-DE']).tag).toBe('ja');
});

it('follows the device when the stored selection is unknown', () => {
  expect(resolveLanguage('xx', ['de-DE']).tag).toBe('de');
});

it.each([
  ['en', 'en-GB', 'en-GB'],
  ['pt-BR', 'pt-PT', 'pt-PT'],
  ['es', 'es-419', 'es-419'],
  ['zh-Hans', 'zh-Hans-SG', 'zh-Hans-SG'],
  ['de', 'en-US', 'de'],
])('formats %s on a device set to %s as %s', (selectedTag, deviceTag, expectedLocale) => {
  const language = resolveLanguage(selectedTag, []);

  expect(resolveFormatLocale(language, [deviceTag])).toBe(expectedLocale);
});
