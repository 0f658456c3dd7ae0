const DECIMAL_DIGIT = /\p{Nd}/u;

/** Unicode encodes each script's digits as a run from 0 to 9, and adjacent runs have no gap. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return offset % 10;
}

/** Parses decimal digits of any script. Returns null for empty text and for any other character. */
export function parseWholeNumber(text: string): number | null {
  const asciiText = text.trim().replace(/\p{Nd}/gu, (digit) => String(getDigitValue(digit)));
  return /^\d+$/.test(asciiText) ? Number(asciiText) : null;
}
