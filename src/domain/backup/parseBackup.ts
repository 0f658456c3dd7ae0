import * as z from 'zod';

import { budgetSchema } from '../coaching/budget';
import type { GameRecord } from '../game/gameRecord';
import { instantSchema } from '../input/instantSchema';
import { customControlSchema } from '../time-control/timeControlSchema';
import { type Backup, BACKUP_SCHEMA_VERSION, BackupError, type ReportProgress } from './backup';
import { parseBackupGame } from './backupGame';
import { parseJsonOutline, parseJsonRange } from './jsonOutline';
import { validateValue } from './validateValue';

const PREFIX_SIZE_BYTES = 4_096;
/** The share of the work that the outline takes. */
const OUTLINE_PROGRESS = 0.3;

/** The fields that identify a backup. Every later version must keep them. */
const signatureSchema = z.object({ schemaVersion: z.json(), games: z.array(z.unknown()) });
const versionSchema = z.int().min(1);

const byteRangesSchema = z.array(z.tuple([z.int(), z.int()]));
const outlineSchema = z.object({
  exportedAt: instantSchema,
  controls: byteRangesSchema,
  budgets: byteRangesSchema,
  games: byteRangesSchema,
});
const controlSchema = customControlSchema.extend({ createdAt: instantSchema });

/** Rejects a file that is not a JSON object without scanning it. */
function checkPrefix(bytes: Uint8Array): void {
  const prefix = new TextDecoder().decode(bytes.subarray(0, PREFIX_SIZE_BYTES)).trimStart();
  if (!prefix.startsWith('{')) {
    throw new BackupError(prefix === '' ? 'empty' : 'foreign');
  }
}

function checkSignature(outline: unknown): void {
  const signature = signatureSchema.safeParse(outline);
  if (!signature.success) {
    throw new BackupError('foreign', { cause: signature.error });
  }
  const version = validateValue(versionSchema, signature.data.schemaVersion, 'schemaVersion');
  if (version > BACKUP_SCHEMA_VERSION) {
    throw new BackupError('newer');
  }
}

function checkUniqueIds(items: readonly { id: string }[], listName: string): void {
  const ids = new Set<string>();
  for (const [index, { id }] of items.entries()) {
    if (ids.has(id)) {
      throw new BackupError('invalid', { path: `${listName}[${index}].id` });
    }
    ids.add(id);
  }
}

/** Validates a whole backup file. It rejects with a `BackupError` that names the cause. */
export async function parseBackup(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<Backup> {
  checkPrefix(bytes);
  const outlineValue = await parseJsonOutline(bytes, (progress) =>
    reportProgress(progress * OUTLINE_PROGRESS),
  );
  checkSignature(outlineValue);
  const outline = validateValue(outlineSchema, outlineValue);

  const controls = outline.controls.map((range, index) =>
    validateValue(controlSchema, parseJsonRange(bytes, range), `controls[${index}]`),
  );
  const budgets = outline.budgets.map((range, index) =>
    validateValue(budgetSchema, parseJsonRange(bytes, range), `budgets[${index}]`),
  );
  const records: GameRecord[] = [];
  for (const [index, range] of outline.games.entries()) {
    records.push(parseBackupGame(parseJsonRange(bytes, range), `games[${index}]`));
    const gameProgress = records.length / outline.games.length;
    await reportProgress(OUTLINE_PROGRESS + gameProgress * (1 - OUTLINE_PROGRESS));
  }

  const games = records.map((record) => record.game);
  checkUniqueIds(controls, 'controls');
  checkUniqueIds(budgets, 'budgets');
  checkUniqueIds(games, 'games');
  return { exportedAt: outline.exportedAt, records, controls, budgets };
}
