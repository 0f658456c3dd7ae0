import { G, Path } from 'react-native-svg';

import { LinearGradientPath } from '../shared/artwork/GradientPath';
import { getCirclePath, joinSubpaths } from '../shared/artwork/paths';
import { getDigitsTransform, GlyphPaths } from '../shared/digits/GlyphPaths';
import { fitDigits } from '../shared/digits/layoutDigits';
import { type Box, getCenteredBox, getEllipsePoint, type Point } from '../shared/layout/box';
import fontData from './font.generated.json';
import { DIAL_RADIUS, getDialTransform } from './walnutLayout';

export const DIAL_INK_COLOR = '#2B2018';
const ORIGIN = { x: 0, y: 0 };
const HIGHLIGHTED_COLORS = { paper: '#FAF3E0', brass: '#B4873A', sheen: '#F7E2A6' };
const DIMMED_COLORS = { paper: '#A39A89', brass: '#715323', sheen: '#988762' };

function getDialPoint(radius: number, degrees: number): Point {
  return getEllipsePoint(
    { x: -radius, y: -radius, width: 2 * radius, height: 2 * radius },
    degrees,
  );
}

function getTicksPath(tickCount: number, innerRadius: number): string {
  return joinSubpaths(tickCount, (index) => {
    const degrees = (360 * index) / tickCount;
    const outer = getDialPoint(119, degrees);
    const inner = getDialPoint(innerRadius, degrees);
    return `M${outer.x} ${outer.y}L${inner.x} ${inner.y}`;
  });
}

function HourNumeral({ hour }: { hour: number }) {
  const text = String(hour);
  const cell = getCenteredBox({ ...getDialPoint(91, hour * 30), width: 0, height: 0 }, 30, 16);
  const transform = getDigitsTransform(fitDigits(fontData.digits, text, cell));
  return <GlyphPaths text={text} fill={DIAL_INK_COLOR} transform={transform} />;
}

export function WalnutDial({ box, isHighlighted }: { box: Box; isHighlighted: boolean }) {
  const { paper, brass, sheen } = isHighlighted ? HIGHLIGHTED_COLORS : DIMMED_COLORS;
  return (
    <G transform={getDialTransform(box)}>
      <Path d={getCirclePath({ x: 0, y: 4 }, DIAL_RADIUS + 2)} fill="#000000" fillOpacity={0.35} />
      <LinearGradientPath
        isDiagonal
        path={getCirclePath(ORIGIN, DIAL_RADIUS)}
        stops={[
          [0, sheen],
          [0.5, brass],
          [1, sheen],
        ]}
      />
      <Path
        d={getCirclePath(ORIGIN, 124)}
        fill={paper}
        stroke={DIAL_INK_COLOR}
        strokeOpacity={0.35}
      />
      <Path d={getTicksPath(60, 114)} stroke={DIAL_INK_COLOR} />
      <Path d={getTicksPath(12, 108)} stroke={DIAL_INK_COLOR} strokeWidth={2.5} />
      {Array.from({ length: 12 }, (_, index) => (
        <HourNumeral key={index} hour={index + 1} />
      ))}
    </G>
  );
}
