import type { Day } from 'date-fns';

import type { BySide } from '../game/side';
import type { BudgetOverview } from './budget';
import type { CalendarMonth } from './calendar';
import type { OpeningFamilyRecord, OpponentRecord } from './scoreRecord';
import type { TimeCoach } from './timeCoach';

/** Everything that the Insights report shows. Everyone has no opponents and no openings. */
export interface InsightsSnapshot {
  playerKey: string | null;
  nowMs: number;
  firstWeekday: Day;
  gameCount: number;
  /** One per category, most played first. */
  coaches: TimeCoach[];
  budgets: BudgetOverview;
  opponents: OpponentRecord[];
  openings: BySide<OpeningFamilyRecord[]>;
  /** The latest months that have games, newest first. */
  months: CalendarMonth[];
}
