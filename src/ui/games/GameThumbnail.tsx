import { memo } from 'react';

import type { GameListItem } from '../../domain/game/gameListItem';
import { buildClockCurvesSvg } from '../../graphics/clockCurvesSvg';
import { BoardThumbnail } from '../board/BoardThumbnail';
import { SvgThumbnail } from '../primitives/SvgThumbnail';
import { useTheme } from '../theme/theme';

interface GameThumbnailProps {
  thumbnail: GameListItem['thumbnail'];
  size: number;
}

export const GameThumbnail = memo(function GameThumbnail({ thumbnail, size }: GameThumbnailProps) {
  const { colors } = useTheme();
  return 'fen' in thumbnail ? (
    <BoardThumbnail {...thumbnail} size={size} />
  ) : (
    <SvgThumbnail svg={buildClockCurvesSvg(thumbnail.clockCurves, colors)} size={size} />
  );
});
