import { memo } from 'react';
import type { DimensionValue } from 'react-native';

import { type BoardDiagram, buildBoardSvg } from '../../graphics/boardSvg';
import { SvgThumbnail } from '../primitives/SvgThumbnail';

export const BoardThumbnail = memo(function BoardThumbnail({
  size,
  ...diagram
}: BoardDiagram & { size: DimensionValue }) {
  return <SvgThumbnail svg={buildBoardSvg(diagram)} size={size} />;
});
