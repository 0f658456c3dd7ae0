import type { SideControl, TimeControl } from '../domain/time-control/timeControl';
import type { SqlExecutor } from '../services/database';
import { upsertRow } from './upsertRow';

interface TimeControlRow {
  id: string;
  name: string;
  white_json: string;
  black_json: string;
  is_tournament_start: number;
  created_at: string;
}

/** Returns the custom controls, oldest first. Presets are not stored. */
export async function listTimeControls(executor: SqlExecutor): Promise<TimeControl[]> {
  const rows = await executor.queryRows<TimeControlRow>(
    'SELECT * FROM time_controls ORDER BY created_at, id',
  );
  return rows.map((row) => ({
    id: row.id,
    name: row.name,
    white: JSON.parse(row.white_json) as SideControl,
    black: JSON.parse(row.black_json) as SideControl,
    isPreset: false,
    isTournamentStart: row.is_tournament_start === 1,
    createdAt: row.created_at,
  }));
}

export function saveTimeControl(executor: SqlExecutor, control: TimeControl): Promise<void> {
  return upsertRow<TimeControlRow>(executor, 'time_controls', {
    id: control.id,
    name: control.name,
    white_json: JSON.stringify(control.white),
    black_json: JSON.stringify(control.black),
    is_tournament_start: Number(control.isTournamentStart),
    created_at: control.createdAt,
  });
}

export function deleteTimeControl(executor: SqlExecutor, controlId: string): Promise<void> {
  return executor.runStatement('DELETE FROM time_controls WHERE id = ?', [controlId]);
}
