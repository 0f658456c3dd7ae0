import { getActiveSide, getDeadlineMs } from '../../domain/clock/clockState';
import { getOpponent } from '../../domain/game/side';
import { MAX_ALERT_DELAY_MS } from '../../domain/live-game/timeAlerts';
import type { LiveGameContext } from './liveGameContext';
import type { LiveGameStore } from './liveGameStore';
import { playFeedback } from './playFeedback';
import { runEffect } from './runEffect';

/** Sounds and vibrates for each accepted press, and for a flag that falls in the foreground. */
export function subscribeFeedback(store: LiveGameStore, context: LiveGameContext): void {
  const { appState, audio, logError, timeSource } = context.services;

  if (store.getState().game !== null) {
    runEffect(audio.prepareSounds, logError);
  }

  store.subscribe(({ game, lastCommand }, { game: previousGame }) => {
    if (game === null || game.clock === previousGame?.clock) {
      return;
    }
    const { clock } = game;
    if (game.id !== previousGame?.id) {
      runEffect(audio.prepareSounds, logError);
    } else if (clock.status === 'flagged') {
      const delayMs = timeSource.getMonotonicMs() - getDeadlineMs(clock);
      if (appState.isForeground() && delayMs <= MAX_ALERT_DELAY_MS) {
        playFeedback(context, 'flag', 'flag');
      }
    } else if (lastCommand?.type === 'press' || lastCommand?.type === 'move') {
      playFeedback(context, `${getOpponent(getActiveSide(clock))}Press`, 'press');
    }
  });
}
