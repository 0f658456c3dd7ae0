import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ChartDrawing, findNearestPly, type Point } from '../../graphics/charts/chartDrawing';
import { AppText } from '../primitives/AppText';
import { Card } from '../primitives/Card';
import { LeftToRight } from '../primitives/LeftToRight';
import { SPACING } from '../theme/tokens';
import { useLayoutSize } from '../useLayoutSize';
import { ChartCanvas } from './ChartCanvas';
import { useScrubResponder } from './useScrubResponder';

/** Plies are one-based. */
export interface ChartSelectionProps {
  selectedPly?: number | null;
  /** Called while a touch is on the chart. Without it the chart ignores touches. */
  onSelectPly?: (ply: number) => void;
  /** Called when that touch ends. */
  onOpenPly?: (ply: number) => void;
}

interface ChartCardProps extends ChartSelectionProps {
  title: string;
  /** The text alternative of the chart. */
  summary: string;
  /** Describes `selectedPly`. */
  selectionText: string | undefined;
  height: number;
  /** Must be memoized. */
  buildDrawing: (width: number) => ChartDrawing;
}

export function ChartCard({
  title,
  summary,
  selectionText,
  height,
  buildDrawing,
  selectedPly,
  onSelectPly,
  onOpenPly,
}: ChartCardProps) {
  const { t } = useTranslation();
  const { width, onLayout } = useLayoutSize();
  const drawing = useMemo(() => (width > 0 ? buildDrawing(width) : null), [buildDrawing, width]);

  function reportNearestPly(point: Point, listener: ((ply: number) => void) | undefined) {
    const ply = drawing && findNearestPly(drawing, point);
    if (ply !== null) listener?.(ply);
  }
  const responderProps = useScrubResponder(
    (point) => reportNearestPly(point, onSelectPly),
    (point) => reportNearestPly(point, onOpenPly),
  );

  return (
    <Card>
      <View style={styles.heading}>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        {selectionText !== undefined && (
          <AppText
            variant="captionStrong"
            color="accent"
            numberOfLines={1}
            style={styles.selection}
          >
            {selectionText}
          </AppText>
        )}
      </View>
      <LeftToRight
        accessible
        role="img"
        aria-label={t('charts.chartLabel', { title, summary })}
        onLayout={onLayout}
        style={[styles.chart, { height }]}
        {...(onSelectPly && responderProps)}
      >
        {drawing && <ChartCanvas drawing={drawing} selectedPly={selectedPly} />}
      </LeftToRight>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  // A fixed basis keeps the chart from moving when the length of the text changes during a drag.
  selection: { flexGrow: 1, flexBasis: 130, textAlign: 'end' },
  chart: { pointerEvents: 'box-only' },
});
