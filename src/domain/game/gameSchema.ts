import * as z from 'zod';

import { type ClockEvent, getPressEvents } from '../clock/clockEvent';
import { instantSchema } from '../input/instantSchema';
import { controlSnapshotSchema } from '../time-control/timeControlSchema';
import { type Game, GAME_RESULTS, TERMINATIONS } from './game';
import { normalizePlayerName } from './playerName';
import { getPlySide, SIDES } from './side';

const side = z.enum(SIDES);
const durationMs = z.int().min(0);

/** `time` is the schema of the values that an imported game may lack. */
export function createClockEventSchema<Time extends z.ZodType<number | null>>(time: Time) {
  return z.discriminatedUnion('type', [
    z.object({
      type: z.literal('press'),
      t: time,
      side,
      clockMs: time,
      thinkMs: time,
      bonusMs: durationMs,
      periodAddedMs: durationMs,
    }),
    z.object({
      type: z.enum(['pause', 'flag']),
      t: time,
      side,
      clockMs: durationMs,
      thinkMs: time,
    }),
    z.object({ type: z.literal('resume'), t: durationMs, side, clockMs: durationMs }),
    z.object({
      type: z.literal('adjust'),
      t: durationMs,
      side,
      clockMs: durationMs,
      deltaMs: z.int(),
    }),
  ]);
}

function hasAlternatingPresses(events: readonly ClockEvent[]): boolean {
  return getPressEvents(events).every((press, plyIndex) => press.side === getPlySide(plyIndex));
}

const dateSchema = z.union([instantSchema, z.iso.date()]).nullable();
const nameSchema = z.string().overwrite(normalizePlayerName);

/** Accepts every game that the app can store. The legality of `sanMoves` needs a replay. */
export const gameSchema = z.object({
  id: z.string().min(1),
  startedAt: dateSchema,
  endedAt: dateSchema,
  whiteName: nameSchema,
  blackName: nameSchema,
  controlSnapshot: controlSnapshotSchema.extend({ createdAt: instantSchema }).nullable(),
  result: z.enum(GAME_RESULTS),
  termination: z.enum(TERMINATIONS),
  sanMoves: z.array(z.string()),
  events: z.array(createClockEventSchema(durationMs.nullable())).refine(hasAlternatingPresses),
  note: z.string(),
  importedTags: z.object({ event: z.string(), site: z.string(), round: z.string() }).nullable(),
}) satisfies z.ZodType<Game>;
