import type { Color, PieceSymbol } from 'chess.js';

/** The side length of the square in which every piece is drawn. */
export const PIECE_VIEW_SIZE = 100;
export const PIECE_OUTLINE = { color: '#171915', width: 3.2 };
export const PIECE_DETAIL_WIDTH = 2.8;

export const PIECE_COLORS: Record<Color, { fill: string; detail: string }> = {
  w: { fill: '#FFFDF6', detail: '#171915' },
  b: { fill: '#33352F', detail: '#D9D6C9' },
};

interface PieceArtwork {
  /** Filled and outlined, in paint order. */
  bodyPaths: string[];
  /** Stroked over the body. */
  detailPath: Record<Color, string | null>;
}

export const PIECE_ARTWORK: Record<PieceSymbol, PieceArtwork> = {
  p: {
    bodyPaths: [
      'M43 50C43 62 39 71 33 78H67C61 71 57 62 57 50Z',
      'M37.5 32a12.5 12.5 0 1 0 25 0a12.5 12.5 0 1 0 -25 0Z',
      'M39 43H61A4 4 0 0 1 61 51H39A4 4 0 0 1 39 43Z',
      'M31 78H69A6 6 0 0 1 75 84V88H25V84A6 6 0 0 1 31 78Z',
    ],
    detailPath: { w: null, b: 'M36 78H64M44 51H56' },
  },
  n: {
    bodyPaths: [
      'M31 78C31 66 42 61 47 49C42 52 37 52 33 56C30 60 26 62 22 60L18 57C15 55 15 51 17 48L28 32C30 28 33 25 37 23L37 12L48 20C68 21 80 42 73 78Z',
      'M27 78H73A6 6 0 0 1 79 84V88H21V84A6 6 0 0 1 27 78Z',
    ],
    detailPath: {
      w: 'M35 36L37 34.5M22.5 52L23 51.5M55 29C65 35 69 50 66 69',
      b: 'M35 36L37 34.5M22.5 52L23 51.5M55 29C65 35 69 50 66 69M34 78H70',
    },
  },
  b: {
    bodyPaths: [
      'M42 64C41 70 38 75 33 78H67C62 75 59 70 58 64Z',
      'M50 20C40 27 31 36 31 46C31 52 34 57 39 60H61C66 57 69 52 69 46C69 36 60 27 50 20Z',
      'M45 15a5 5 0 1 0 10 0a5 5 0 1 0 -10 0Z',
      'M37 59H63A3.5 3.5 0 0 1 63 66H37A3.5 3.5 0 0 1 37 59Z',
      'M27 78H73A6 6 0 0 1 79 84V88H21V84A6 6 0 0 1 27 78Z',
    ],
    detailPath: { w: 'M58 33L49 46', b: 'M58 33L49 46M41 59H59M35 78H65' },
  },
  r: {
    bodyPaths: [
      'M35 41H65L68 70L72 78H28L32 70Z',
      'M26 17H37V26H44.5V17H55.5V26H63V17H74V35L66 42H34L26 35Z',
      'M27 78H73A6 6 0 0 1 79 84V88H21V84A6 6 0 0 1 27 78Z',
    ],
    detailPath: { w: null, b: 'M37 42H63M31 78H69' },
  },
  q: {
    bodyPaths: [
      'M30 68L15 32L33 49L31.5 22L44 45L50 17L56 45L68.5 22L67 49L85 32L70 68Z',
      'M9.5 29a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0Z',
      'M26.5 19a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0Z',
      'M45.5 14a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0Z',
      'M64.5 19a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0Z',
      'M81.5 29a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0Z',
      'M30 68H70L68 78H32Z',
      'M27 78H73A6 6 0 0 1 79 84V88H21V84A6 6 0 0 1 27 78Z',
    ],
    detailPath: { w: null, b: 'M34 68H66M34 78H66' },
  },
  k: {
    bodyPaths: [
      'M47 8H53V14H59V20H53V30H47V20H41V14H47Z',
      'M50 28C44 28 41 32 41 37C41 42 46 50 50 56C54 50 59 42 59 37C59 32 56 28 50 28Z',
      'M30 68C24 61 15 56 15 46C15 38 21 34 29 34C39 34 47 42 50 52C53 42 61 34 71 34C79 34 85 38 85 46C85 56 76 61 70 68Z',
      'M30 68H70L68 78H32Z',
      'M27 78H73A6 6 0 0 1 79 84V88H21V84A6 6 0 0 1 27 78Z',
    ],
    detailPath: {
      w: 'M41 60C39 50 34 43 28 43C22 44 24 52 33 60ZM59 60C61 50 66 43 72 43C78 44 76 52 67 60Z',
      b: 'M41 60C39 50 34 43 28 43C22 44 24 52 33 60ZM59 60C61 50 66 43 72 43C78 44 76 52 67 60ZM34 68H66M34 78H66',
    },
  },
};
