import { Path } from 'react-native-svg';

import type { HalfAppearance } from '../clockFace';
import { Canvas } from '../shared/artwork/Canvas';
import { getPanelPath } from '../shared/artwork/paths';
import { StripeFill } from '../shared/artwork/StripeFill';
import { insetBox } from '../shared/layout/box';

const OUTLINE_WIDTH = 5;

export function DaylightArtwork({ geometry, palette }: HalfAppearance) {
  const panelPath = getPanelPath(insetBox(geometry.panel, OUTLINE_WIDTH / 2));
  return (
    <Canvas box={geometry.bounds}>
      <Path d={panelPath} fill={palette.surface} />
      <StripeFill path={panelPath} />
      <Path d={panelPath} fill="none" stroke={palette.accent} strokeWidth={OUTLINE_WIDTH} />
    </Canvas>
  );
}
