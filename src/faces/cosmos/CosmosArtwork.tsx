import { Path } from 'react-native-svg';

import type { HalfAppearance } from '../clockFace';
import { Canvas } from '../shared/artwork/Canvas';
import { RadialGradientPath } from '../shared/artwork/GradientPath';
import { getNoise, isClearOfLabels } from '../shared/artwork/noise';
import {
  getRectanglePath,
  getCirclePath,
  getPanelPath,
  joinSubpaths,
} from '../shared/artwork/paths';
import { StripeFill } from '../shared/artwork/StripeFill';
import type { Box } from '../shared/layout/box';
import type { HalfRegions } from '../shared/layout/halfRegions';

const STAR_OPACITIES = [0.3, 0.55, 0.85];
const AREA_PER_STAR = 4_000;

const FULL_BLEED_NEBULAE = [
  { centerX: '32%', centerY: '60%', radius: '60%' },
  { centerX: '76%', centerY: '44%', radius: '44%' },
] as const;
/** These fade out inside the half, so that no edge shows beside the controls or the board. */
const CONTAINED_NEBULAE = [
  { centerX: '45%', centerY: '55%', radius: '45%' },
  { centerX: '66%', centerY: '40%', radius: '34%' },
] as const;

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
  const backdropPath = getRectanglePath(geometry.bounds);
  const [mainNebula, secondaryNebula] =
    geometry.layout === 'portrait' ? FULL_BLEED_NEBULAE : CONTAINED_NEBULAE;
  return (
    <Canvas box={geometry.bounds}>
      <StripeFill path={getPanelPath(geometry.panel)} />
      <RadialGradientPath
        path={backdropPath}
        {...mainNebula}
        stops={[
          [0, digitSurface],
          [1, digitSurface, 0],
        ]}
      />
      <RadialGradientPath
        path={backdropPath}
        {...secondaryNebula}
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
