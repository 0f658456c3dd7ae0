import Flag from 'lucide-react-native/icons/flag';
import { View } from 'react-native';

import type { Side } from '../../../domain/game/side';
import { useHalf } from '../halfContext';
import { FaceText } from './FaceText';

export const SIDE_COLORS = { white: '#FFFDF6', black: '#1B1D1A' };
const DOT_SIZE = 13;
const FLAG_SIZE = 20;

/** Unlike the UI's `SideDot`, it scales with the half and takes its outline from the palette. */
function ScaledSideDot({ side }: { side: Side }) {
  const { geometry, palette } = useHalf();
  const size = DOT_SIZE * geometry.scale;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        borderWidth: size / 9,
        borderColor: palette.label,
        backgroundColor: SIDE_COLORS[side],
      }}
    />
  );
}

/** The player's color and name. A fallen flag gets an icon, so that it never rests on color alone. */
export function PlayerLabel({ side, name }: { side: Side; name: string }) {
  const { face, geometry, palette, state } = useHalf();
  const { SideMarker = ScaledSideDot } = face;
  return (
    <>
      <SideMarker side={side} />
      <FaceText variant="name">{name}</FaceText>
      {state === 'flagged' && (
        <View testID="fallen-flag">
          <Flag size={FLAG_SIZE * geometry.scale} color={palette.label} fill={palette.label} />
        </View>
      )}
    </>
  );
}
