import { type BoardMove, replayMoves } from './buildMoves';
import { type BySide, mapSides, type Side } from './side';
import {
  buildTimeline,
  getFinalClockMs,
  getStartClockMs,
  type TimedGame,
  type TimelineEntry,
} from './timeline';

const MAX_FRAME_DURATION_MS = 3_000;
const UNTIMED_FRAME_DURATION_MS = 1_000;

/** The game at the instant of a press. Frame N follows ply N, and frame 0 is the start. */
export interface ReplayFrame {
  /** Undefined in frame 0. */
  entry: TimelineEntry | undefined;
  /** Undefined in frame 0 and after a press without a recorded move. */
  move: BoardMove | undefined;
  clocksMs: BySide<number | null>;
  /** The side to move; null in the last frame. */
  activeSide: Side | null;
  /** How long playback shows this frame: the next think, capped at 3 s. */
  durationMs: number;
}

/** Returns both clocks at the start and after each press. A missing reading is null. */
export function listClockReadings(game: TimedGame): BySide<number | null>[] {
  let clocksMs = mapSides((side) => getStartClockMs(game, side));
  const readings = [clocksMs];
  for (const event of game.events) {
    clocksMs = { ...clocksMs, [event.side]: event.clockMs };
    if (event.type === 'press') {
      readings.push(clocksMs);
    }
  }
  return readings;
}

/** The last frame has the clocks at the end of the game, so it shows a fallen flag. */
export function buildReplayFrames(game: TimedGame): ReplayFrame[] {
  const timeline = buildTimeline(game);
  const moves = replayMoves(game.sanMoves);
  const finalClocksMs = mapSides((side) => getFinalClockMs(game, side));
  const readings = listClockReadings(game).slice(0, timeline.length);
  return Array.from({ length: timeline.length + 1 }, (_, frameIndex) => {
    const nextEntry = timeline[frameIndex];
    return {
      entry: timeline[frameIndex - 1],
      move: moves[frameIndex - 1],
      clocksMs: readings[frameIndex] ?? finalClocksMs,
      activeSide: nextEntry?.side ?? null,
      durationMs: Math.min(nextEntry?.thinkMs ?? UNTIMED_FRAME_DURATION_MS, MAX_FRAME_DURATION_MS),
    };
  });
}
