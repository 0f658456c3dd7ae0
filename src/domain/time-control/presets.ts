import { MINUTE_MS, SECOND_MS } from '../clock/duration';
import type { Period, SideControl, TimeControl, TimingMode } from './timeControl';

const PRESET_CREATED_AT = '1970-01-01T00:00:00.000Z';

function createPeriod(afterMoveNumber: number, minutes: number, incSeconds: number): Period {
  return { afterMoveNumber, addedMs: minutes * MINUTE_MS, incMs: incSeconds * SECOND_MS };
}

function createSideControl(
  minutes: number,
  mode: TimingMode,
  incSeconds: number,
  additionalPeriods: Period[] = [],
): SideControl {
  return { baseMs: minutes * MINUTE_MS, mode, incMs: incSeconds * SECOND_MS, additionalPeriods };
}

function createPreset(id: string, sideControl: SideControl): TimeControl {
  return {
    id,
    name: '',
    white: sideControl,
    black: sideControl,
    isPreset: true,
    isTournamentStart: false,
    createdAt: PRESET_CREATED_AT,
  };
}

export const DEFAULT_CONTROL = createPreset('blitz', createSideControl(3, 'fischer', 2));

export const STANDARD_PRESETS: readonly TimeControl[] = [
  createPreset('bullet', createSideControl(1, 'none', 0)),
  DEFAULT_CONTROL,
  createPreset('rapid', createSideControl(10, 'fischer', 5)),
  createPreset('classical', createSideControl(90, 'fischer', 30)),
];

export const TOURNAMENT_PRESETS: readonly TimeControl[] = [
  createPreset('tournament-blitz', createSideControl(3, 'fischer', 2)),
  createPreset('tournament-rapid', createSideControl(15, 'fischer', 10)),
  createPreset(
    'tournament-two-periods',
    createSideControl(90, 'fischer', 30, [createPeriod(40, 30, 30)]),
  ),
  createPreset(
    'tournament-three-periods',
    createSideControl(120, 'fischer', 0, [createPeriod(40, 60, 0), createPeriod(60, 15, 30)]),
  ),
  createPreset('tournament-30-delay', createSideControl(30, 'usdelay', 5)),
  createPreset('tournament-60-delay', createSideControl(60, 'usdelay', 5)),
  createPreset(
    'tournament-two-periods-delay',
    createSideControl(120, 'usdelay', 10, [createPeriod(40, 30, 10)]),
  ),
].map((preset) => ({ ...preset, isTournamentStart: true }));
