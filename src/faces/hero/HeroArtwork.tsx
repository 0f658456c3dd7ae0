import { Path } from 'react-native-svg';

import type { HalfAppearance } from '../clockFace';
import { Canvas } from '../shared/artwork/Canvas';
import { ClipGroup } from '../shared/artwork/ClipGroup';
import { getNoise } from '../shared/artwork/noise';
import { getPanelPath, getPolygonPath, joinSubpaths } from '../shared/artwork/paths';
import { StripeFill } from '../shared/artwork/StripeFill';
import { type Box, getCenter, getCenteredBox, getEllipsePoint } from '../shared/layout/box';
import { BURST_COLOR, INK_COLOR } from './heroColors';

const RAY_COUNT = 14;
const RAY_DEGREES = 180 / RAY_COUNT;
const HALFTONE_SPACING = 10;

function getRaysPath(digits: Box, bounds: Box): string {
  const circle = getCenteredBox(digits, 2 * (bounds.width + bounds.height));
  return joinSubpaths(RAY_COUNT, (index) =>
    getPolygonPath([
      getCenter(circle),
      getEllipsePoint(circle, 2 * index * RAY_DEGREES),
      getEllipsePoint(circle, (2 * index + 1) * RAY_DEGREES),
    ]),
  );
}

/** Returns staggered lines. Short dashes with round caps turn them into dots. */
function getHalftonePath({ width, height }: Box): string {
  return joinSubpaths(
    height / HALFTONE_SPACING,
    (index) => `M${((index % 2) * HALFTONE_SPACING) / 2} ${index * HALFTONE_SPACING}h${width}`,
  );
}

function getBurstPath(digits: Box): string {
  const width = digits.width * 1.22;
  const height = Math.min(digits.height * 1.45, width * 0.72);
  const points = Array.from({ length: 2 * RAY_COUNT }, (_, index) => {
    const radiusFraction = index % 2 === 0 ? 0.94 + 0.06 * getNoise(index, 1) : 0.77;
    const ellipse = getCenteredBox(digits, width * radiusFraction, height * radiusFraction);
    return getEllipsePoint(ellipse, index * RAY_DEGREES);
  });
  return getPolygonPath(points);
}

export function HeroArtwork({ geometry, regions, palette, isHighlighted }: HalfAppearance) {
  const { bounds, panel } = geometry;
  const panelPath = getPanelPath(panel);
  return (
    <Canvas box={bounds}>
      <Path d={panelPath} fill={palette.accent} />
      <StripeFill path={panelPath} />
      <ClipGroup path={panelPath}>
        <Path d={getRaysPath(regions.digits, bounds)} fill={palette.secondaryAccent ?? 'none'} />
        <Path
          d={getHalftonePath(bounds)}
          stroke="#000000"
          strokeOpacity={0.14}
          strokeWidth={3.4}
          strokeLinecap="round"
          strokeDasharray={[0.1, HALFTONE_SPACING - 0.1]}
        />
        {isHighlighted && (
          <Path
            d={getBurstPath(regions.digits)}
            fill={BURST_COLOR}
            stroke={INK_COLOR}
            strokeWidth={4.5}
          />
        )}
      </ClipGroup>
    </Canvas>
  );
}
