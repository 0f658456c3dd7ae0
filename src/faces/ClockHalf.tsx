import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { formatClockTime, getDisplayedMs } from '../domain/clock/clockDisplay';
import { LeftToRight } from '../ui/primitives/LeftToRight';
import type { GaugeProps, HeaderProps } from './clockFace';
import { Canvas } from './shared/artwork/Canvas';
import { ClockDigits } from './shared/digits/ClockDigits';
import { HalfContext, useHalf } from './shared/halfContext';
import { HalfFooter } from './shared/labels/HalfFooter';
import { HalfHeader } from './shared/labels/HalfHeader';
import { getHalfNotes, type NoteSources } from './shared/labels/halfNotes';
import { RowLabels } from './shared/labels/RowLabels';
import { clampNumber } from './shared/layout/box';
import { type HalfOptions, useHalfContextValue } from './shared/useHalfContextValue';

export interface ClockHalfProps extends HalfOptions, HeaderProps, NoteSources {
  remainingMs: number;
  /** The remaining share of the time. A value outside 0..1 is clamped. */
  gaugeFraction: number;
  /** Shown in the `portrait` layout only. */
  opponent?: { name: string; remainingMs: number };
}

const HalfArtwork = memo(function HalfArtwork() {
  const half = useHalf();
  return <half.face.Artwork {...half} />;
});

const HalfGauge = memo(function HalfGauge(props: Pick<GaugeProps, 'displayedMs' | 'fraction'>) {
  const { face, regions, palette } = useHalf();
  if (face.Gauge === undefined || regions.gauge === undefined) {
    return null;
  }
  return (
    <Canvas box={regions.gauge} testID="face-gauge">
      <face.Gauge box={regions.gauge} palette={palette} {...props} />
    </Canvas>
  );
});

/**
 * Draws one player's half of the clock, upright. The caller rotates it, handles its touches and
 * labels it for screen readers. Each child is memoized, so a tick renders only what shows the time.
 */
export function ClockHalf(props: ClockHalfProps) {
  const { width, height, layout, side, name, moveText, remainingMs } = props;
  const half = useHalfContextValue(props);
  const { footer } = half.regions;
  const notes = getHalfNotes(props, half.geometry.shape);
  const opponent = layout === 'portrait' ? props.opponent : undefined;
  return (
    <HalfContext value={half}>
      <LeftToRight aria-hidden style={[styles.half, { width, height }]}>
        <HalfArtwork />
        <HalfGauge
          displayedMs={getDisplayedMs(remainingMs)}
          fraction={clampNumber(props.gaugeFraction, 0, 1)}
        />
        <ClockDigits text={formatClockTime(remainingMs)} />
        {footer === undefined ? (
          <RowLabels side={side} name={name} moveText={moveText} {...notes} />
        ) : (
          <>
            <HalfHeader side={side} name={name} moveText={moveText} />
            <HalfFooter
              box={footer}
              {...notes}
              opponentName={opponent?.name}
              opponentTimeText={opponent && formatClockTime(opponent.remainingMs)}
            />
          </>
        )}
      </LeftToRight>
    </HalfContext>
  );
}

const styles = StyleSheet.create({
  half: { overflow: 'hidden', pointerEvents: 'none' },
});
