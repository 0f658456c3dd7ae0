import { View } from 'react-native';
import { G, Svg } from 'react-native-svg';

import { GlyphPaths } from '../digits/GlyphPaths';
import { DIGIT_HEIGHT, layoutDigits } from '../digits/layoutDigits';
import { useHalf } from '../halfContext';
import { FaceText } from './FaceText';
import { LabelLine } from './LabelLayout';

const TIME_HEIGHT = 16;

export function OpponentTime({ name, timeText }: { name: string; timeText: string }) {
  const { face, geometry, palette } = useHalf();
  const run = layoutDigits(face.digits, timeText);
  const height = TIME_HEIGHT * geometry.scale;
  return (
    <LabelLine>
      <FaceText>{name}</FaceText>
      <View testID={`opponent-time-${timeText}`}>
        <Svg
          width={(run.width * height) / DIGIT_HEIGHT}
          height={height}
          viewBox={`0 0 ${run.width} ${DIGIT_HEIGHT}`}
        >
          <G fill={palette.label}>
            <GlyphPaths run={run} />
          </G>
        </Svg>
      </View>
    </LabelLine>
  );
}
