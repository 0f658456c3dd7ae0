import { type ClockEvent, getPressEvents, type StopEvent } from '../clock/clockEvent';
import { getInitialMs } from '../time-control/timeControl';
import type { Game } from './game';
import { getMoveNumber, getPlySide, type Side } from './side';

/** The fields of a game from which its times are derived. */
export type TimedGame = Pick<Game, 'controlSnapshot' | 'events' | 'sanMoves'>;

/** One ply as the clock and the move list record it. Listing these replays no move. */
export interface TimelineEntry {
  /** One-based. */
  ply: number;
  side: Side;
  moveNumber: number;
  /** Null for a press without a recorded move. */
  san: string | null;
  /** Null for the untimed first move, a move without a press and a missing reading. */
  thinkMs: number | null;
  clockAfterMs: number | null;
}

export type TimedEntry = TimelineEntry & { thinkMs: number };

export function buildTimeline(game: TimedGame): TimelineEntry[] {
  const presses = getPressEvents(game.events);
  const plyCount = Math.max(presses.length, game.sanMoves.length);
  return Array.from({ length: plyCount }, (_, plyIndex) => {
    const press = presses[plyIndex];
    const isUntimed = plyIndex === 0 && press?.thinkMs === 0;
    return {
      ply: plyIndex + 1,
      side: getPlySide(plyIndex),
      moveNumber: getMoveNumber(plyIndex),
      san: game.sanMoves[plyIndex] ?? null,
      thinkMs: isUntimed ? null : (press?.thinkMs ?? null),
      clockAfterMs: press?.clockMs ?? null,
    };
  });
}

export function hasThinkTime(entry: TimelineEntry): entry is TimedEntry {
  return entry.thinkMs !== null;
}

/** Returns the last pause or flag after the last press: the turn during which the game ended. */
export function findUnfinishedTurn(events: readonly ClockEvent[]): StopEvent | null {
  const event = events.findLast(({ type }) => type !== 'adjust' && type !== 'resume');
  return event?.type === 'pause' || event?.type === 'flag' ? event : null;
}

/** Returns the time of `side` when the clock first ran, or null when the control is unknown. */
export function getStartClockMs(game: TimedGame, side: Side): number | null {
  let clockMs = game.controlSnapshot && getInitialMs(game.controlSnapshot, side);
  for (const event of game.events) {
    if (event.type !== 'adjust') break;
    if (event.side === side) clockMs = event.clockMs;
  }
  return clockMs;
}

/** Returns the time of `side` when the game ended, or null when its last reading is missing. */
export function getFinalClockMs(game: TimedGame, side: Side): number | null {
  const lastEvent = game.events.findLast((event) => event.side === side);
  return lastEvent ? lastEvent.clockMs : getStartClockMs(game, side);
}
