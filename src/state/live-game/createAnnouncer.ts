import type { TFunction } from 'i18next';

import { MINUTE_MS } from '../../domain/clock/duration';
import { MAX_ALERT_DELAY_MS, type TimeAlert } from '../../domain/live-game/timeAlerts';
import { createI18n } from '../../i18n/createI18n';
import { resolveLanguage } from '../../i18n/resolveLanguage';
import type { LiveGameContext } from './liveGameContext';
import { runEffect } from './runEffect';

interface Announcer {
  /** Does nothing unless the user has Pro and the voice setting is on. */
  announceTime: (alert: TimeAlert) => void;
  cancelAnnouncement: () => void;
}

/** Names the color and never the player, because a voice may run on the network. */
function getAnnouncementText(t: TFunction, { side, thresholdMs }: TimeAlert): string {
  return thresholdMs < MINUTE_MS
    ? t(`voice.${side}.tenSeconds`)
    : t(`voice.${side}.minutes`, {
        count: thresholdMs / MINUTE_MS,
        // Escaping adds bidirectional control characters, which are only for display.
        interpolation: { escapeValue: false },
      });
}

export function createAnnouncer({ services, getSettings, isPro }: LiveGameContext): Announcer {
  const { audio, locale, logError, speech, timeSource } = services;
  let currentAlert: TimeAlert | null = null;

  async function speakAlert(alert: TimeAlert) {
    const expiresAtMs = timeSource.getMonotonicMs() + MAX_ALERT_DELAY_MS;
    const language = resolveLanguage(getSettings().language, locale.getLanguageTags());
    const text = getAnnouncementText(createI18n(language).t, alert);
    const hasVoice = await speech.speakText(text, language.tag);
    if (!hasVoice && alert === currentAlert && timeSource.getMonotonicMs() <= expiresAtMs) {
      await audio.playSound('announcement');
    }
  }

  return {
    announceTime(alert) {
      if (isPro() && getSettings().voice) {
        currentAlert = alert;
        runEffect(() => speakAlert(alert), logError);
      }
    },
    cancelAnnouncement() {
      if (currentAlert !== null) {
        currentAlert = null;
        runEffect(speech.stopSpeaking, logError);
      }
    },
  };
}
