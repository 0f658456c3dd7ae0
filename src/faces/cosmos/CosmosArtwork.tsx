import { Path } from 'react-native-svg';

import type { HalfAppearance } from '../clockFace';
import { Canvas } from '../shared/artwork/Canvas';
import { RadialGradientPath } from '../shared/artwork/GradientPath';
import { getNoise, isClearOfLabels } from '../shared/artwork/noise';
import {
  getBackdropPath,
  getCirclePath,
  getPanelPath,
  joinSubpaths,
} from '../shared/artwork/paths';
import { StripeFill } from '../shared/artwork/StripeFill';
import type { Box } from '../shared/layout/box';
import type { HalfRegions } from '../shared/layout/halfRegions';

const STAR_OPACITIES = [0.3, 0.55, 0.85];
const AREA_PER_STAR = 4_000;

function getStarsPath({ width, height }: Box, regions: HalfRegions, layerIndex: number): string {
  return joinSubpaths((width * height) / AREA_PER_STAR, (layerStarIndex) => {
    const index = layerStarIndex * STAR_OPACITIES.length + layerIndex;
    const center = { x: width * getNoise(index, 1), y: height * getNoise(index, 2) };
    const radius = 0.35 + getNoise(index, 3) ** 3;
    return isClearOfLabels(center, regions) ? getCirclePath(center, radius) : '';
  });
}

export function CosmosArtwork({ geometry, regions, palette }: HalfAppearance) {
  const { digitSurface, secondaryAccent = digitSurface } = palette;
  const backdropPath = getBackdropPath(geometry);
  return (
    <Canvas box={geometry.bounds}>
      <StripeFill path={getPanelPath(geometry.panel)} />
      <RadialGradientPath
        path={backdropPath}
        centerX="32%"
        centerY="60%"
        radius="60%"
        stops={[
          [0, digitSurface],
          [1, digitSurface, 0],
        ]}
      />
      <RadialGradientPath
        path={backdropPath}
        centerX="76%"
        centerY="44%"
        radius="44%"
        stops={[
          [0, secondaryAccent],
          [1, secondaryAccent, 0],
        ]}
      />
      {STAR_OPACITIES.map((opacity, index) => (
        <Path
          key={opacity}
          d={getStarsPath(geometry.bounds, regions, index)}
          fill="#FFFFFF"
          fillOpacity={opacity}
        />
      ))}
    </Canvas>
  );
}
