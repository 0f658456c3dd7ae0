import { Path } from 'react-native-svg';

import type { HalfAppearance } from '../clockFace';
import { Canvas } from '../shared/artwork/Canvas';
import { ClipGroup } from '../shared/artwork/ClipGroup';
import { RadialGradientPath } from '../shared/artwork/GradientPath';
import { getHorizontalLinesPath, getPanelPath } from '../shared/artwork/paths';
import { StripeFill } from '../shared/artwork/StripeFill';
import { insetBox } from '../shared/layout/box';

const SCANLINE_SPACING = 4;

export function TerminalArtwork({ geometry, palette }: HalfAppearance) {
  const { bounds, panel } = geometry;
  const screenPath = getPanelPath(insetBox(panel, 2));
  return (
    <>
      <Canvas box={bounds}>
        <RadialGradientPath
          path={screenPath}
          radius="58%"
          stops={[
            [0, palette.digitSurface],
            [1, palette.surface],
          ]}
        />
        <StripeFill path={screenPath} />
        <Path d={screenPath} fill="none" stroke={palette.accent} strokeWidth={2} />
      </Canvas>
      <Canvas box={panel} isOverlay>
        <ClipGroup path={getPanelPath(insetBox(panel, 3))}>
          <Path
            d={getHorizontalLinesPath(panel, SCANLINE_SPACING)}
            stroke="#000000"
            strokeWidth={1.3}
            strokeOpacity={0.3}
          />
        </ClipGroup>
      </Canvas>
    </>
  );
}
