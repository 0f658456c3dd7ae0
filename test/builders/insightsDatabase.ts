import type { Game } from '../../src/domain/game/game';
import {
  getTimeCoach,
  type TimeCoachOptions,
} from '../../src/storage/coaching/timeCoachRepository';
import { openTestDatabase } from '../fakes/sqlJsDatabase';
import { seedGames } from './seedDatabase';

/** Ana's weekly Blitz view on Saturday, 9 January 2027, with weeks that start on Monday. */
export const TIME_COACH_OPTIONS: TimeCoachOptions = {
  playerKey: 'ana',
  category: 'blitz',
  interval: 'week',
  firstWeekday: 1,
  nowMs: Date.parse('2027-01-09T12:00:00.000Z'),
};

export async function openSeededDatabase(games: readonly Game[]) {
  const database = await openTestDatabase();
  await seedGames(database, games);
  return database;
}

export async function loadTimeCoach(games: readonly Game[], options?: Partial<TimeCoachOptions>) {
  return getTimeCoach(await openSeededDatabase(games), { ...TIME_COACH_OPTIONS, ...options });
}
