import { Path } from 'react-native-svg';

import type { HalfAppearance } from '../clockFace';
import { Canvas } from '../shared/artwork/Canvas';
import { getPanelPath } from '../shared/artwork/paths';
import { StripeFill } from '../shared/artwork/StripeFill';

export function DigitalArtwork({ geometry, palette }: HalfAppearance) {
  const panelPath = getPanelPath(geometry.panel);
  return (
    <Canvas box={geometry.bounds}>
      <Path d={panelPath} fill={palette.surface} />
      <StripeFill path={panelPath} />
    </Canvas>
  );
}
