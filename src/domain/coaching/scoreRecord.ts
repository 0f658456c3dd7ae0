import { countMissingGames } from './comparison';

/** The finished games of a group. */
export interface ScoreRecord {
  winCount: number;
  drawCount: number;
  lossCount: number;
}

export interface OpponentRecord extends ScoreRecord {
  opponentKey: string;
  name: string;
}

export interface OpeningRecord extends ScoreRecord {
  family: string;
  /** Null for the whole family; empty for the games that reached no named variation. */
  variation: string | null;
  /** The average think time of moves 1 to 10. Null when `timedGameCount` is 0. */
  openingThinkMs: number | null;
  timedGameCount: number;
}

export interface OpeningFamilyRecord extends OpeningRecord {
  /** The position of the most played variation. */
  positionKey: string;
  variations: OpeningRecord[];
}

export function countRecordGames({ winCount, drawCount, lossCount }: ScoreRecord): number {
  return winCount + drawCount + lossCount;
}

export function getPoints({ winCount, drawCount }: ScoreRecord): number {
  return winCount + drawCount / 2;
}

export function getScoreRatio(record: ScoreRecord): number {
  return getPoints(record) / countRecordGames(record);
}

export function sumRecords(records: readonly ScoreRecord[]): ScoreRecord {
  return records.reduce<ScoreRecord>(
    (total, record) => ({
      winCount: total.winCount + record.winCount,
      drawCount: total.drawCount + record.drawCount,
      lossCount: total.lossCount + record.lossCount,
    }),
    { winCount: 0, drawCount: 0, lossCount: 0 },
  );
}

/** Pairs each of `records` with the sum of all the others. */
function listComparisons<Group extends ScoreRecord>(records: readonly Group[]) {
  const total = sumRecords(records);
  return records.map((record) => {
    const rest: ScoreRecord = {
      winCount: total.winCount - record.winCount,
      drawCount: total.drawCount - record.drawCount,
      lossCount: total.lossCount - record.lossCount,
    };
    const missingGameCount = countMissingGames(countRecordGames(record), countRecordGames(rest));
    return { record, rest, missingGameCount };
  });
}

/** Returns the lowest-scoring group that has enough games and scores below all other games. */
export function findWeakestRecord<Group extends ScoreRecord>(
  records: readonly Group[],
): { record: Group; rest: ScoreRecord } | null {
  const [weakest = null] = listComparisons(records)
    .filter(({ missingGameCount }) => missingGameCount === 0)
    .filter(({ record, rest }) => getScoreRatio(record) < getScoreRatio(rest))
    .sort((left, right) => getScoreRatio(left.record) - getScoreRatio(right.record));
  return weakest;
}

/** Returns the fewest further games after which one of `records` can be compared with the rest. */
export function countGamesUntilComparison(records: readonly ScoreRecord[]): number {
  return listComparisons(records).reduce(
    (fewestCount, { missingGameCount }) => Math.min(fewestCount, missingGameCount),
    countMissingGames(0, 0),
  );
}
