import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { Side } from '../../domain/game/side';
import { useHalf } from '../shared/halfContext';
import { SIDE_COLORS } from '../shared/labels/PlayerLabel';

const SPRITE = { columnCount: 10, rowCount: 12, pixelSize: 2 };
const OUTLINE_PATH = 'M3 0h4v1h1v4h-1v3h1v1h1v1h1v2h-10v-2h1v-1h1v-1h1v-3h-1v-4h1Z';
const BODY_PATH = 'M4 1h2v1h1v2h-1v5h1v1h1v1h-6v-1h1v-1h1v-5h-1v-2h1Z';

export function PixelPawn({ side }: { side: Side }) {
  const { geometry, palette } = useHalf();
  const { columnCount, rowCount } = SPRITE;
  const pixelSize = SPRITE.pixelSize * geometry.scale;
  return (
    <View>
      <Svg
        width={columnCount * pixelSize}
        height={rowCount * pixelSize}
        viewBox={`0 0 ${columnCount} ${rowCount}`}
      >
        <Path d={OUTLINE_PATH} fill={palette.label} />
        <Path d={BODY_PATH} fill={SIDE_COLORS[side]} />
      </Svg>
    </View>
  );
}
