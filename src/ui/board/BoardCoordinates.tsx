import { SQUARES } from 'chess.js';
import { Fragment, memo } from 'react';
import { StyleSheet } from 'react-native';

import type { BoardColors } from '../../graphics/boardColors';
import { getSquareCell, isLightSquare, SQUARES_PER_SIDE } from '../../graphics/boardGeometry';
import { AppText } from '../primitives/AppText';

const LIGHT_SQUARE_TEXT_COLOR = '#171915B3';
const LABEL_INSET = 2;

interface BoardCoordinatesProps {
  squareSize: number;
  colors: BoardColors;
  isFlipped: boolean;
}

/** Labels the ranks along the left edge and the files along the bottom edge. */
export const BoardCoordinates = memo(function BoardCoordinates({
  squareSize,
  colors,
  isFlipped,
}: BoardCoordinatesProps) {
  const fontSize = Math.max(8, Math.min(14, squareSize / 5));
  const lastIndex = SQUARES_PER_SIDE - 1;
  return SQUARES.map((square) => {
    const { column, row } = getSquareCell(square, isFlipped);
    const color = isLightSquare(square) ? LIGHT_SQUARE_TEXT_COLOR : colors.lightSquare;
    const textStyle = { color, fontSize, lineHeight: fontSize + 2 * LABEL_INSET };
    const rankStyle = { left: LABEL_INSET, top: row * squareSize };
    const fileStyle = { right: (lastIndex - column) * squareSize + LABEL_INSET, bottom: 0 };
    return (
      <Fragment key={square}>
        {column === 0 && (
          <AppText
            variant="badge"
            allowFontScaling={false}
            style={[styles.label, textStyle, rankStyle]}
          >
            {square[1]}
          </AppText>
        )}
        {row === lastIndex && (
          <AppText
            variant="badge"
            allowFontScaling={false}
            style={[styles.label, textStyle, fileStyle]}
          >
            {square[0]}
          </AppText>
        )}
      </Fragment>
    );
  });
});

const styles = StyleSheet.create({
  label: { position: 'absolute' },
});
