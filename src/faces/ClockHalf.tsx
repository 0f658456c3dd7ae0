import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { formatClockTime, getDisplayedMs } from '../domain/clock/clockDisplay';
import { isolateText } from '../i18n/bidi';
import { LeftToRight } from '../ui/primitives/LeftToRight';
import type { GaugeProps, HeaderProps } from './clockFace';
import { Canvas } from './shared/artwork/Canvas';
import { ClockDigits } from './shared/digits/ClockDigits';
import { HalfContext, useHalf } from './shared/halfContext';
import { HalfFooter } from './shared/labels/HalfFooter';
import { HalfHeader } from './shared/labels/HalfHeader';
import { RowLabels } from './shared/labels/RowLabels';
import { clampNumber } from './shared/layout/box';
import { type HalfOptions, useHalfContextValue } from './shared/useHalfContextValue';

export interface ClockHalfProps extends HalfOptions, HeaderProps {
  remainingMs: number;
  /** The remaining share of the time. A value outside 0..1 is clamped. */
  gaugeFraction: number;
  /** The time control, such as `3+2`. `periodText` replaces it. */
  caption?: string;
  /** An instruction or a status. It replaces `caption`, `periodText` and `paceText`. */
  hint?: string;
  delayText?: string;
  periodText?: string;
  paceText?: string;
  /** Shown in the `portrait` layout only. */
  opponent?: { name: string; remainingMs: number };
}

function getNote({ layout, hint, caption, periodText, paceText }: ClockHalfProps): string {
  const controlText = periodText ?? (layout === 'compact' ? undefined : caption);
  const parts = [controlText, paceText].filter((part) => part !== undefined);
  return hint ?? parts.map((part) => isolateText(part, 'ltr')).join(' · ');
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
  const { width, height, layout, side, name, moveText, delayText, remainingMs } = props;
  const half = useHalfContextValue(props);
  const { footer } = half.regions;
  const note = getNote(props);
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
          <RowLabels
            side={side}
            name={name}
            moveText={moveText}
            note={note}
            delayText={delayText}
          />
        ) : (
          <>
            <HalfHeader side={side} name={name} moveText={moveText} />
            <HalfFooter
              box={footer}
              note={note}
              delayText={delayText}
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
