import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TimelineEntry } from '../../domain/game/timeline';
import { buildMoveTimeSparkline } from '../../graphics/charts/moveTimeChart';
import { ChartCanvas } from '../../ui/charts/ChartCanvas';
import { useScrubResponder } from '../../ui/charts/useScrubResponder';
import { LeftToRight } from '../../ui/primitives/LeftToRight';
import { useTheme } from '../../ui/theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/tokens';
import { useLayoutSize } from '../../ui/useLayoutSize';
import type { Playback } from './usePlayback';

const TRACK_INSET = SPACING.xl;
const TRACK_HEIGHT = 4;
const THUMB_SIZE = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps {
  playback: Playback;
  timeline: readonly TimelineEntry[];
  /** Describes the current frame. */
  valueText: string;
  /** The height of the move-time bars above the track. 0 hides them. */
  barsHeight: number;
}

export function Scrubber({ playback, timeline, valueText, barsHeight }: ScrubberProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { frameIndex, lastFrameIndex, seekFrame } = playback;
  const { width, onLayout } = useLayoutSize();
  const trackWidth = Math.max(1, width - 2 * TRACK_INSET);
  const thumbX = (trackWidth * frameIndex) / lastFrameIndex;
  const drawing = useMemo(
    () => (barsHeight > 0 ? buildMoveTimeSparkline(timeline, trackWidth, barsHeight) : null),
    [timeline, trackWidth, barsHeight],
  );
  const responderProps = useScrubResponder(({ x }) =>
    seekFrame(Math.round((lastFrameIndex * (x - TRACK_INSET)) / trackWidth)),
  );

  return (
    <LeftToRight
      accessible
      role="slider"
      aria-label={t('replay.scrubber')}
      aria-valuemin={0}
      aria-valuemax={lastFrameIndex}
      aria-valuenow={frameIndex}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        seekFrame(frameIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={onLayout}
      onResponderTerminationRequest={() => false}
      style={styles.scrubber}
      {...responderProps}
    >
      {drawing && <ChartCanvas drawing={drawing} selectedPly={frameIndex} />}
      <View style={styles.slider}>
        <View style={[styles.track, { backgroundColor: colors.border }]}>
          <View style={[styles.track, { width: thumbX, backgroundColor: colors.accent }]} />
        </View>
        <View
          style={[styles.thumb, { left: thumbX - THUMB_SIZE / 2, backgroundColor: colors.text }]}
        />
      </View>
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  scrubber: { paddingHorizontal: TRACK_INSET, pointerEvents: 'box-only' },
  slider: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: RADIUS.round },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.round,
  },
});
