import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Game } from '../../domain/game/game';
import { type GameRecord, summarizeBoard } from '../../domain/game/gameRecord';
import { applyGameAction, type GameCommand } from '../../domain/live-game/applyGameAction';
import { buildFinishedGame } from '../../domain/live-game/finishedGame';
import {
  createLiveGame,
  type GameOrigin,
  type GameSetup,
  isInProgress,
  type LiveGame,
} from '../../domain/live-game/liveGame';
import { createRematch } from '../../domain/live-game/rematch';
import { reopenGame } from '../../domain/live-game/reopenGame';
import type { Services } from '../../services/services';

export interface LiveGameActions {
  /** Sets up a ready clock. A game in progress is first saved to the diary as abandoned. */
  startGame: (setup: GameSetup) => void;
  /** Applies `command` at the monotonic `timestampMs`, which defaults to now. */
  dispatchCommand: (command: GameCommand, timestampMs?: number) => void;
  /** Saves the game in progress to the diary without a result. */
  abandonGame: () => void;
  /** Removes the game from the clock without saving it. */
  discardGame: () => void;
  /** `savedGame` is the diary entry of the finished game. */
  startRematch: (savedGame: Game) => void;
  takeBackEnding: (savedGame: Game) => void;
  /** Queues `record` for the diary. It stays in `unsavedRecords` until a write succeeds. */
  saveRecord: (record: GameRecord) => void;
  retrySave: () => void;
}

export interface LiveGameState {
  game: LiveGame | null;
  unsavedRecords: readonly GameRecord[];
  /** Whether the last attempt to write `unsavedRecords` failed. */
  hasSaveFailed: boolean;
  /** Whether the last attempt to write the draft failed. */
  hasDraftFailed: boolean;
  /** The command that produced `game`, or null when no command did. */
  lastCommand: GameCommand | null;
  actions: LiveGameActions;
}

export type LiveGameStore = StoreApi<LiveGameState>;
export type RecoveredState = Pick<LiveGameState, 'game' | 'unsavedRecords'>;

export function getGameInProgress({ game }: LiveGameState): LiveGame | null {
  return game !== null && isInProgress(game) ? game : null;
}

/** Creates the store without side effects. `openLiveGameStore` adds the subscribers. */
export function createLiveGameStore(
  { timeSource, createId }: Pick<Services, 'timeSource' | 'createId'>,
  recoveredState: RecoveredState,
): LiveGameStore {
  return createStore<LiveGameState>((set, get) => {
    function createOrigin(): GameOrigin {
      const epochOffsetMs = Math.round(timeSource.getEpochMs() - timeSource.getMonotonicMs());
      return { id: createId(), epochOffsetMs };
    }

    function replaceGame(game: LiveGame | null) {
      set({ game, lastCommand: null });
    }

    function replaceFinishedGame(gameId: string, getNextGame: (game: LiveGame) => LiveGame) {
      const { game } = get();
      if (game?.id === gameId && game.outcome !== null) {
        replaceGame(getNextGame(game));
      }
    }

    function enqueueRecord(record: GameRecord): Partial<LiveGameState> {
      const otherRecords = get().unsavedRecords.filter(({ game }) => game.id !== record.game.id);
      return { unsavedRecords: [...otherRecords, record], hasSaveFailed: false };
    }

    function dispatchCommand(command: GameCommand, timestampMs = timeSource.getMonotonicMs()) {
      const previousGame = get().game;
      const game = previousGame && applyGameAction(previousGame, { ...command, timestampMs });
      if (game === null || game === previousGame) {
        return;
      }
      const finishedGame = buildFinishedGame(game);
      if (finishedGame !== null) {
        const record = { game: finishedGame, board: summarizeBoard(game.moves) };
        set({ game, lastCommand: command, ...enqueueRecord(record) });
      } else if (game.outcome === null) {
        set({ game, lastCommand: command });
      } else {
        replaceGame(null);
      }
    }

    function abandonGame() {
      dispatchCommand({ type: 'end', outcome: { result: '*', termination: 'abandoned' } });
      // A fallen flag prevails over `end`, and only `confirmFlag` finishes that game.
      dispatchCommand({ type: 'confirmFlag' });
    }

    return {
      ...recoveredState,
      hasSaveFailed: false,
      hasDraftFailed: false,
      lastCommand: null,
      actions: {
        startGame(setup) {
          abandonGame();
          replaceGame(createLiveGame(setup, createOrigin()));
        },
        dispatchCommand,
        abandonGame,
        discardGame: () => replaceGame(null),
        startRematch: (savedGame) =>
          replaceFinishedGame(savedGame.id, (game) =>
            createRematch(game, savedGame, createOrigin()),
          ),
        takeBackEnding: (savedGame) =>
          replaceFinishedGame(savedGame.id, (game) =>
            reopenGame(game, savedGame, timeSource.getMonotonicMs()),
          ),
        saveRecord: (record) => set(enqueueRecord(record)),
        retrySave: () => set({ hasSaveFailed: false }),
      },
    };
  });
}
