import type { Side } from '../game/side';

/**
 * The end of a turn. The Nth press belongs to the Nth ply. `Time` includes null only in imported
 * games, where a reading may be missing.
 */
export interface PressEvent<Time = number | null> {
  type: 'press';
  /** Milliseconds since the game started, pauses included. */
  t: Time;
  side: Side;
  /** Remaining time after the press, including `bonusMs` and `periodAddedMs`. */
  clockMs: Time;
  /** Duration of the turn, pauses excluded. 0 for the untimed first move. */
  thinkMs: Time;
  bonusMs: number;
  /** Time of the period that this press opens, otherwise 0. */
  periodAddedMs: number;
}

/** The clock of `side` stopped in the middle of a turn that had lasted `thinkMs`. */
export interface StopEvent<Time = number | null> {
  type: 'pause' | 'flag';
  t: Time;
  side: Side;
  clockMs: number;
  thinkMs: Time;
}

/** The clock of `side` began to run without a press: at the start or after a pause. */
interface ResumeEvent {
  type: 'resume';
  t: number;
  side: Side;
  clockMs: number;
}

/** The remaining time of `side` changed by `deltaMs` to `clockMs`. */
interface AdjustEvent {
  type: 'adjust';
  t: number;
  side: Side;
  clockMs: number;
  deltaMs: number;
}

export type ClockEvent<Time = number | null> =
  PressEvent<Time> | StopEvent<Time> | ResumeEvent | AdjustEvent;

/** Returns the presses in ply order. */
export function getPressEvents<Time>(events: readonly ClockEvent<Time>[]): PressEvent<Time>[] {
  return events.filter((event) => event.type === 'press');
}

/** Returns the remaining time at the instant of `press`, before any time was credited. */
export function getRemainingAtPressMs(press: PressEvent): number | null {
  if (press.clockMs === null) {
    return null;
  }
  const beforeBonusMs = Math.max(0, press.clockMs - press.bonusMs);
  // In an imported game, the move may already have used some of the period's time.
  return beforeBonusMs > press.periodAddedMs ? beforeBonusMs - press.periodAddedMs : beforeBonusMs;
}
