import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { MINUTE_MS, SECOND_MS } from '../../../domain/clock/duration';
import { PREVIEW_REMAINING_MS } from '../../../faces/FacePreview';

const LOOP_DURATION_MS = 3 * MINUTE_MS;

/** Returns a remaining time that counts down in a loop while the screen is focused. */
export function usePreviewCountdown(): number {
  const [elapsedMs, setElapsedMs] = useState(0);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (!isFocused || isMotionReduced) {
      return;
    }
    const intervalId = setInterval(
      () => setElapsedMs((previousMs) => previousMs + SECOND_MS),
      SECOND_MS,
    );
    return () => clearInterval(intervalId);
  }, [isFocused, isMotionReduced]);
  return PREVIEW_REMAINING_MS - (elapsedMs % LOOP_DURATION_MS);
}
