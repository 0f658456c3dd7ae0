import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FacePreview } from '../../faces/FacePreview';
import { getFace } from '../../faces/faceRegistry';
import { LeftToRight } from '../../ui/primitives/LeftToRight';

const DEFAULT_FACE_IDS = { left: 'walnut', center: 'ember', right: 'neon' };
const MAX_PREVIEW_WIDTH = 200;

/** Three overlapping Pro faces, with `faceId` in front. */
export function FacePreviewStack({ faceId = DEFAULT_FACE_IDS.center }: { faceId?: string }) {
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(Math.round(windowWidth / 3), MAX_PREVIEW_WIDTH);

  function renderSidePreview(sideFaceId: string, sign: -1 | 1) {
    const transform = [
      { translateX: sign * width * 0.82 },
      { translateY: width * 0.1 },
      { rotate: `${sign * 9}deg` },
      { scale: 0.95 },
    ];
    const face = getFace(sideFaceId === faceId ? DEFAULT_FACE_IDS.center : sideFaceId);
    return (
      <View style={[styles.sidePreview, { transform }]}>
        <FacePreview face={face} width={width} />
      </View>
    );
  }

  return (
    <LeftToRight style={[styles.stack, { height: width * 1.15 }]}>
      {renderSidePreview(DEFAULT_FACE_IDS.left, -1)}
      {renderSidePreview(DEFAULT_FACE_IDS.right, 1)}
      <FacePreview face={getFace(faceId)} width={width} />
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center' },
  sidePreview: { position: 'absolute', alignSelf: 'center' },
});
