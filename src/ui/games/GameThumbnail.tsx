import { useWindowDimensions } from 'react-native';

import type { GameListItem } from '../../domain/game/gameListItem';
import { buildClockCurvesSvg } from '../../graphics/clockCurvesSvg';
import { BoardThumbnail } from '../board/BoardThumbnail';
import { SvgThumbnail } from '../primitives/SvgThumbnail';
import { useTheme } from '../theme/theme';

export const THUMBNAIL_SIZE = 72;
const COMPACT_THUMBNAIL_SIZE = 56;
const MAX_COMPACT_WINDOW_WIDTH = 360;

export function GameThumbnail({ thumbnail }: Pick<GameListItem, 'thumbnail'>) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const size = width <= MAX_COMPACT_WINDOW_WIDTH ? COMPACT_THUMBNAIL_SIZE : THUMBNAIL_SIZE;
  return 'fen' in thumbnail ? (
    <BoardThumbnail {...thumbnail} size={size} />
  ) : (
    <SvgThumbnail svg={buildClockCurvesSvg(thumbnail.clockCurves, colors)} size={size} />
  );
}
