import Crown from 'lucide-react-native/icons/crown';
import { G, Path } from 'react-native-svg';

import type { HalfAppearance } from '../clockFace';
import { Canvas } from '../shared/artwork/Canvas';
import { ClipGroup } from '../shared/artwork/ClipGroup';
import { RadialGradientPath } from '../shared/artwork/GradientPath';
import { getRectanglePath, joinSubpaths } from '../shared/artwork/paths';
import { StripeFill } from '../shared/artwork/StripeFill';
import { LabelRegion } from '../shared/labels/LabelLayout';
import { type Box, insetBox } from '../shared/layout/box';
import { getBorderBox } from './royalLayout';

const DIAMOND = { width: 30, height: 44 };

function getLatticePath({ width, height }: Box): string {
  const rowCount = Math.ceil(height / DIAMOND.height);
  const run = rowCount * DIAMOND.width;
  const rise = rowCount * DIAMOND.height;
  return joinSubpaths((width + run) / DIAMOND.width, (index) => {
    const x = index * DIAMOND.width;
    return `M${x} 0l${-run} ${rise}M${x - run} 0l${run} ${rise}`;
  });
}

/** Returns a rectangle with concave corners. */
function getNotchedPath({ x, y, width, height }: Box, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 0`;
  return [
    `M${x + radius} ${y}`,
    `H${x + width - radius}${arc} ${radius} ${radius}`,
    `V${y + height - radius}${arc} ${-radius} ${radius}`,
    `H${x + radius}${arc} ${-radius} ${-radius}`,
    `V${y + radius}${arc} ${radius} ${-radius}Z`,
  ].join('');
}

export function RoyalArtwork({ geometry, regions, palette, isHighlighted }: HalfAppearance) {
  const border = getBorderBox(geometry);
  const borderPath = getRectanglePath(border);
  const borderGap = geometry.shape === 'full' ? 10 : 5;
  return (
    <>
      <Canvas box={geometry.bounds}>
        <RadialGradientPath
          path={borderPath}
          radius="70%"
          stops={[
            [0, palette.digitSurface],
            [1, palette.surface],
          ]}
        />
        <StripeFill path={borderPath} />
        <ClipGroup path={borderPath}>
          <Path d={getLatticePath(geometry.bounds)} stroke={palette.accent} strokeOpacity={0.09} />
        </ClipGroup>
        <G fill="none" stroke={palette.accent}>
          <Path d={borderPath} strokeWidth={isHighlighted ? 3 : 1} />
          <Path d={getNotchedPath(insetBox(border, borderGap), 2 * borderGap)} />
        </G>
      </Canvas>
      {regions.gauge && (
        <LabelRegion box={regions.gauge} justifyContent="center">
          <Crown
            size={regions.gauge.height * geometry.scale}
            color={palette.label}
            fill={isHighlighted ? palette.label : 'none'}
            strokeWidth={1.3}
          />
        </LabelRegion>
      )}
    </>
  );
}
