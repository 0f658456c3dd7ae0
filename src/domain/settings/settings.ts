import * as z from 'zod';

export const LAYOUTS = ['portrait', 'landscape', 'auto'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const MAX_LOW_TIME_SEC = 600;

/** Each field falls back to its default on its own, so one invalid value resets nothing else. */
const settingsSchema = z.object({
  sound: z.boolean().catch(true),
  vibration: z.boolean().catch(true),
  /** 0 turns the low-time alert off. */
  lowTimeSec: z.int().min(0).max(MAX_LOW_TIME_SEC).catch(20),
  colorBlind: z.boolean().catch(false),
  voice: z.boolean().catch(false),
  paceHint: z.boolean().catch(false),
  faceId: z.string().catch('digital'),
  /** Null follows the device. */
  language: z.string().nullable().catch(null),
  layout: z.enum(LAYOUTS).catch('auto'),
  theme: z.enum(THEME_PREFERENCES).catch('system'),

  // Choices that screens restore on the next launch.
  lastControlId: z.string().nullable().catch(null),
  playerNames: z.object({ white: z.string(), black: z.string() }).catch({ white: '', black: '' }),
  isBoardOpen: z.boolean().catch(false),
  /** Null selects the most frequent player. */
  insightsPlayerKey: z.string().nullable().catch(null),
  lastBackupAt: z.iso.datetime().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS = settingsSchema.parse({});

export function parseSettings(storedValue: unknown): Settings {
  return settingsSchema.catch(DEFAULT_SETTINGS).parse(storedValue);
}
