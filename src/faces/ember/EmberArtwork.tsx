import { Path } from 'react-native-svg';

import type { HalfAppearance } from '../clockFace';
import { Canvas } from '../shared/artwork/Canvas';
import { ClipGroup } from '../shared/artwork/ClipGroup';
import { RadialGradientPath } from '../shared/artwork/GradientPath';
import { getNoise, isClearOfLabels } from '../shared/artwork/noise';
import {
  getBackdropPath,
  getPolygonPath,
  getRectanglePath,
  joinSubpaths,
} from '../shared/artwork/paths';
import { StripeFill } from '../shared/artwork/StripeFill';
import type { Box } from '../shared/layout/box';
import type { HalfRegions } from '../shared/layout/halfRegions';

const RIDGE_HEIGHT = 20;
const RIDGE_POINT_SPACING = 29;
const AREA_PER_SPARK = 7_500;
const SPARK_OPACITIES = [0.3, 0.55, 0.85];

/** Returns the coals that cover `bounds` below `glow`, with a jagged top edge inside `glow`. */
function getRidgePath(glow: Box, bounds: Box): string {
  const pointCount = Math.ceil(bounds.width / RIDGE_POINT_SPACING) + 2;
  const edgePoints = Array.from({ length: pointCount }, (_, index) => ({
    x: (index - getNoise(index, 1) / 2) * RIDGE_POINT_SPACING,
    y: glow.height - 1 - (RIDGE_HEIGHT * ((index % 2) + getNoise(index, 2))) / 2,
  }));
  return getPolygonPath([
    ...edgePoints,
    { x: bounds.width, y: bounds.height },
    { x: 0, y: bounds.height },
  ]);
}

function getSparksPath({ width, height }: Box, regions: HalfRegions, layerIndex: number): string {
  return joinSubpaths((width * height) / AREA_PER_SPARK, (layerSparkIndex) => {
    const index = layerSparkIndex * SPARK_OPACITIES.length + layerIndex;
    const x = width * getNoise(index, 3);
    const y = height * (1 - 0.85 * getNoise(index, 4) ** 1.6);
    const length = 0.5 + 5 * getNoise(index, 5);
    return isClearOfLabels({ x, y }, regions) ? `M${x} ${y}l${length / 3} ${-length}` : '';
  });
}

export function EmberArtwork({ geometry, regions, palette, isHighlighted }: HalfAppearance) {
  const { bounds, frame } = geometry;
  const { surface, digitSurface, accent, secondaryAccent = accent } = palette;
  const backdropPath = getBackdropPath(geometry);
  // The footer lies on the coals, because the brightest part of the glow leaves text no contrast.
  const glow = { ...bounds, height: regions.footer?.y ?? frame.y + frame.height };
  const sparkOpacities = isHighlighted ? SPARK_OPACITIES : SPARK_OPACITIES.slice(0, 1);
  return (
    <Canvas box={bounds}>
      <Path d={backdropPath} fill={surface} />
      <StripeFill path={backdropPath} />
      <ClipGroup path={backdropPath}>
        <RadialGradientPath
          path={getRectanglePath(glow)}
          centerY="118%"
          radius="115%"
          stops={[
            [0.08, accent],
            [0.27, secondaryAccent],
            [0.38, digitSurface],
            [0.62, digitSurface, 0.48],
            [1, digitSurface, 0],
          ]}
        />
        {sparkOpacities.map((opacity, index) => (
          <Path
            key={opacity}
            d={getSparksPath(glow, regions, index)}
            stroke={palette.label}
            strokeOpacity={opacity}
            strokeWidth={1.8}
            strokeLinecap="round"
          />
        ))}
        <Path d={getRidgePath(glow, bounds)} fill="#120706" />
      </ClipGroup>
      {geometry.layout !== 'portrait' && (
        <Path
          d={backdropPath}
          fill="none"
          stroke={digitSurface}
          strokeOpacity={0.7}
          strokeWidth={1.5}
        />
      )}
    </Canvas>
  );
}
