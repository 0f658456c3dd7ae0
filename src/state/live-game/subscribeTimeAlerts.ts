import {
  type ClockSample,
  getNextAlertAtMs,
  listDueAlerts,
  sampleClock,
  type TimeAlert,
} from '../../domain/live-game/timeAlerts';
import { createAnnouncer } from './createAnnouncer';
import type { LiveGameContext } from './liveGameContext';
import type { LiveGameStore } from './liveGameStore';
import { playFeedback } from './playFeedback';

/** Plays the low-time alert and the announcements while the clock runs in the foreground. */
export function subscribeTimeAlerts(store: LiveGameStore, context: LiveGameContext): void {
  const { appState, timeSource } = context.services;
  const announcer = createAnnouncer(context);
  let lastSample: ClockSample | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function playAlert(alert: TimeAlert) {
    if (alert.type === 'lowTime') {
      playFeedback(context, 'lowTime', 'lowTime');
    } else {
      announcer.announceTime(alert);
    }
  }

  /** Samples the clock, schedules the next sample, and returns the alerts that became due. */
  function updateSample(): TimeAlert[] {
    clearTimeout(timeoutId);
    const clock = store.getState().game?.clock;
    const nowMs = timeSource.getMonotonicMs();
    const { lowTimeSec } = context.getSettings();
    const previousSample = lastSample;
    lastSample = clock ? sampleClock(previousSample, clock, nowMs, lowTimeSec) : null;
    if (lastSample === null || clock?.status !== 'running' || !appState.isForeground()) {
      announcer.cancelAnnouncement();
      return [];
    }
    const nextAlertAtMs = getNextAlertAtMs(clock, lastSample, lowTimeSec);
    if (nextAlertAtMs !== null) {
      timeoutId = setTimeout(playDueAlerts, Math.ceil(nextAlertAtMs - nowMs));
    }
    return previousSample === null ? [] : listDueAlerts(previousSample, lastSample, lowTimeSec);
  }

  function playDueAlerts() {
    updateSample().forEach(playAlert);
  }

  store.subscribe(({ game }, { game: previousGame }) => {
    if (game?.id !== previousGame?.id) {
      lastSample = null;
    }
    if (game?.clock !== previousGame?.clock) {
      playDueAlerts();
    }
  });
  // The returned alerts became due in the background and are dropped.
  appState.subscribe(updateSample);
}
