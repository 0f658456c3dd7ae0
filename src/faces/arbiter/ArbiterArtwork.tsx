import { Circle, Path, Rect } from 'react-native-svg';

import type { HalfAppearance } from '../clockFace';
import { Canvas } from '../shared/artwork/Canvas';
import { LinearGradientPath } from '../shared/artwork/GradientPath';
import { getRectanglePath, getRoundedPath } from '../shared/artwork/paths';
import { StripeFill } from '../shared/artwork/StripeFill';
import { type Box, getCenter, insetBox, sliceBottom, trimBox } from '../shared/layout/box';
import { getArbiterParts } from './arbiterLayout';
import { ModeIndicators } from './ModeIndicators';

export const CASE_COLOR = '#5C1622';

function Lever({ box, isRaised }: { box: Box; isRaised: boolean }) {
  const raisedBox = trimBox(insetBox(box, 8, 0), { bottom: 4 });
  return (
    <>
      <Rect {...sliceBottom(box, 12)} rx={6} fill="#2A0810" />
      <Path
        d={getRoundedPath(isRaised ? raisedBox : sliceBottom(raisedBox, 12), 6)}
        fill={isRaised ? '#F6EFE4' : '#B8A99F'}
      />
    </>
  );
}

function StatusLight({ bezel, color }: { bezel: Box; color: string }) {
  const { x, y } = getCenter(sliceBottom(bezel, 24));
  return (
    <>
      <Circle cx={x} cy={y} r={9} fill={color} fillOpacity={0.22} />
      <Circle cx={x} cy={y} r={5} fill={color} />
    </>
  );
}

export function ArbiterArtwork({
  geometry,
  regions,
  palette,
  isHighlighted,
  timingMode,
}: HalfAppearance) {
  const { lever, bezel, display } = getArbiterParts(geometry);
  const displayPath = getRoundedPath(display, 12);
  return (
    <>
      <Canvas box={geometry.bounds}>
        {geometry.layout === 'portrait' && (
          <LinearGradientPath
            path={getRectanglePath(geometry.bounds)}
            stops={[
              [0, CASE_COLOR],
              [1, '#7C2231'],
            ]}
          />
        )}
        <Path d={getRoundedPath(bezel, 20)} fill="#1A1413" />
        <Path d={displayPath} fill={palette.surface} />
        <StripeFill path={displayPath} />
        <LinearGradientPath
          path={displayPath}
          stops={[
            [0, '#000000', 0.16],
            [0.1, '#000000', 0],
            [1, '#000000', 0.04],
          ]}
        />
        {lever && <Lever box={lever} isRaised={isHighlighted} />}
        {lever && <StatusLight bezel={bezel} color={palette.accent} />}
      </Canvas>
      {regions.gauge && <ModeIndicators box={regions.gauge} timingMode={timingMode} />}
    </>
  );
}
