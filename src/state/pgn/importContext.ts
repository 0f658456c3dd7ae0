import type { ReportProgress } from '../../domain/backup/backup';
import type { Database } from '../../services/database';

export interface ImportContext {
  database: Database;
  createId: () => string;
  /** Called once per game. When it rejects, so does the operation, and the archive stays unchanged. */
  reportProgress: ReportProgress;
}
