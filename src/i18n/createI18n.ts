import './pluralRulesPolyfill';

import { createInstance, type i18n } from 'i18next';

import { isolateText } from './bidi';
import { ENGLISH, type Language } from './languages';

/** Creates a ready instance that holds the messages of `language` and of English. */
export function createI18n(language: Language, formatLocale = language.tag): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language.tag,
    fallbackLng: ENGLISH.tag,
    initAsync: false,
    resources: {
      [ENGLISH.tag]: { translation: ENGLISH.loadMessages() },
      [language.tag]: { translation: language.loadMessages() },
    },
    // Interpolated values need bidirectional isolation here. HTML is escaped where it is built.
    interpolation: { escape: (value) => isolateText(value, language.direction) },
  });
  // The built-in formatter ignores the region, which decides the digits and separators.
  const numberFormat = new Intl.NumberFormat(formatLocale);
  instance.services.formatter?.add('number', (value: number) => numberFormat.format(value));
  return instance;
}
