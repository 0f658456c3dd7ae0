import { Path } from 'react-native-svg';

import type { HalfAppearance } from '../clockFace';
import { Canvas } from '../shared/artwork/Canvas';
import { ClipGroup } from '../shared/artwork/ClipGroup';
import { LinearGradientPath } from '../shared/artwork/GradientPath';
import { getNoise } from '../shared/artwork/noise';
import { getBackdropPath, getRoundedPath, joinSubpaths } from '../shared/artwork/paths';
import { StripeFill } from '../shared/artwork/StripeFill';
import { type Box, insetBox } from '../shared/layout/box';
import { WalnutDial } from './WalnutDial';
import { getWalnutParts } from './walnutLayout';

const GRAIN_SPACING = 20;
const GRAIN_LAYERS = [
  { stroke: '#1E0F06', strokeWidth: 2.4, strokeOpacity: 0.24 },
  { stroke: '#1E0F06', strokeWidth: 1.1, strokeOpacity: 0.3 },
  { stroke: '#B87A48', strokeWidth: 2, strokeOpacity: 0.1 },
  { stroke: '#B87A48', strokeWidth: 1, strokeOpacity: 0.17 },
];

function getGrainPath({ width, height }: Box, layerIndex: number): string {
  return joinSubpaths(height / GRAIN_SPACING + 1, (index) => {
    const y = (index + getNoise(index, layerIndex)) * GRAIN_SPACING - 10;
    const dip = 12 + 8 * getNoise(index, layerIndex + 10);
    const rise = 14 + 10 * getNoise(index, layerIndex + 20);
    return `M0 ${y}C${width * 0.28} ${y + dip} ${width * 0.64} ${y - rise} ${width} ${y + 6}`;
  });
}

export function WalnutArtwork({ geometry, palette, isHighlighted }: HalfAppearance) {
  const { dial, plate } = getWalnutParts(geometry);
  const backdropPath = getBackdropPath(geometry);
  const platePath = getRoundedPath(plate, 10);
  return (
    <Canvas box={geometry.bounds}>
      <Path d={backdropPath} fill={palette.surface} />
      <ClipGroup path={backdropPath}>
        {GRAIN_LAYERS.map((layer, index) => (
          <Path key={index} d={getGrainPath(geometry.bounds, index)} fill="none" {...layer} />
        ))}
      </ClipGroup>
      <WalnutDial box={dial} isHighlighted={isHighlighted} />
      <Path
        d={getRoundedPath(insetBox({ ...plate, y: plate.y + 1.5 }, -2), 12)}
        fill="#000000"
        fillOpacity={0.35}
      />
      <LinearGradientPath
        isDiagonal
        path={platePath}
        stops={[
          [0, palette.accent],
          [0.5, palette.digitSurface],
          [1, palette.accent],
        ]}
      />
      <StripeFill path={platePath} />
      <Path
        d={getRoundedPath(insetBox(plate, 3.5), 7)}
        fill="none"
        stroke={palette.digits}
        strokeOpacity={0.3}
      />
    </Canvas>
  );
}
