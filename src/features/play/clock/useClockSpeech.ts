import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getDisplayedMs } from '../../../domain/clock/clockDisplay';
import { MINUTE_MS, SECOND_MS } from '../../../domain/clock/duration';
import { useFormatters } from '../../../i18n/useFormatters';
import type { HalfDescription } from './describeHalf';

/** Screen readers speak each change of a focused value, so a running clock reports coarse steps. */
function roundUpForSpeech(remainingMs: number): number {
  const stepMs = remainingMs > MINUTE_MS ? MINUTE_MS : 10 * SECOND_MS;
  return Math.ceil(remainingMs / stepMs) * stepMs;
}

/** Returns the functions that put the clock into words for screen readers. */
export function useClockSpeech() {
  const { t } = useTranslation();
  const { formatTimeSpan, joinDetails } = useFormatters();
  const formatTime = (half: HalfDescription) => formatTimeSpan(getDisplayedMs(half.remainingMs));

  function getValueText(half: HalfDescription): string {
    const isRunning = half.state === 'active' || half.state === 'lowTime';
    const timeText = isRunning
      ? t('play.runningTime', { time: formatTimeSpan(roundUpForSpeech(half.remainingMs)) })
      : formatTime(half);
    const { name, hint, moveText, periodText, paceText } = half;
    return joinDetails([timeText, hint, name, moveText, periodText, paceText]);
  }

  function announceTimes(halves: readonly HalfDescription[]): void {
    const texts = halves.map((half) =>
      t('play.playerTime', { player: half.name, time: formatTime(half) }),
    );
    AccessibilityInfo.announceForAccessibility(joinDetails(texts));
  }

  return { getValueText, announceTimes };
}
