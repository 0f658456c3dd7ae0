import { memo, useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { TimelineEntry } from '../../domain/game/timeline';
import { describeMove, describeTimedMove } from '../../reports/gameDescriptions';
import { useTextContext } from '../charts/useGameText';
import { AppText } from '../primitives/AppText';
import { LeftToRight } from '../primitives/LeftToRight';
import { Touchable } from '../primitives/Touchable';
import { useTheme } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN } from '../theme/tokens';
import { getMaxFontScale } from '../theme/typography';
import { useLayoutSize } from '../useLayoutSize';

const CELL_WIDTH = 92;

/** The entry is spread into primitive props, so that a rebuilt timeline re-renders no cell. */
interface MoveCellProps extends TimelineEntry {
  width: number;
  isSelected: boolean;
  onSelectPly: ((ply: number) => void) | undefined;
}

const MoveCell = memo(function MoveCell({
  width,
  isSelected,
  onSelectPly,
  ...entry
}: MoveCellProps) {
  const context = useTextContext();
  const { colors } = useTheme();
  return (
    <Touchable
      role={onSelectPly ? 'button' : 'listitem'}
      aria-label={describeTimedMove(context, entry)}
      aria-selected={isSelected}
      onPress={onSelectPly && (() => onSelectPly(entry.ply))}
      style={[styles.cell, { width }, isSelected && { backgroundColor: colors.text }]}
    >
      <AppText variant="captionStrong" color={isSelected ? 'background' : 'text'} numberOfLines={1}>
        {entry.side === 'white' || isSelected ? describeMove(context, entry) : entry.san}
      </AppText>
      {entry.thinkMs !== null && (
        <AppText variant="axis" color={isSelected ? 'background' : 'textMuted'} numberOfLines={1}>
          {context.formatters.formatThinkTime(entry.thinkMs)}
        </AppText>
      )}
    </Touchable>
  );
});

interface MoveStripProps {
  entries: readonly TimelineEntry[];
  selectedPly: number;
  /** Must be memoized. Without it the moves are not buttons. */
  onSelectPly?: (ply: number) => void;
}

/** The moves with their think times, in one scrolling line that centers the selected ply. */
export function MoveStrip({ entries, selectedPly, onSelectPly }: MoveStripProps) {
  const scrollView = useRef<ScrollViewInstance>(null);
  const { width, onLayout } = useLayoutSize();
  const [contentWidth, setContentWidth] = useState(0);
  const isMotionReduced = useReducedMotion();
  const { fontScale } = useWindowDimensions();
  const cellWidth = CELL_WIDTH * Math.min(fontScale, getMaxFontScale('captionStrong'));
  const centeredOffset = SCREEN_MARGIN + (selectedPly - 0.5) * cellWidth - width / 2;
  const offset = Math.max(0, Math.min(centeredOffset, contentWidth - width));

  useEffect(() => {
    scrollView.current?.scrollTo({ x: offset, animated: !isMotionReduced });
  }, [offset, isMotionReduced]);

  return (
    <LeftToRight onLayout={onLayout}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={(newWidth) => setContentWidth(newWidth)}
        contentContainerStyle={styles.content}
      >
        {entries.map((entry) => (
          <MoveCell
            key={entry.ply}
            {...entry}
            width={cellWidth}
            isSelected={entry.ply === selectedPly}
            onSelectPly={onSelectPly}
          />
        ))}
      </ScrollView>
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SCREEN_MARGIN },
  cell: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.button },
});
