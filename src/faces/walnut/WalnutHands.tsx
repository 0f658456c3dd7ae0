import { Circle, G, Path } from 'react-native-svg';

import type { GaugeProps } from '../clockFace';
import { getDialAngles } from './dialAngles';
import { DIAL_INK_COLOR } from './WalnutDial';
import { getDialTransform } from './walnutLayout';

const FLAG_COLOR = '#C22E22';

export function WalnutHands({ box, displayedMs }: GaugeProps) {
  const { hourHand, minuteHand, secondHand, flag } = getDialAngles(displayedMs);
  return (
    <G transform={getDialTransform(box)} strokeLinecap="round">
      <G transform={`translate(-25 -116) rotate(${-flag})`}>
        <Path d="M-2 0H2V30L-11 13Z" fill={FLAG_COLOR} />
        <Circle r={2.2} fill={DIAL_INK_COLOR} />
      </G>
      <Path
        d="M0 0V-62"
        transform={`rotate(${hourHand})`}
        stroke={DIAL_INK_COLOR}
        strokeWidth={7}
      />
      <Path
        d="M0 0V-104"
        transform={`rotate(${minuteHand})`}
        stroke={DIAL_INK_COLOR}
        strokeWidth={4.5}
      />
      <Path
        d="M0 20V-108"
        transform={`rotate(${secondHand})`}
        stroke={FLAG_COLOR}
        strokeWidth={1.5}
      />
      <Circle r={6.5} fill="#D2AC5E" stroke="#8A6425" />
    </G>
  );
}
