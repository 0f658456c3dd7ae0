import type { GameResult } from './game';

const RESULT_NOTATIONS: Record<GameResult, string> = {
  '1-0': '1–0',
  '0-1': '0–1',
  '1/2-1/2': '½–½',
  '*': '*',
};

export function formatResult(result: GameResult): string {
  return RESULT_NOTATIONS[result];
}

/** Formats a multiple of 0.5 as a scoresheet does: `0`, `½`, `1½`. */
export function formatPoints(points: number): string {
  if (Number.isInteger(points)) return String(points);
  return points < 1 ? '½' : `${Math.floor(points)}½`;
}
