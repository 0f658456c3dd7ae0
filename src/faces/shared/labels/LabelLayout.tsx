import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useHalf } from '../halfContext';
import type { Box } from '../layout/box';

const LABEL_GAP = 7;
const GROUP_GAP = 14;
const MIN_WIDE_REGION_WIDTH = 250;
/** A phone truncates text that is taller than its parent, so a region extends beyond its box. */
const OVERFLOW_HEIGHT = 30;

/** Returns whether `box` is too narrow for two labels side by side. */
export function isNarrowRegion(box: Box): boolean {
  return box.width < MIN_WIDE_REGION_WIDTH;
}

interface LabelRegionProps {
  box: Box;
  justifyContent: ViewStyle['justifyContent'];
  children: ReactNode;
}

/** A row of label groups, centered vertically on `box`. */
export function LabelRegion({ box, justifyContent, children }: LabelRegionProps) {
  const { scale } = useHalf().geometry;
  const position = {
    left: box.x * scale,
    top: (box.y - OVERFLOW_HEIGHT) * scale,
    width: box.width * scale,
    height: (box.height + 2 * OVERFLOW_HEIGHT) * scale,
  };
  return (
    <View style={[styles.region, position, { justifyContent, gap: GROUP_GAP * scale }]}>
      {children}
    </View>
  );
}

/** Stacks lines of labels inside the face's `LabelContainer`. */
export function LabelGroup({
  isCentered = false,
  children,
}: {
  isCentered?: boolean;
  children: ReactNode;
}) {
  const { LabelContainer = Fragment } = useHalf().face;
  return (
    <LabelContainer>
      <View style={[styles.group, isCentered && styles.centered]}>{children}</View>
    </LabelContainer>
  );
}

export function LabelLine({ children }: { children: ReactNode }) {
  const { scale } = useHalf().geometry;
  return <View style={[styles.line, { gap: LABEL_GAP * scale }]}>{children}</View>;
}

const styles = StyleSheet.create({
  region: { position: 'absolute', flexDirection: 'row', alignItems: 'center' },
  group: { flexShrink: 1 },
  centered: { alignItems: 'center' },
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
});
