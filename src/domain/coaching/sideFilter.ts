import * as z from 'zod';

import { SIDES } from '../game/side';
import { CATEGORIES } from '../time-control/category';

const sideFilterSchema = z
  .object({
    /** Null matches everyone, unnamed players included. */
    playerKey: z.string().nullable(),
    opponentKey: z.string(),
    side: z.enum(SIDES),
    category: z.enum(CATEGORIES).nullable(),
    openingFamily: z.string(),
    openingVariation: z.string(),
    /** Inclusive. */
    startMs: z.number(),
    /** Exclusive. */
    endMs: z.number(),
    /** Matches the sides that completed this run of ten moves. */
    segmentIndex: z.int().min(0),
    gameIds: z.array(z.string()),
    /** Matches the sides that have this value. */
    requirement: z.enum(['score', 'verdict', 'timeTroubleScore', 'move40']),
  })
  .partial();

/** Selects sides of games. A figure and the list of games behind it use the same filter. */
export type SideFilter = z.infer<typeof sideFilterSchema>;

export function serializeSideFilter(filter: SideFilter): string {
  return JSON.stringify(filter);
}

/** Returns null when `text` is not a serialized filter, as in a mistyped link. */
export function parseSideFilter(text: string): SideFilter | null {
  try {
    return sideFilterSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
