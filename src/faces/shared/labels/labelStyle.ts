export interface FaceFont {
  family: string;
  /** The asset module of the font file. */
  source: number;
  /** Ascent plus descent, in ems. A phone clips glyphs in a shorter line. */
  lineHeightRatio: number;
  codePointRanges: readonly { first: number; last: number }[];
  /** True when the font draws lowercase letters as capitals. */
  isCapitalsOnly?: boolean;
}

export interface LabelStyle {
  /** Defaults to the UI font. */
  font?: FaceFont;
  /** In design units. Like `letterSpacing`, it does not apply to the UI font. */
  fontSize?: number;
  letterSpacing?: number;
  isUppercase?: boolean;
  /** Centers the header instead of spreading it to the edges. */
  isCentered?: boolean;
}

/** Case has a meaning in move notation: `bxc3` is a pawn's capture and `Bxc3` a bishop's. */
export function isCaseSensitive(text: string): boolean {
  return /[a-h][1-8]/.test(text);
}

function hasGlyph(font: FaceFont, character: string): boolean {
  const codePoint = character.codePointAt(0) ?? 0;
  return font.codePointRanges.some(({ first, last }) => first <= codePoint && codePoint <= last);
}

export function canDrawText(font: FaceFont, text: string): boolean {
  if (font.isCapitalsOnly && isCaseSensitive(text)) {
    return false;
  }
  return Array.from(text).every((character) => hasGlyph(font, character));
}
