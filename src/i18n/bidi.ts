import type { TextDirection } from './languages';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LETTER = /\p{L}/u;

/** Keeps `text` in its own order, and its neighbors in theirs, inside a line of `direction`. */
export function isolateText(text: string, direction: TextDirection): string {
  if (direction === 'ltr' && !RIGHT_TO_LEFT_CHARACTER.test(text)) {
    return text;
  }
  // Unicode's first-strong isolate would skip the letters inside nested isolates.
  const firstLetter = LETTER.exec(text)?.[0] ?? '';
  const isolate = RIGHT_TO_LEFT_CHARACTER.test(firstLetter)
    ? RIGHT_TO_LEFT_ISOLATE
    : LEFT_TO_RIGHT_ISOLATE;
  return `${isolate}${text}${POP_DIRECTIONAL_ISOLATE}`;
}
