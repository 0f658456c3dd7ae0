export type TextDirection = 'ltr' | 'rtl';

interface Script {
  direction: TextDirection;
  /** True when Inter and Literata lack the script. */
  usesSystemFont: boolean;
}

export interface Language extends Script {
  tag: string;
  /** The name of the language in that language. */
  nativeName: string;
  /** Evaluates the messages on the first call, so unused languages cost no startup time. */
  loadMessages: () => object;
}

const BUNDLED_FONT_SCRIPT: Script = { direction: 'ltr', usesSystemFont: false };
const SYSTEM_FONT_SCRIPT: Script = { direction: 'ltr', usesSystemFont: true };
const RIGHT_TO_LEFT_SCRIPT: Script = { direction: 'rtl', usesSystemFont: true };

function defineLanguage(
  tag: string,
  nativeName: string,
  requireMessages: () => unknown,
  script = BUNDLED_FONT_SCRIPT,
): Language {
  return { tag, nativeName, ...script, loadMessages: () => requireMessages() as object };
}

export const ENGLISH = defineLanguage('en', 'English', () => require('./locales/en.json'));

/** In the order of the language picker. */
export const LANGUAGES: readonly Language[] = [
  defineLanguage('id', 'Bahasa Indonesia', () => require('./locales/id.json')),
  defineLanguage('cs', 'Čeština', () => require('./locales/cs.json')),
  defineLanguage('da', 'Dansk', () => require('./locales/da.json')),
  defineLanguage('de', 'Deutsch', () => require('./locales/de.json')),
  ENGLISH,
  defineLanguage('es', 'Español', () => require('./locales/es.json')),
  defineLanguage('fr', 'Français', () => require('./locales/fr.json')),
  defineLanguage('hr', 'Hrvatski', () => require('./locales/hr.json')),
  defineLanguage('it', 'Italiano', () => require('./locales/it.json')),
  defineLanguage('hu', 'Magyar', () => require('./locales/hu.json')),
  defineLanguage('nl', 'Nederlands', () => require('./locales/nl.json')),
  defineLanguage('nb', 'Norsk bokmål', () => require('./locales/nb.json')),
  defineLanguage('pl', 'Polski', () => require('./locales/pl.json')),
  defineLanguage('pt-BR', 'Português (Brasil)', () => require('./locales/pt-BR.json')),
  defineLanguage('ro', 'Română', () => require('./locales/ro.json')),
  defineLanguage('sk', 'Slovenčina', () => require('./locales/sk.json')),
  defineLanguage('fi', 'Suomi', () => require('./locales/fi.json')),
  defineLanguage('sv', 'Svenska', () => require('./locales/sv.json')),
  defineLanguage('vi', 'Tiếng Việt', () => require('./locales/vi.json')),
  defineLanguage('tr', 'Türkçe', () => require('./locales/tr.json')),
  defineLanguage('el', 'Ελληνικά', () => require('./locales/el.json')),
  defineLanguage('bg', 'Български', () => require('./locales/bg.json')),
  defineLanguage('ru', 'Русский', () => require('./locales/ru.json')),
  defineLanguage('sr', 'Српски', () => require('./locales/sr.json')),
  defineLanguage('uk', 'Українська', () => require('./locales/uk.json')),
  defineLanguage('he', 'עברית', () => require('./locales/he.json'), RIGHT_TO_LEFT_SCRIPT),
  defineLanguage('ar', 'العربية', () => require('./locales/ar.json'), RIGHT_TO_LEFT_SCRIPT),
  defineLanguage('fa', 'فارسی', () => require('./locales/fa.json'), RIGHT_TO_LEFT_SCRIPT),
  defineLanguage('hi', 'हिन्दी', () => require('./locales/hi.json'), SYSTEM_FONT_SCRIPT),
  defineLanguage('ko', '한국어', () => require('./locales/ko.json'), SYSTEM_FONT_SCRIPT),
  defineLanguage('ja', '日本語', () => require('./locales/ja.json'), SYSTEM_FONT_SCRIPT),
  defineLanguage(
    'zh-Hans',
    '简体中文',
    () => require('./locales/zh-Hans.json'),
    SYSTEM_FONT_SCRIPT,
  ),
];
