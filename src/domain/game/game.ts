import { parseISO } from 'date-fns/parseISO';

import type { ClockEvent } from '../clock/clockEvent';
import type { TimeControl } from '../time-control/timeControl';
import { type BySide, getOpponent, type Side } from './side';

export const GAME_RESULTS = ['1-0', '0-1', '1/2-1/2', '*'] as const;
export type GameResult = (typeof GAME_RESULTS)[number];

/** `draw` is a draw by agreement. `unknown` is for a result whose cause was not recorded. */
export const TERMINATIONS = [
  'flag',
  'checkmate',
  'resign',
  'draw',
  'stalemate',
  'insufficientMaterial',
  'threefoldRepetition',
  'fivefoldRepetition',
  'fiftyMoves',
  'seventyFiveMoves',
  'abandoned',
  'unknown',
] as const;
export type Termination = (typeof TERMINATIONS)[number];

export interface GameOutcome {
  result: GameResult;
  termination: Termination;
}

/** The PGN tags kept from an imported game. An absent tag is an empty string. */
export interface ImportedTags {
  event: string;
  site: string;
  round: string;
}

/** The stored facts of a game. Everything else is derived from them. */
export interface Game extends GameOutcome {
  id: string;
  /** An ISO instant. An imported game may have only a date (`2023-04-09`), or null. */
  startedAt: string | null;
  endedAt: string | null;
  /** Empty for an unnamed player. */
  whiteName: string;
  blackName: string;
  /** Null when an imported game's control is unknown. */
  controlSnapshot: TimeControl | null;
  /** Legal moves from the initial position. They pair with the presses of `events` by ply. */
  sanMoves: readonly string[];
  events: readonly ClockEvent[];
  note: string;
  /** Null for a game played on this clock. */
  importedTags: ImportedTags | null;
}

export function getPlayerNames(game: Pick<Game, 'whiteName' | 'blackName'>): BySide<string> {
  return { white: game.whiteName, black: game.blackName };
}

export function getWinner(result: GameResult): Side | null {
  if (result === '1-0') return 'white';
  if (result === '0-1') return 'black';
  return null;
}

export function getWinResult(winner: Side): GameResult {
  return winner === 'white' ? '1-0' : '0-1';
}

/** Returns the points of `side` (1, 0.5 or 0), or null for an unfinished game. */
export function getScore(result: GameResult, side: Side): number | null {
  if (result === '*') return null;
  if (result === '1/2-1/2') return 0.5;
  return getWinner(result) === side ? 1 : 0;
}

/** Returns the side whose flag fell, whatever the result. */
export function getFlaggedSide(game: Pick<Game, 'events' | 'result' | 'termination'>): Side | null {
  const flagEvent = game.events.findLast((event) => event.type === 'flag');
  if (flagEvent) {
    return flagEvent.side;
  }
  const winner = getWinner(game.result);
  return game.termination === 'flag' && winner !== null ? getOpponent(winner) : null;
}

export function hasTimeOfDay(startedAt: string): boolean {
  return startedAt.includes('T');
}

/** Converts `startedAt` to epoch milliseconds. A date without a time maps to local noon. */
export function getStartEpochMs(startedAt: string): number {
  return hasTimeOfDay(startedAt) ? Date.parse(startedAt) : parseISO(`${startedAt}T12:00`).getTime();
}
