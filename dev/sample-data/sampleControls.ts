import { MINUTE_MS } from '../../src/domain/clock/duration';
import { buildTimeControl } from '../../test/builders/buildTimeControl';

export const SAMPLE_CONTROLS = [
  buildTimeControl({
    id: 'sample-control-1',
    name: 'Odds with Dad',
    baseMs: 5 * MINUTE_MS,
    black: { baseMs: 2 * MINUTE_MS },
  }),
  buildTimeControl({
    id: 'sample-control-2',
    name: 'League night',
    baseMs: 90 * MINUTE_MS,
    mode: 'fischer',
    incMs: 30_000,
    additionalPeriods: [{ afterMoveNumber: 40, addedMs: 30 * MINUTE_MS, incMs: 30_000 }],
    isTournamentStart: true,
  }),
];
