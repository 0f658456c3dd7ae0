import { useId } from 'react';
import { Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

interface GradientPathProps {
  path: string;
  stops: readonly (readonly [offset: number, color: string, opacity?: number])[];
}

/** Percentages refer to the bounding box of `path`. */
interface RadialGradientPathProps extends GradientPathProps {
  centerX?: `${number}%`;
  centerY?: `${number}%`;
  radius?: `${number}%`;
}

/** react-native-svg reads the props of a gradient's children, so this cannot be a component. */
function renderStops(stops: GradientPathProps['stops']) {
  return stops.map(([offset, color, opacity = 1]) => (
    <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
  ));
}

/** Fills `path` from top to bottom, or from corner to corner. */
export function LinearGradientPath({
  path,
  stops,
  isDiagonal = false,
}: GradientPathProps & { isDiagonal?: boolean }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x2={isDiagonal ? '100%' : '0%'} y2="100%">
          {renderStops(stops)}
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} />
    </>
  );
}

export function RadialGradientPath({
  path,
  stops,
  centerX = '50%',
  centerY = '50%',
  radius = '50%',
}: RadialGradientPathProps) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} cx={centerX} cy={centerY} r={radius}>
          {renderStops(stops)}
        </RadialGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} />
    </>
  );
}
