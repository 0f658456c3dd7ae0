import { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { GaugeProps } from '../clockFace';
import { getArcPath } from '../shared/artwork/paths';
import { clampNumber, getEllipsePoint, insetBox } from '../shared/layout/box';

const PLANET = { radius: 10, ringRadius: 19, ringTiltDegrees: -22 };
/** The height of the gauge at which the planet has its full size. */
const REFERENCE_HEIGHT = 380;

/** The arc from the top to the planet is the remaining share of the time. */
export function CosmosOrbit({ box, palette, fraction }: GaugeProps) {
  const scale = clampNumber(box.height / REFERENCE_HEIGHT, 0.5, 1);
  const margin = PLANET.ringRadius * scale;
  const orbit = insetBox(box, margin, Math.min(margin, box.height * 0.3));
  const degrees = 360 * fraction;
  const planet = getEllipsePoint(orbit, degrees);
  return (
    <>
      <G fill="none" stroke={palette.label}>
        <Path d={getArcPath(orbit, 0, 360)} strokeOpacity={0.2} />
        <Path
          d={getArcPath(orbit, 0, degrees)}
          strokeWidth={3.2 * scale}
          strokeLinecap="round"
          strokeOpacity={0.85}
        />
      </G>
      <G
        transform={`translate(${planet.x} ${planet.y}) scale(${scale}) rotate(${PLANET.ringTiltDegrees})`}
      >
        <Circle r={PLANET.radius} fill={palette.accent} />
        <Ellipse
          rx={PLANET.ringRadius}
          ry={5}
          fill="none"
          stroke={palette.digits}
          strokeWidth={1.5}
        />
      </G>
    </>
  );
}
