import { type Draft, draftSchema } from '../domain/live-game/draftSchema';
import type { SqlExecutor } from '../services/database';
import { upsertRow } from './upsertRow';

/** Rejects when the stored draft is malformed. */
export async function readDraft(executor: SqlExecutor): Promise<Draft | null> {
  const [row] = await executor.queryRows<{ draft_json: string }>('SELECT draft_json FROM draft');
  return row ? draftSchema.parse(JSON.parse(row.draft_json)) : null;
}

/** Replaces the stored draft. A null `draft` deletes it. */
export function writeDraft(executor: SqlExecutor, draft: Draft | null): Promise<void> {
  return draft === null
    ? executor.runStatement('DELETE FROM draft')
    : upsertRow(executor, 'draft', { id: 1, draft_json: JSON.stringify(draft) });
}
