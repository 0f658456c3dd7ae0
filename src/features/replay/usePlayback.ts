import { useCallback, useEffect, useState } from 'react';

import type { ReplayFrame } from '../../domain/game/replayFrames';
import { useKeepAwake } from '../../state/useKeepAwake';

export interface Playback {
  frameIndex: number;
  lastFrameIndex: number;
  isPlaying: boolean;
  /** Pauses at the existing frame nearest to `frameIndex`. */
  seekFrame: (frameIndex: number) => void;
  /** Pauses or plays. On the last frame it plays from the first. */
  togglePlayback: () => void;
}

/** Plays `frames` from the start, or opens paused when `initialFrameIndex` is given. */
export function usePlayback(
  frames: readonly ReplayFrame[],
  initialFrameIndex: number | null,
): Playback {
  const [state, setState] = useState({
    frameIndex: initialFrameIndex ?? 0,
    isPaused: initialFrameIndex !== null,
  });
  const lastFrameIndex = frames.length - 1;
  const frameIndex = Math.max(0, Math.min(state.frameIndex, lastFrameIndex));
  const isPlaying = !state.isPaused && frameIndex < lastFrameIndex;
  const durationMs = frames[frameIndex]?.durationMs;

  // A replay runs for minutes without a touch, which would let the screen lock.
  useKeepAwake(isPlaying);
  useEffect(() => {
    if (!isPlaying) return undefined;
    const showNextFrame = () => setState({ frameIndex: frameIndex + 1, isPaused: false });
    const timeoutId = setTimeout(showNextFrame, durationMs);
    return () => clearTimeout(timeoutId);
  }, [isPlaying, frameIndex, durationMs]);

  const seekFrame = useCallback(
    (index: number) => setState({ frameIndex: index, isPaused: true }),
    [],
  );

  function togglePlayback() {
    setState({ frameIndex: frameIndex === lastFrameIndex ? 0 : frameIndex, isPaused: isPlaying });
  }

  return { frameIndex, lastFrameIndex, isPlaying, seekFrame, togglePlayback };
}
