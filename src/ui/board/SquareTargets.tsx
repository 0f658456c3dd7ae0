import { type Square, SQUARES } from 'chess.js';
import { memo, useCallback, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listPieces, type PlacedPiece } from '../../domain/game/fen';
import { getSquareCell } from '../../graphics/boardGeometry';
import { TouchTarget } from '../touch/TouchTarget';
import type { BoardSelection } from './boardInput';

interface SharedProps {
  squareSize: number;
  isFlipped: boolean;
  isDisabled: boolean;
  onActivate: (square: Square) => void;
}

interface SquareTargetProps extends SharedProps, Partial<PlacedPiece> {
  square: Square;
  isSelected: boolean;
  isLegalTarget: boolean;
}

const SquareTarget = memo(function SquareTarget(props: SquareTargetProps) {
  const { square, type, color, squareSize } = props;
  const { t } = useTranslation();
  const { column, row } = getSquareCell(square, props.isFlipped);
  const piece = color && type && t(`board.piece.${color}${type}`);
  return (
    <TouchTarget
      label={piece === undefined ? square : t('board.occupiedSquare', { square, piece })}
      aria-valuetext={props.isLegalTarget ? t('board.legalMove') : undefined}
      aria-selected={props.isSelected}
      aria-disabled={props.isDisabled}
      onActivate={() => props.onActivate(square)}
      style={[
        styles.square,
        { left: column * squareSize, top: row * squareSize, width: squareSize, height: squareSize },
      ]}
    />
  );
});

/** Exposes the 64 squares to screen readers. */
export function SquareTargets({
  fen,
  selection,
  onActivate,
  ...props
}: SharedProps & { fen: string; selection: BoardSelection | null }) {
  // With a stable callback, a move re-renders only the squares that it changes.
  const onActivateRef = useRef(onActivate);
  useLayoutEffect(() => {
    onActivateRef.current = onActivate;
  });
  const activateSquare = useCallback((square: Square) => onActivateRef.current(square), []);
  const pieces = listPieces(fen);
  return SQUARES.map((square) => (
    <SquareTarget
      key={square}
      {...props}
      {...pieces.find((piece) => piece.square === square)}
      square={square}
      isSelected={selection?.piece.square === square}
      isLegalTarget={selection?.targets.some((target) => target.square === square) ?? false}
      onActivate={activateSquare}
    />
  ));
}

const styles = StyleSheet.create({
  // `box-none` leaves the `TouchSurface` as the touch target, so `locationX` is relative to it.
  // `none` would also hide the square from TalkBack's touch exploration.
  square: { position: 'absolute', pointerEvents: 'box-none' },
});
