import { View } from 'react-native';

import { useHalf } from '../halfContext';
import { FaceText } from './FaceText';

/** A `text` that does not fit is truncated in the middle, which keeps its seconds visible. */
export function DelayBadge({ text }: { text: string }) {
  const { face, geometry, palette } = useHalf();
  const { scale } = geometry;
  return (
    <View
      style={{
        flexShrink: 1,
        paddingHorizontal: 9 * scale,
        paddingVertical: 2 * scale,
        borderRadius: face.control.isSquare ? 0 : 10 * scale,
        backgroundColor: palette.label,
      }}
    >
      <FaceText variant="small" color={palette.surface} ellipsizeMode="middle">
        {text}
      </FaceText>
    </View>
  );
}
