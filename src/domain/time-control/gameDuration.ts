import type { BySide } from '../game/side';
import { getIncMs, getPeriodAddedMs, type SideControl } from './timeControl';

function getAllottedMs(sideControl: SideControl, moveCount: number): number {
  let totalMs = sideControl.baseMs;
  for (let moveNumber = 1; moveNumber <= moveCount; moveNumber += 1) {
    totalMs += getIncMs(sideControl, moveNumber) + getPeriodAddedMs(sideControl, moveNumber - 1);
  }
  return totalMs;
}

/** Returns the time that `control` allots to both sides for `moveCount` moves each. */
export function getMaxGameDurationMs(control: BySide<SideControl>, moveCount: number): number {
  return getAllottedMs(control.white, moveCount) + getAllottedMs(control.black, moveCount);
}
