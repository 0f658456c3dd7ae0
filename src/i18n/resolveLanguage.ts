import { ENGLISH, type Language, LANGUAGES } from './languages';

/** Norwegian variants, and the obsolete codes that older Android versions report. */
const LANGUAGE_CODE_ALIASES: Partial<Record<string, string>> = {
  no: 'nb',
  nn: 'nb',
  iw: 'he',
  in: 'id',
};

function getLanguageCode(languageTag: string): string {
  const code = languageTag.replace(/[-_].*/, '').toLowerCase();
  return LANGUAGE_CODE_ALIASES[code] ?? code;
}

/** Returns the selected language, else the first supported device language, else English. */
export function resolveLanguage(
  selectedTag: string | null,
  deviceTags: readonly string[],
): Language {
  const preferredTags = selectedTag === null ? deviceTags : [selectedTag, ...deviceTags];
  const [language = ENGLISH] = preferredTags.flatMap((preferredTag) =>
    LANGUAGES.filter(({ tag }) => getLanguageCode(tag) === getLanguageCode(preferredTag)),
  );
  return language;
}

/** Returns the locale for dates and numbers: `language` with the device's region, as in `en-GB`. */
export function resolveFormatLocale(language: Language, deviceTags: readonly string[]): string {
  const code = getLanguageCode(language.tag);
  const deviceTag = deviceTags.find((tag) => getLanguageCode(tag) === code);
  const region = deviceTag?.match(/-([A-Z]{2}|\d{3})(-|$)/)?.[1];
  return region === undefined
    ? language.tag
    : `${language.tag.replace(/-[A-Z]{2}$/, '')}-${region}`;
}
