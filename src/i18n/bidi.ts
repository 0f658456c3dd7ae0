import type { TextDirection } from './languages';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Keeps `text` in its own order, and its neighbors in theirs, inside a line of `direction`. */
export function isolateText(text: string, direction: TextDirection): string {
  return direction === 'rtl' || RIGHT_TO_LEFT_CHARACTER.test(text)
    ? `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`
    : text;
}
