import { type Box, getCenteredBox } from '../layout/box';

/** The height of the digit outlines in `font.generated.json`. */
export const DIGIT_HEIGHT = 100;
const TENTHS_SCALE = 0.56;

/** The outlines of 0-9, the colon and the period. All ten digits have the same `width`. */
export interface DigitOutlines {
  baseline: number;
  /** The farthest that an outline extends outside its cell. */
  overhang: number;
  glyphs: Record<string, { width: number; path: string }>;
}

interface PositionedGlyph {
  path: string;
  x: number;
  y: number;
  scale: number;
}

interface GlyphRun {
  width: number;
  glyphs: PositionedGlyph[];
}

/** Positions the characters of `text` on one baseline. A period and what follows it are smaller. */
export function layoutDigits(outlines: DigitOutlines, text: string): GlyphRun {
  const glyphs: PositionedGlyph[] = [];
  let x = outlines.overhang;
  let scale = 1;
  for (const character of text) {
    const glyph = outlines.glyphs[character];
    if (glyph === undefined) {
      throw new RangeError(`text must contain only digits, ":" and ".", received "${text}"`);
    }
    if (character === '.') {
      scale = TENTHS_SCALE;
    }
    glyphs.push({ path: glyph.path, x, y: outlines.baseline * (1 - scale), scale });
    x += glyph.width * scale;
  }
  return { width: x + outlines.overhang, glyphs };
}

/** Returns the bounds of `text` at the largest size that fits, centered in `box`. */
export function fitDigits(outlines: DigitOutlines, text: string, box: Box): Box {
  const { width } = layoutDigits(outlines, text);
  const scale = Math.min(box.width / width, box.height / DIGIT_HEIGHT);
  return getCenteredBox(box, width * scale, DIGIT_HEIGHT * scale);
}
