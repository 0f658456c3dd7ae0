import englishMessages from './locales/en';

export type TextDirection = 'ltr' | 'rtl';

export interface Language {
  tag: string;
  /** The name of the language in that language. */
  nativeName: string;
  direction: TextDirection;
  /** True when Inter and Literata lack the language's script. */
  usesSystemFont: boolean;
  loadMessages: () => object;
}

export const ENGLISH: Language = {
  tag: 'en',
  nativeName: 'English',
  direction: 'ltr',
  usesSystemFont: false,
  loadMessages: () => englishMessages,
};

export const LANGUAGES: readonly Language[] = [ENGLISH];
