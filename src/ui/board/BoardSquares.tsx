import type { Square } from 'chess.js';
import { useId } from 'react';
import { Circle, Defs, G, Path, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import type { LegalTarget } from '../../domain/game/boardRules';
import type { BoardMove } from '../../domain/game/buildMoves';
import { getMoveSquares, type PlacedPiece } from '../../domain/game/fen';
import type { BoardColors } from '../../graphics/boardColors';
import { getSquareCell, isLightSquare, SQUARES_PER_SIDE } from '../../graphics/boardGeometry';
import { DARK_SQUARES_PATH } from '../../graphics/boardSvg';
import { COLOR_BLIND_ORANGE } from '../../graphics/palette';
import { StripePattern } from '../primitives/Stripes';
import { useTheme } from '../theme/theme';
import { getSquareCenter } from './boardHitTest';
import type { BoardSelection } from './boardInput';

const CHECK_COLOR = '#E5332A';
const HINT_COLOR = '#14201655';

interface BoardSquaresProps {
  size: number;
  colors: BoardColors;
  isFlipped: boolean;
  pieces: readonly PlacedPiece[];
  lastMove: BoardMove | undefined;
  selection: BoardSelection | null;
}

function findCheckedKing(pieces: readonly PlacedPiece[], { san, fenAfter }: BoardMove) {
  const [, activeColor] = fenAfter.split(' ');
  return /[+#]$/.test(san)
    ? pieces.find(({ type, color }) => type === 'k' && color === activeColor)
    : undefined;
}

/** Draws everything under the pieces: squares, last move, selection, check and legal-move hints. */
export function BoardSquares({
  size,
  colors,
  isFlipped,
  pieces,
  lastMove,
  selection,
}: BoardSquaresProps) {
  const { isColorBlind } = useTheme();
  const checkFillId = useId();
  const squareSize = size / SQUARES_PER_SIDE;
  const checkedKing = lastMove && findCheckedKing(pieces, lastMove);

  function renderHighlight(square: Square, fill: string) {
    const { column, row } = getSquareCell(square, isFlipped);
    return (
      <Rect
        key={`${square}-${fill}`}
        transform={`translate(${column * squareSize} ${row * squareSize})`}
        width={squareSize}
        height={squareSize}
        fill={fill}
      />
    );
  }

  function renderHint({ square, isCapture }: LegalTarget) {
    const { x, y } = getSquareCenter(square, isFlipped);
    const shape = isCapture
      ? { r: squareSize * 0.44, fill: 'none', stroke: HINT_COLOR, strokeWidth: squareSize * 0.08 }
      : { r: squareSize * 0.15, fill: HINT_COLOR };
    return <Circle key={square} cx={x * squareSize} cy={y * squareSize} {...shape} />;
  }

  return (
    <Svg width={size} height={size}>
      {isColorBlind ? (
        <StripePattern id={checkFillId} color={COLOR_BLIND_ORANGE} period={squareSize / 3} />
      ) : (
        <Defs>
          <RadialGradient id={checkFillId} r="70%">
            <Stop offset={0.35} stopColor={CHECK_COLOR} />
            <Stop offset={1} stopColor={CHECK_COLOR} stopOpacity={0} />
          </RadialGradient>
        </Defs>
      )}
      <Rect width={size} height={size} fill={colors.lightSquare} />
      <G transform={`scale(${squareSize})`}>
        <Path d={DARK_SQUARES_PATH} fill={colors.darkSquare} />
      </G>
      {lastMove &&
        Object.values(getMoveSquares(lastMove.uci)).map((square) =>
          renderHighlight(
            square,
            isLightSquare(square) ? colors.lightLastMove : colors.darkLastMove,
          ),
        )}
      {selection && renderHighlight(selection.piece.square, colors.selection)}
      {checkedKing && renderHighlight(checkedKing.square, `url(#${checkFillId})`)}
      {selection?.targets.map(renderHint)}
    </Svg>
  );
}
