import type { Budget } from '../coaching/budget';
import type { GameRecord } from '../game/gameRecord';
import type { TimeControl } from '../time-control/timeControl';

export const BACKUP_SCHEMA_VERSION = 1;
export const MAX_BACKUP_SIZE_MB = 250;
export const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MB * 1_000_000;

/** The validated content of a backup file. */
export interface Backup {
  exportedAt: string;
  records: GameRecord[];
  controls: TimeControl[];
  budgets: Budget[];
}

/** Receives the completed fraction of a task, which awaits it and aborts when it rejects. */
export type ReportProgress = (progress: number) => Promise<void>;

export type BackupErrorCode =
  'empty' | 'oversized' | 'foreign' | 'truncated' | 'malformed' | 'newer' | 'invalid';

/** The reason why a file cannot be imported. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;
  /** The location of an `invalid` value, such as `games[3].result`. Otherwise empty. */
  readonly path: string;

  constructor(
    code: BackupErrorCode,
    { path = '', cause }: { path?: string; cause?: unknown } = {},
  ) {
    super(`Backup rejected with code "${code}" and path "${path}"`, { cause });
    this.name = 'BackupError';
    this.code = code;
    this.path = path;
  }
}

export type RestoreMode = 'merge' | 'replace';

/** How a backup differs from the archive. */
export interface BackupComparison {
  /** Games that are only in the backup. Merge adds them. */
  newGameCount: number;
  /** Games that are only in the archive. Replace removes them. */
  removedGameCount: number;
  /** Games that are in both with different content. Replace overwrites them. */
  overwrittenGameCount: number;
  removedControlCount: number;
  removedBudgetCount: number;
}

export interface BackupPreview {
  backup: Backup;
  comparison: BackupComparison;
}
