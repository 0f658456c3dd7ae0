import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import { useHalf } from '../halfContext';
import type { Box } from '../layout/box';

interface CanvasProps {
  box: Box;
  /** Draws above the digits and the labels. */
  isOverlay?: boolean;
  testID?: string;
  children: ReactNode;
}

/**
 * An SVG layer that covers `box`, in the half's design units. A phone rasterizes a whole `Svg` when
 * any child changes, so each time-dependent part has a layer of its own.
 */
export function Canvas({ box, isOverlay = false, testID, children }: CanvasProps) {
  const { scale } = useHalf().geometry;
  const { x, y, width, height } = box;
  const frame = { left: x * scale, top: y * scale, width: width * scale, height: height * scale };
  return (
    <View testID={testID} style={[styles.layer, isOverlay && styles.overlay, frame]}>
      {/* A phone truncates a numeric `Svg` size to an integer, which would misalign the layers. */}
      <Svg
        width="100%"
        height="100%"
        preserveAspectRatio="none"
        viewBox={`${x} ${y} ${width} ${height}`}
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
  overlay: { zIndex: 1 },
});
