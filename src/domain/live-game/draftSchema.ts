import * as z from 'zod';

import type { Game } from '../game/game';
import { createClockEventSchema, gameSchema } from '../game/gameSchema';
import { SIDES } from '../game/side';
import { controlSnapshotSchema } from '../time-control/timeControlSchema';
import { UNDO_STEPS } from './liveGame';

const side = z.enum(SIDES);
const wholeNumber = z.int().min(0);

const snapshotSchema = z.object({
  id: z.string(),
  names: z.record(side, z.string()),
  note: z.string(),
  undoStack: z.array(z.enum(UNDO_STEPS)).readonly(),
  nearSide: side,
  priorPoints: z.record(side, z.number()),
  startEpochMs: z.int(),
  sanMoves: z.array(z.string()),
  clock: z.object({
    control: controlSnapshotSchema,
    pressCount: wholeNumber,
    turnStartRemainingMs: z.record(side, wholeNumber),
    priorThinkMs: wholeNumber,
    events: z.array(createClockEventSchema(wholeNumber)).readonly(),
  }),
});

/** A paused game. It holds no monotonic timestamp, because monotonic time resets on reboot. */
export type GameSnapshot = z.infer<typeof snapshotSchema>;

/** Everything that the process would lose if it died now. */
export interface Draft {
  snapshot: GameSnapshot | null;
  /** Finished games that are not in the diary yet. */
  unsavedGames: readonly Game[];
}

export const draftSchema = z.object({
  snapshot: snapshotSchema.nullable(),
  unsavedGames: z.array(gameSchema),
}) satisfies z.ZodType<Draft>;
