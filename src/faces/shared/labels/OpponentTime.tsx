import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import { GlyphPaths } from '../digits/GlyphPaths';
import { DIGIT_HEIGHT, layoutDigits } from '../digits/layoutDigits';
import { useHalf } from '../halfContext';
import { FaceText } from './FaceText';
import { LabelLine } from './LabelLayout';

const MAX_TIME_HEIGHT = 15;
const MAX_TIME_WIDTH = 84;

export function OpponentTime({ name, timeText }: { name: string; timeText: string }) {
  const { face, geometry, palette } = useHalf();
  const { width } = layoutDigits(face.digitOutlines, timeText);
  const scale = Math.min(MAX_TIME_HEIGHT / DIGIT_HEIGHT, MAX_TIME_WIDTH / width) * geometry.scale;
  return (
    <LabelLine>
      <FaceText variant="small">{name}</FaceText>
      <View testID={`opponent-time-${timeText}`}>
        <Svg
          width={width * scale}
          height={DIGIT_HEIGHT * scale}
          viewBox={`0 0 ${width} ${DIGIT_HEIGHT}`}
        >
          <GlyphPaths text={timeText} fill={palette.label} />
        </Svg>
      </View>
    </LabelLine>
  );
}
