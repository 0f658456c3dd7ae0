import * as z from 'zod';

import {
  MAX_CLOCK_MS,
  MAX_CONTROL_NAME_LENGTH,
  MAX_INC_MS,
  MAX_PERIOD_COUNT,
  MIN_CLOCK_MS,
  type Period,
  type TimeControl,
  TIMING_MODES,
} from './timeControl';

export const controlNameSchema = z.string().trim().min(1).max(MAX_CONTROL_NAME_LENGTH);
export const baseMsSchema = z.int().min(MIN_CLOCK_MS).max(MAX_CLOCK_MS);
/** A period may add no time and change only the increment. */
export const addedMsSchema = z.int().min(0).max(MAX_CLOCK_MS);
export const incMsSchema = z.int().min(0).max(MAX_INC_MS);

function hasAscendingMoveNumbers(periods: readonly Period[]): boolean {
  return periods.every(
    (period, index) => period.afterMoveNumber > (periods[index - 1]?.afterMoveNumber ?? 0),
  );
}

const sideControlSchema = z.object({
  baseMs: baseMsSchema,
  mode: z.enum(TIMING_MODES),
  incMs: incMsSchema,
  additionalPeriods: z
    .array(z.object({ afterMoveNumber: z.int(), addedMs: addedMsSchema, incMs: incMsSchema }))
    .max(MAX_PERIOD_COUNT - 1)
    .refine(hasAscendingMoveNumbers),
});

/** A control that the editor can save and the clock can run. */
export const customControlSchema = z.object({
  id: z.string().min(1),
  name: controlNameSchema,
  white: sideControlSchema,
  black: sideControlSchema,
  isPreset: z.literal(false),
  isTournamentStart: z.boolean(),
  createdAt: z.iso.datetime(),
}) satisfies z.ZodType<TimeControl>;

/** Imported online games can have no base time, as in 0+1. */
const snapshotSideSchema = sideControlSchema.extend({ baseMs: addedMsSchema });

/** The control of a saved game: custom, preset or imported. */
export const controlSnapshotSchema = customControlSchema.extend({
  name: z.string().max(MAX_CONTROL_NAME_LENGTH),
  white: snapshotSideSchema,
  black: snapshotSideSchema,
  isPreset: z.boolean(),
}) satisfies z.ZodType<TimeControl>;
