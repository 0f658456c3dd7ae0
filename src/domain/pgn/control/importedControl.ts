import type { BySide } from '../../game/side';
import type { SideControl, TimeControl, TimingMode } from '../../time-control/timeControl';

/** A period as tags state it. The `moveCount` of the last one is ignored. */
export interface StatedPeriod {
  moveCount: number;
  durationMs: number;
  incMs: number;
}

/** `mode` defaults to Fischer if a period has an increment. The result is not validated. */
export function buildSideControl(periods: readonly StatedPeriod[], mode?: TimingMode): SideControl {
  const [firstPeriod, ...laterPeriods] = periods;
  if (firstPeriod === undefined) {
    throw new RangeError('periods must not be empty');
  }
  let afterMoveNumber = firstPeriod.moveCount;
  const additionalPeriods = [];
  for (const { moveCount, durationMs, incMs } of laterPeriods) {
    additionalPeriods.push({ afterMoveNumber, addedMs: durationMs, incMs });
    afterMoveNumber += moveCount;
  }
  return {
    baseMs: firstPeriod.durationMs,
    mode: mode ?? (periods.some(({ incMs }) => incMs > 0) ? 'fischer' : 'none'),
    incMs: firstPeriod.incMs,
    additionalPeriods,
  };
}

export function createImportedControl(sides: BySide<SideControl>): TimeControl {
  return {
    id: 'imported',
    name: '',
    ...sides,
    isPreset: false,
    isTournamentStart: false,
    createdAt: '1970-01-01T00:00:00.000Z',
  };
}

export function createSymmetricControl(sideControl: SideControl): TimeControl {
  return createImportedControl({ white: sideControl, black: sideControl });
}
