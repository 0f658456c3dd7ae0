// Extracts a clock face's digit outlines, line height and character coverage from a font file.
import { writeFileSync } from 'node:fs';

import { openSync } from 'fontkit';

const DIGIT_HEIGHT = 100;
/** The most space around a colon or a period, as a fraction of the digit cell's width. */
const SEPARATOR_SPACING = 0.3;

function roundCoordinate(value) {
  return Math.round(value * 100) / 100;
}

function getGlyph(font, character) {
  return font.layout(character, ['tnum', 'lnum']).glyphs[0];
}

/** Centers each digit in a cell as wide as the widest digit, in font units. */
function getDigitCells(font) {
  const characters = [...'0123456789'];
  const width = Math.max(...characters.map((character) => getGlyph(font, character).advanceWidth));
  return characters.map((character) => {
    const glyph = getGlyph(font, character);
    return { character, glyph, width, offsetX: (width - glyph.advanceWidth) / 2 };
  });
}

/** Fits the cell to the outline: a monospaced colon is too wide, and an LCD period has no width. */
function getSeparatorCell(font, character, digitWidth) {
  const glyph = getGlyph(font, character);
  const { minX, width: outlineWidth } = glyph.path.bbox;
  const maxWidth = outlineWidth + digitWidth * SEPARATOR_SPACING;
  const width = glyph.advanceWidth > 0 ? Math.min(glyph.advanceWidth, maxWidth) : maxWidth;
  return { character, glyph, width, offsetX: (width - outlineWidth) / 2 - minX };
}

function getDigitOutlines(font) {
  const digitCells = getDigitCells(font);
  const cells = [
    ...digitCells,
    ...[':', '.'].map((character) => getSeparatorCell(font, character, digitCells[0].width)),
  ];
  const top = Math.max(...cells.map(({ glyph }) => glyph.path.bbox.maxY));
  const bottom = Math.min(...cells.map(({ glyph }) => glyph.path.bbox.minY));
  const scale = DIGIT_HEIGHT / (top - bottom);
  // Slanted digits lean out of their cells. Shifting them makes the overhang equal on both sides.
  const leftOverhang = Math.max(
    0,
    ...cells.map(({ glyph, offsetX }) => -(offsetX + glyph.path.bbox.minX)),
  );
  const rightOverhang = Math.max(
    0,
    ...cells.map(({ glyph, width, offsetX }) => offsetX + glyph.path.bbox.maxX - width),
  );
  const shiftX = (leftOverhang - rightOverhang) / 2;
  const glyphEntries = cells.map(({ character, glyph, width, offsetX }) => [
    character,
    {
      width: roundCoordinate(width * scale),
      path: glyph.path
        .transform(scale, 0, 0, -scale, (offsetX + shiftX) * scale, top * scale)
        .toSVG(),
    },
  ]);
  return {
    baseline: roundCoordinate(Math.min(top * scale, DIGIT_HEIGHT)),
    overhang: roundCoordinate(((leftOverhang + rightOverhang) / 2) * scale),
    glyphs: Object.fromEntries(glyphEntries),
  };
}

function getCodePointRanges(font) {
  const codePoints = font.characterSet.filter((codePoint) => font.hasGlyphForCodePoint(codePoint));
  const ranges = [];
  for (const codePoint of codePoints.sort((first, second) => first - second)) {
    const lastRange = ranges.at(-1);
    if (lastRange?.last === codePoint - 1) {
      lastRange.last = codePoint;
    } else {
      ranges.push({ first: codePoint, last: codePoint });
    }
  }
  return ranges;
}

const [faceId, fontPath] = process.argv.slice(2);
if (!faceId || !fontPath) {
  throw new Error('Usage: npm run generate:faces -- <faceId> <fontPath>');
}

const font = openSync(fontPath);
const outputPath = `src/faces/${faceId}/font.generated.json`;
const fontData = {
  fontPath,
  digits: getDigitOutlines(font),
  metrics: {
    lineHeightRatio: Math.ceil(((font.ascent - font.descent) / font.unitsPerEm) * 100) / 100,
    codePointRanges: getCodePointRanges(font),
  },
};
writeFileSync(outputPath, `${JSON.stringify(fontData)}\n`);
console.log(`Wrote ${outputPath}`);
