import { useStore } from 'zustand';

import type { GameRecord } from '../../domain/game/gameRecord';
import type { LiveGame } from '../../domain/live-game/liveGame';
import { useAppRuntime } from '../useAppRuntime';
import { getGameInProgress, type LiveGameActions, type LiveGameState } from './liveGameStore';

function useLiveGameState<Value>(selectValue: (state: LiveGameState) => Value): Value {
  return useStore(useAppRuntime().liveGameStore, selectValue);
}

/** The value changes on events only, never on a tick. */
export function useLiveGame(): LiveGame | null {
  return useLiveGameState((state) => state.game);
}

/** Returns the game that has started and not ended, which includes a restored draft. */
export function useGameInProgress(): LiveGame | null {
  return useLiveGameState(getGameInProgress);
}

export function useLiveGameActions(): LiveGameActions {
  return useLiveGameState((state) => state.actions);
}

/** Returns whether the game in progress is not being saved. */
export function useHasDraftFailed(): boolean {
  return useLiveGameState((state) => state.hasDraftFailed);
}

/** Returns whether a finished game could not be written to the diary. */
export function useHasSaveFailed(): boolean {
  return useLiveGameState((state) => state.hasSaveFailed);
}

/** Returns the version of a finished game that is waiting to be written to the diary. */
export function useUnsavedRecord(gameId: string): GameRecord | undefined {
  return useLiveGameState((state) => state.unsavedRecords.find(({ game }) => game.id === gameId));
}
