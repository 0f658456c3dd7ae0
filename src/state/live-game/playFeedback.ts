import type { SoundName, VibrationName } from '../../services/feedback';
import type { LiveGameContext } from './liveGameContext';
import { runEffect } from './runEffect';

/** Plays the sound and the vibration, each only when its setting is on. */
export function playFeedback(
  { services, getSettings }: LiveGameContext,
  soundName: SoundName,
  vibrationName: VibrationName,
): void {
  const settings = getSettings();
  if (settings.sound) {
    runEffect(() => services.audio.playSound(soundName), services.logError);
  }
  if (settings.vibration) {
    runEffect(() => services.haptics.playVibration(vibrationName), services.logError);
  }
}
