import type * as Haptics from 'expo-haptics';

import type { HapticsService, VibrationName } from '../services/feedback';

const PULSE_INTERVAL_MS = 140;

type HapticsLibrary = Pick<
  typeof Haptics,
  'impactAsync' | 'notificationAsync' | 'ImpactFeedbackStyle' | 'NotificationFeedbackType'
>;

export function createHapticsService(haptics: HapticsLibrary): HapticsService {
  async function playHeavyPulses(pulseCount: number): Promise<void> {
    for (let pulseIndex = 0; pulseIndex < pulseCount; pulseIndex += 1) {
      await haptics.impactAsync(haptics.ImpactFeedbackStyle.Heavy);
      await new Promise((resolve) => setTimeout(resolve, PULSE_INTERVAL_MS));
    }
  }

  const patterns: Record<VibrationName, () => Promise<void>> = {
    press: () => haptics.impactAsync(haptics.ImpactFeedbackStyle.Medium),
    illegalMove: () => haptics.notificationAsync(haptics.NotificationFeedbackType.Error),
    lowTime: () => playHeavyPulses(2),
    flag: () => playHeavyPulses(5),
  };
  return { playVibration: (name) => patterns[name]() };
}
