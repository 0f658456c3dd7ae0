import { Circle, G, Path, Rect } from 'react-native-svg';

import type { HalfAppearance } from '../clockFace';
import { Canvas } from '../shared/artwork/Canvas';
import { getNoise } from '../shared/artwork/noise';
import { getArcPath, getPanelPath } from '../shared/artwork/paths';
import { StripeFill } from '../shared/artwork/StripeFill';
import { type Box, getCenter, insetBox } from '../shared/layout/box';

const BRISTLE_COUNT = 22;
const SEAL = { size: 30, margin: 22, color: '#C23B25', paperColor: '#FBF8F0' };

/** Returns the share of the whole stroke that a bristle draws. The middle ones draw the most. */
function getBristleLength(index: number): number {
  const edgeDistance = Math.sin((Math.PI * (index + 0.5)) / BRISTLE_COUNT);
  return 0.62 + 0.2 * edgeDistance + 0.18 * getNoise(index, 1);
}

function getCircularBristlePath(box: Box, index: number): string {
  const inset = box.width * (0.025 + (0.055 * index) / BRISTLE_COUNT);
  const startDegrees = 200 + 5 * getNoise(index, 2);
  return getArcPath(
    insetBox(box, inset),
    startDegrees,
    startDegrees + 330 * getBristleLength(index),
  );
}

function getStraightBristlePath(box: Box, index: number): string {
  const offsetY = box.height * 0.45 * (index / BRISTLE_COUNT - 0.5);
  const length = box.width * 0.95 * getBristleLength(index) ** 1.5;
  const start = `M${box.x + 4 + 6 * getNoise(index, 2)} ${getCenter(box).y + offsetY}`;
  return `${start}q${length / 2} -6 ${length} ${-2 - offsetY / 3}`;
}

function Seal({ panel }: { panel: Box }) {
  const offset = SEAL.margin + SEAL.size;
  return (
    <G
      transform={`translate(${panel.x + panel.width - offset} ${panel.y + panel.height - offset})`}
    >
      <Rect
        width={SEAL.size}
        height={SEAL.size}
        rx={5}
        fill={SEAL.color}
        stroke={SEAL.paperColor}
      />
      <Circle
        cx={SEAL.size / 2}
        cy={SEAL.size / 2}
        r={7.5}
        fill="none"
        stroke={SEAL.paperColor}
        strokeWidth={2}
      />
    </G>
  );
}

export function ZenArtwork({
  geometry,
  regions: { gauge },
  palette,
  isHighlighted,
}: HalfAppearance) {
  const { bounds, panel, shape } = geometry;
  const panelPath = getPanelPath(panel);
  const getBristlePath = shape === 'row' ? getStraightBristlePath : getCircularBristlePath;
  const bristleWidth = shape === 'full' ? 1.2 : 0.7;
  return (
    <Canvas box={bounds}>
      <Path d={panelPath} fill={palette.surface} />
      <StripeFill path={panelPath} />
      <G fill="none" stroke={palette.accent} strokeLinecap="round">
        {gauge &&
          Array.from({ length: BRISTLE_COUNT }, (_, index) => (
            <Path
              key={index}
              d={getBristlePath(gauge, index)}
              strokeWidth={bristleWidth * (1 + getNoise(index, 3))}
              strokeOpacity={0.5 + 0.4 * getNoise(index, 4)}
            />
          ))}
      </G>
      {isHighlighted && shape === 'full' && <Seal panel={panel} />}
    </Canvas>
  );
}
