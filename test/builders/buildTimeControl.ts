import type { SideControl, TimeControl } from '../../src/domain/time-control/timeControl';

interface TimeControlOptions
  extends Partial<SideControl>, Partial<Omit<TimeControl, 'white' | 'black'>> {
  /** Overrides for Black, which create time odds. */
  black?: Partial<SideControl>;
}

/** Builds a custom control: five minutes without a bonus unless `options` say otherwise. */
export function buildTimeControl({
  baseMs = 300_000,
  mode = 'none',
  incMs = 0,
  additionalPeriods = [],
  black,
  ...overrides
}: TimeControlOptions = {}): TimeControl {
  const white = { baseMs, mode, incMs, additionalPeriods };
  return {
    id: 'control-1',
    name: 'Club control',
    white,
    black: { ...white, ...black },
    isPreset: false,
    isTournamentStart: false,
    createdAt: '2027-01-01T10:00:00.000Z',
    ...overrides,
  };
}
