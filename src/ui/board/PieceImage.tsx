import type { Piece } from 'chess.js';
import { memo } from 'react';
import { G, Path, Svg } from 'react-native-svg';

import {
  PIECE_ARTWORK,
  PIECE_COLORS,
  PIECE_DETAIL_WIDTH,
  PIECE_OUTLINE,
  PIECE_VIEW_SIZE,
} from '../../graphics/pieceArtwork';

export const PieceImage = memo(function PieceImage({
  type,
  color,
  size,
}: Piece & { size: number }) {
  const { bodyPaths, detailPath } = PIECE_ARTWORK[type];
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${PIECE_VIEW_SIZE} ${PIECE_VIEW_SIZE}`}>
      <G
        fill={PIECE_COLORS[color].fill}
        stroke={PIECE_OUTLINE.color}
        strokeWidth={PIECE_OUTLINE.width}
        strokeLinejoin="round"
        strokeLinecap="round"
      >
        {bodyPaths.map((path) => (
          <Path key={path} d={path} />
        ))}
        {detailPath[color] !== null && (
          <Path
            d={detailPath[color]}
            fill="none"
            stroke={PIECE_COLORS[color].detail}
            strokeWidth={PIECE_DETAIL_WIDTH}
          />
        )}
      </G>
    </Svg>
  );
});
