import type { GameRecord } from '../../domain/game/gameRecord';
import { createDraft } from '../../domain/live-game/draft';
import type { SqlExecutor } from '../../services/database';
import { writeDraft } from '../../storage/draftRepository';
import { saveGame } from '../../storage/games/gameRepository';
import { coalesceCalls } from './coalesceCalls';
import type { LiveGameContext } from './liveGameContext';
import { getGameInProgress, type LiveGameState, type LiveGameStore } from './liveGameStore';

const DRAFT_INTERVAL_MS = 2_000;

function isClockRunning({ game }: LiveGameState): boolean {
  return game?.clock.status === 'running';
}

function isSavePending({ unsavedRecords, hasSaveFailed }: LiveGameState): boolean {
  return unsavedRecords.length > 0 && !hasSaveFailed;
}

/**
 * Writes finished games and the draft. A finished game leaves the draft only in the transaction
 * that puts it in the diary, and every draft write retries a failed save first.
 */
export function subscribePersistence(store: LiveGameStore, context: LiveGameContext): void {
  const { database, services } = context;
  let intervalId: ReturnType<typeof setInterval> | undefined;

  function listUnsavedRecords(savedRecords: readonly GameRecord[]): GameRecord[] {
    return store.getState().unsavedRecords.filter((record) => !savedRecords.includes(record));
  }

  function writeCurrentDraft(executor: SqlExecutor, savedRecords: readonly GameRecord[]) {
    const unsavedGames = listUnsavedRecords(savedRecords).map((record) => record.game);
    const nowMs = services.timeSource.getMonotonicMs();
    return writeDraft(executor, createDraft(store.getState().game, unsavedGames, nowMs));
  }

  /** Resolves to whether the transaction was committed. */
  async function saveRecordsWithDraft(records: readonly GameRecord[]): Promise<boolean> {
    try {
      await database.runTransaction(async (transaction) => {
        for (const record of records) {
          await saveGame(transaction, record);
        }
        await writeCurrentDraft(transaction, records);
      });
    } catch (error) {
      services.logError(error);
      store.setState({ hasSaveFailed: true });
      return false;
    }
    context.onRecordsSaved(records);
    const unsavedRecords = listUnsavedRecords(records);
    store.setState({ unsavedRecords, hasSaveFailed: false, hasDraftFailed: false });
    return true;
  }

  async function saveDraft() {
    try {
      await writeCurrentDraft(database, []);
      store.setState({ hasDraftFailed: false });
    } catch (error) {
      services.logError(error);
      store.setState({ hasDraftFailed: true });
    }
  }

  const requestWrite = coalesceCalls(async () => {
    const records = store.getState().unsavedRecords;
    const isDraftWritten = records.length > 0 && (await saveRecordsWithDraft(records));
    if (!isDraftWritten) {
      await saveDraft();
    }
  });

  store.subscribe((state, previousState) => {
    if (getGameInProgress(state) !== getGameInProgress(previousState) || isSavePending(state)) {
      requestWrite();
    }
    if (!isClockRunning(state)) {
      clearInterval(intervalId);
    } else if (!isClockRunning(previousState)) {
      intervalId = setInterval(requestWrite, DRAFT_INTERVAL_MS);
    }
  });
  // The system suspends timers in the background and may end the process there.
  services.appState.subscribe(() => {
    const state = store.getState();
    if (isClockRunning(state) || state.hasSaveFailed || state.hasDraftFailed) {
      requestWrite();
    }
  });
  if (isSavePending(store.getState())) {
    requestWrite();
  }
}
