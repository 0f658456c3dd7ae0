import { Path } from 'react-native-svg';

import type { HalfAppearance } from '../clockFace';
import { Canvas } from '../shared/artwork/Canvas';
import { getHorizontalLinesPath, joinSubpaths } from '../shared/artwork/paths';
import { StripeFill } from '../shared/artwork/StripeFill';
import type { Box } from '../shared/layout/box';

export const PIXEL_BACKGROUND_COLOR = '#0F2410';
const GRID_SPACING = 6;

/** Returns a rectangle whose corners are cut in two steps of `step` units. */
function getSteppedPath({ x, y, width, height }: Box, step: number): string {
  const innerWidth = width - 4 * step;
  const innerHeight = height - 4 * step;
  return [
    `M${x + 2 * step} ${y}`,
    `h${innerWidth}${`v${step}h${step}`.repeat(2)}`,
    `v${innerHeight}${`h${-step}v${step}`.repeat(2)}`,
    `h${-innerWidth}${`v${-step}h${-step}`.repeat(2)}`,
    `v${-innerHeight}${`h${step}v${-step}`.repeat(2)}Z`,
  ].join('');
}

function getGridPath(bounds: Box): string {
  const columnsPath = joinSubpaths(
    bounds.width / GRID_SPACING,
    (index) => `M${index * GRID_SPACING} 0v${bounds.height}`,
  );
  return columnsPath + getHorizontalLinesPath(bounds, GRID_SPACING);
}

export function PixelArtwork({ geometry, palette }: HalfAppearance) {
  const { bounds, frame, shape } = geometry;
  const screenPath = getSteppedPath(frame, shape === 'full' ? 2 * GRID_SPACING : GRID_SPACING);
  return (
    <Canvas box={bounds}>
      <Path d={screenPath} fill={palette.surface} />
      <StripeFill path={screenPath} />
      <Path
        d={getGridPath(bounds)}
        stroke={PIXEL_BACKGROUND_COLOR}
        strokeWidth={0.6}
        strokeOpacity={0.16}
      />
    </Canvas>
  );
}
