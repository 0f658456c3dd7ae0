import { G, Path } from 'react-native-svg';

import type { HalfAppearance } from '../clockFace';
import { Canvas } from '../shared/artwork/Canvas';
import { RadialGradientPath } from '../shared/artwork/GradientPath';
import {
  getHorizontalLinesPath,
  getPanelPath,
  getRectanglePath,
  joinSubpaths,
} from '../shared/artwork/paths';
import { StripeFill } from '../shared/artwork/StripeFill';
import { type Box, insetBox } from '../shared/layout/box';
import type { HalfGeometry } from '../shared/layout/halfGeometry';
import { GLOW_LAYERS } from './glowLayers';

export const WALL_COLOR = '#0B0618';
const BRICK = { width: 64, height: 24 };
const TUBE_GLOW_SCALE = 0.6;

export function getTubeBox({ frame, shape }: HalfGeometry): Box {
  return shape === 'full' ? insetBox(frame, 12, 7) : insetBox(frame, 5);
}

function getMortarPath(bounds: Box): string {
  const jointsPath = joinSubpaths(bounds.height / BRICK.height, (rowIndex) =>
    joinSubpaths(bounds.width / BRICK.width, (columnIndex) => {
      const x = (columnIndex + (rowIndex % 2) / 2) * BRICK.width;
      return `M${x} ${rowIndex * BRICK.height}v${BRICK.height}`;
    }),
  );
  return jointsPath + getHorizontalLinesPath(bounds, BRICK.height);
}

export function NeonArtwork({ geometry, palette, isHighlighted }: HalfAppearance) {
  const { bounds } = geometry;
  const tubePath = getPanelPath(getTubeBox(geometry));
  return (
    <Canvas box={bounds}>
      <RadialGradientPath
        path={getRectanglePath(bounds)}
        stops={[
          [0, palette.digitSurface],
          [0.7, palette.digitSurface, 0.5],
          [1, palette.digitSurface, 0],
        ]}
      />
      <StripeFill path={tubePath} />
      <Path d={getMortarPath(bounds)} stroke={WALL_COLOR} strokeWidth={2} strokeOpacity={0.6} />
      <G fill="none" stroke={palette.accent}>
        {isHighlighted &&
          GLOW_LAYERS.map(({ strokeWidth, strokeOpacity }) => (
            <Path
              key={strokeWidth}
              d={tubePath}
              strokeWidth={strokeWidth * TUBE_GLOW_SCALE}
              strokeOpacity={strokeOpacity}
            />
          ))}
        <Path d={tubePath} strokeWidth={isHighlighted ? 5 : 3} />
        {isHighlighted && <Path d={tubePath} stroke={palette.label} strokeWidth={2.6} />}
      </G>
    </Canvas>
  );
}
