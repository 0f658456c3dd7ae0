import { createGameRecord } from '../../domain/game/gameRecord';
import { restoreGame } from '../../domain/live-game/draft';
import { readDraft } from '../../storage/draftRepository';
import type { LiveGameContext } from './liveGameContext';
import { createLiveGameStore, type LiveGameStore, type RecoveredState } from './liveGameStore';
import { subscribeCalls } from './subscribeCalls';
import { subscribeFeedback } from './subscribeFeedback';
import { subscribeFlagTimer } from './subscribeFlagTimer';
import { subscribeKeepAwake } from './subscribeKeepAwake';
import { subscribePersistence } from './subscribePersistence';
import { subscribeTimeAlerts } from './subscribeTimeAlerts';

/** An unreadable draft is logged and skipped, so that it cannot block the launch. */
async function recoverState({ database, services }: LiveGameContext): Promise<RecoveredState> {
  const { logError, timeSource } = services;
  try {
    const draft = await readDraft(database);
    return {
      game: draft?.snapshot
        ? restoreGame(draft.snapshot, timeSource.getMonotonicMs(), timeSource.getEpochMs())
        : null,
      unsavedRecords: draft?.unsavedGames.map(createGameRecord) ?? [],
    };
  } catch (error) {
    logError(error);
    return { game: null, unsavedRecords: [] };
  }
}

/** Creates the store from the draft and connects its subscribers for the life of the process. */
export async function openLiveGameStore(context: LiveGameContext): Promise<LiveGameStore> {
  const store = createLiveGameStore(context.services, await recoverState(context));
  subscribeFlagTimer(store, context);
  subscribePersistence(store, context);
  subscribeKeepAwake(store, context);
  subscribeFeedback(store, context);
  subscribeTimeAlerts(store, context);
  subscribeCalls(store, context);
  return store;
}
