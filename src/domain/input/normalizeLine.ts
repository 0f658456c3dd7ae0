/** Control characters, lone surrogates, and the line and paragraph separators. */
const UNPRINTABLE_CHARACTER = /[\p{Cc}\p{Cs}\u2028\u2029]/gu;

/** Returns `text` as one trimmed line that UTF-8, SQLite and a PGN tag all preserve. */
export function normalizeLine(text: string): string {
  return text.replace(UNPRINTABLE_CHARACTER, ' ').trim();
}
