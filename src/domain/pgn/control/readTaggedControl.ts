import { SECOND_MS } from '../../clock/duration';
import { mapSides, type Side } from '../../game/side';
import { type SideControl, type TimeControl, TIMING_MODES } from '../../time-control/timeControl';
import { controlSnapshotSchema } from '../../time-control/timeControlSchema';
import type { GameTimes } from '../clocks/moveTimes';
import type { PgnTags } from '../pgnGame';
import { findOnlyFit } from './controlFit';
import { buildSideControl, createImportedControl } from './importedControl';
import { parseControlTag, parseStandardPeriods } from './parseControlTag';

/** Playing servers write seconds. The `Site` of a Lichess broadcast has a longer path. */
const SERVER_SITE = /^(?:https?:\/\/lichess\.org\/\w{8}$|Chess\.com$|FICS)/;

function getSideTag(tags: PgnTags, name: string, side: Side): string {
  return tags[side === 'white' ? `White${name}` : `Black${name}`] ?? tags[name] ?? '';
}

function isStorable(control: TimeControl): boolean {
  return controlSnapshotSchema.safeParse(control).success;
}

function readExportedSide(tags: PgnTags, side: Side): SideControl | null {
  const mode = TIMING_MODES.find((name) => name === getSideTag(tags, 'TimingMode', side));
  if (mode === undefined) {
    return null;
  }
  const periods = parseStandardPeriods(getSideTag(tags, 'TimeControl', side), SECOND_MS);
  return periods.length > 0 ? buildSideControl(periods, mode) : null;
}

/**
 * Returns the control of a game that this app exported, otherwise null. It is not checked against
 * the readings, which contain the user's adjustments.
 */
export function readExportedControl(tags: PgnTags): TimeControl | null {
  const { white, black } = mapSides((side) => readExportedSide(tags, side));
  if (white === null || black === null) {
    return null;
  }
  const control = {
    ...createImportedControl({ white, black }),
    isTournamentStart: tags.TournamentStart === '1',
  };
  return isStorable(control) ? control : null;
}

/** Returns the only meaning of the `TimeControl` tag that fits `times`, or null. */
export function readTaggedControl(tags: PgnTags, times: GameTimes): TimeControl | null {
  const canBeMinutes = !SERVER_SITE.test(tags.Site ?? '');
  const meanings = mapSides((side) =>
    parseControlTag(getSideTag(tags, 'TimeControl', side), { canBeMinutes }),
  );
  const controls = meanings.white.flatMap((white, meaningIndex) => {
    const black = meanings.black[meaningIndex];
    return black ? createImportedControl({ white, black }) : [];
  });
  return findOnlyFit(times, controls.filter(isStorable));
}
