import { SECOND_MS } from '../../clock/duration';
import type { SideControl, TimeControl } from '../../time-control/timeControl';
import type { PgnTags } from '../pgnGame';

/** Formats one side in the syntax of the PGN standard, such as `40/5400+30:1800+30`. */
function formatSideControl({ baseMs, mode, incMs, additionalPeriods }: SideControl): string {
  const periods = [{ afterMoveNumber: 0, addedMs: baseMs, incMs }, ...additionalPeriods];
  return periods
    .map((period, periodIndex) => {
      const nextPeriod = periods[periodIndex + 1];
      const moves = nextPeriod ? `${nextPeriod.afterMoveNumber - period.afterMoveNumber}/` : '';
      const bonus = mode !== 'none' && period.incMs > 0 ? `+${period.incMs / SECOND_MS}` : '';
      return `${moves}${period.addedMs / SECOND_MS}${bonus}`;
    })
    .join(':');
}

/** Returns one tag for equal values, otherwise one per side, such as `WhiteTimeControl`. */
function buildSideTags(name: string, whiteValue: string, blackValue: string): PgnTags {
  return whiteValue === blackValue
    ? { [name]: whiteValue }
    : { [`White${name}`]: whiteValue, [`Black${name}`]: blackValue };
}

/** `TimingMode` and `TournamentStart` are this app's own tags: the standard has no equivalent. */
export function buildControlTags(control: TimeControl | null): PgnTags {
  if (control === null) {
    return { TimeControl: '?' };
  }
  const { white, black, isTournamentStart } = control;
  return {
    ...buildSideTags('TimeControl', formatSideControl(white), formatSideControl(black)),
    ...buildSideTags('TimingMode', white.mode, black.mode),
    ...(isTournamentStart && { TournamentStart: '1' }),
  };
}
