import { formatDuration, SECOND_MS } from '../../domain/clock/duration';
import type { VerdictEvidence } from '../../domain/coaching/verdict';
import type { Localization } from './localization';

/** Returns a sentence such as `13 moves with under 18 s left`. */
export function getEvidenceLabel(
  { t, formatTimeSpan }: Localization,
  evidence: VerdictEvidence,
): string {
  switch (evidence.verdict) {
    case 'flagged':
      return t('verdict.flaggedEvidence', { moveNumber: evidence.moveNumber });
    case 'scrambled':
      return t('verdict.scrambledEvidence', {
        count: evidence.moveCount,
        time: formatTimeSpan(evidence.thresholdMs),
      });
    case 'clean': {
      // The sentence states a lower bound, so the time is rounded down.
      const lowerBoundMs = Math.floor(evidence.lowestRemainingMs / SECOND_MS) * SECOND_MS;
      return t('verdict.cleanEvidence', { time: formatDuration(lowerBoundMs) });
    }
  }
}
