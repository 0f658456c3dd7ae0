import { Fragment, memo, useId } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { ChartDrawing, ChartLabel, ChartShape } from '../../graphics/charts/chartDrawing';
import { AppText } from '../primitives/AppText';
import { StripePattern } from '../primitives/Stripes';
import { useTheme } from '../theme/theme';

const LABEL_BOX = { width: 96, height: 16 };
const LABEL_ALIGNMENTS = {
  start: { offsetX: 0, textAlign: 'left' },
  middle: { offsetX: -LABEL_BOX.width / 2, textAlign: 'center' },
  end: { offsetX: -LABEL_BOX.width, textAlign: 'right' },
} as const;

function getLabelStyle({ x, y, anchor }: ChartLabel, chartWidth: number): TextStyle {
  const { offsetX, textAlign } = LABEL_ALIGNMENTS[anchor];
  const width = anchor === 'start' ? chartWidth - x : LABEL_BOX.width;
  return { left: x + offsetX, top: y - LABEL_BOX.height / 2, width, textAlign };
}

const ChartShapes = memo(function ChartShapes({ shapes }: { shapes: readonly ChartShape[] }) {
  const { colors, isColorBlind } = useTheme();
  const patternId = useId();
  return shapes.map(({ path, fill, stroke, strokeWidth, dashArray, isNegative }, index) => (
    <Fragment key={index}>
      <Path
        d={path}
        fill={fill ? colors[fill] : 'none'}
        stroke={stroke && colors[stroke]}
        strokeWidth={strokeWidth}
        strokeDasharray={dashArray}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {isNegative && isColorBlind && (
        <>
          <StripePattern id={patternId} color={colors.negativeFill} />
          <Path d={path} fill={`url(#${patternId})`} opacity={0.5} />
        </>
      )}
    </Fragment>
  ));
});

/** Labels are native text, because SVG text on a phone does not shape every script. */
const ChartLabels = memo(function ChartLabels({ drawing }: { drawing: ChartDrawing }) {
  return drawing.labels.map((label, index) => (
    <AppText
      key={index}
      variant={label.isStrong ? 'badge' : 'axis'}
      color="textMuted"
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.label, getLabelStyle(label, drawing.width)]}
    >
      {label.text}
    </AppText>
  ));
});

interface ChartCanvasProps {
  drawing: ChartDrawing;
  selectedPly?: number | null;
}

/** Renders `drawing` as a decoration. It needs a `LeftToRight` ancestor. */
export function ChartCanvas({ drawing, selectedPly }: ChartCanvasProps) {
  const selectedTarget = drawing.targets.find((target) => target.ply === selectedPly);
  return (
    <View aria-hidden>
      <Svg width={drawing.width} height={drawing.height}>
        <ChartShapes shapes={drawing.shapes} />
        {selectedTarget && <ChartShapes shapes={selectedTarget.highlight} />}
      </Svg>
      <ChartLabels drawing={drawing} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', fontSize: 11, lineHeight: LABEL_BOX.height },
});
