import appConfig from '../../app.json';
import { ENGLISH, LANGUAGES } from './languages';

const REQUIRED_TAGS =
  'en es pt-BR fr de it nl pl cs sk hu ro bg el ru uk sr hr tr sv nb da fi ar he fa hi id vi ja ko zh-Hans'.split(
    ' ',
  );
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const COUNT_PLACEHOLDER = '{{count, number}}';

function flattenMessages(messages, prefix = '') {
  return Object.fromEntries(
    Object.entries(messages).flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[prefix + key, value]]
        : Object.entries(flattenMessages(value, `${prefix}${key}.`)),
    ),
  );
}

function listPlaceholders(message) {
  return [...new Set(message.match(/{{.*?}}/g))].sort();
}

/** A form that serves one number, such as the Arabic dual, may spell that number as a word. */
function mayOmitCount(tag, key) {
  const category = key.match(PLURAL_SUFFIX)?.[1];
  if (category === undefined) return false;
  const rules = new Intl.PluralRules(tag);
  return (
    Array.from({ length: 200 }, (_, count) => rules.select(count)).filter(
      (value) => value === category,
    ).length === 1
  );
}

const englishMessages = flattenMessages(ENGLISH.loadMessages());

it('offers the 32 languages', () => {
  expect(LANGUAGES.map(({ tag }) => tag).sort()).toEqual([...REQUIRED_TAGS].sort());
});

it('declares the 32 languages to the operating systems', () => {
  const [, options] = appConfig.expo.plugins.find((plugin) => plugin[0] === 'expo-localization');

  expect([...options.supportedLocales].sort()).toEqual([...REQUIRED_TAGS].sort());
});

describe.each(LANGUAGES)('$tag', ({ tag, loadMessages }) => {
  const messages = flattenMessages(loadMessages());

  it('has exactly the English keys, each plural in every category of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(tag).resolvedOptions();

    const expectedKeys = Object.keys(englishMessages).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect(Object.keys(messages).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('keeps the English placeholders', () => {
    const changedKeys = Object.keys(messages).filter((key) => {
      const addedText = mayOmitCount(tag, key) ? COUNT_PLACEHOLDER : '';
      const englishMessage = englishMessages[key.replace(PLURAL_SUFFIX, '_other')];
      return (
        listPlaceholders(messages[key] + addedText).join() !==
        listPlaceholders(englishMessage + addedText).join()
      );
    });

    expect(changedKeys).toEqual([]);
  });

  it('has no empty message', () => {
    expect(Object.keys(messages).filter((key) => messages[key].trim() === '')).toEqual([]);
  });
});
