export interface FaceFont {
  family: string;
  /** The asset module of the font file. */
  source: number;
  /** Ascent plus descent, in ems. A phone clips glyphs in a shorter line. */
  lineHeightRatio: number;
  codePointRanges: readonly { first: number; last: number }[];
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

/** Returns whether `font` has a glyph for every character of `text`. */
export function canDrawText(font: Pick<FaceFont, 'codePointRanges'>, text: string): boolean {
  return Array.from(text).every((character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    return font.codePointRanges.some(({ first, last }) => first <= codePoint && codePoint <= last);
  });
}
