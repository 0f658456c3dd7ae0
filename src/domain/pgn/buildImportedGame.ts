import type { Game } from '../game/game';
import type { TimeControl } from '../time-control/timeControl';
import { buildImportedEvents } from './clocks/buildImportedEvents';
import { cleanTimes } from './clocks/cleanTimes';
import { splitTimesBySide } from './clocks/moveTimes';
import { restorePlayedEvents } from './clocks/restorePlayedEvents';
import { findOnlyFit } from './control/controlFit';
import { matchTournamentStart } from './control/matchTournamentStart';
import { readExportedControl } from './control/readTaggedControl';
import type { GameReference } from './importIssue';
import type { PgnGame } from './pgnGame';
import type { LegalPrefix } from './replayLegalPrefix';
import { readFinalTurn } from './tags/finalTurnTag';
import { readFlaggedSide, readOutcome } from './tags/readOutcome';

/** A game that the preview counts as new. */
export interface ImportCandidate extends GameReference {
  pgnGame: PgnGame;
  control: TimeControl | null;
  /** Set when the preview had to replay the game, so that the import does not replay it again. */
  legalPrefix: LegalPrefix | null;
}

interface ImportedGameOptions {
  id: string;
  legalPrefix: LegalPrefix;
  /** The user's choice for games without a control. It is ignored where the readings contradict it. */
  fallbackControl: TimeControl | null;
}

function resolveTiming(
  { pgnGame, control }: ImportCandidate,
  plyCount: number,
  fallbackControl: TimeControl | null,
) {
  const times = splitTimesBySide({ ...pgnGame, clocksMs: pgnGame.clocksMs.slice(0, plyCount) });
  const isOwnExport = readExportedControl(pgnGame.tags) !== null;
  if (isOwnExport) {
    return { times, control };
  }
  const knownControl = control ?? (fallbackControl && findOnlyFit(times, [fallbackControl]));
  const cleanedTimes = cleanTimes(times, knownControl);
  return {
    times: cleanedTimes,
    control: knownControl && matchTournamentStart(knownControl, cleanedTimes),
  };
}

export function buildImportedGame(
  candidate: ImportCandidate,
  { id, legalPrefix, fallbackControl }: ImportedGameOptions,
): Game {
  const { sanMoves, boardOutcome } = legalPrefix;
  const { pgnGame } = candidate;
  const outcome = readOutcome(pgnGame, boardOutcome);
  const { times, control } = resolveTiming(candidate, sanMoves.length, fallbackControl);
  const finalTurn = readFinalTurn(pgnGame.tags);
  // Another program may have kept the tags and removed the readings.
  const hasReadings = pgnGame.clocksMs.some((clockMs) => clockMs !== null);
  const events =
    finalTurn && control && hasReadings
      ? restorePlayedEvents(times, control, finalTurn)
      : buildImportedEvents(times, control, readFlaggedSide(pgnGame, outcome));
  return {
    id,
    ...candidate.header,
    ...outcome,
    endedAt: null,
    controlSnapshot: control,
    sanMoves,
    events,
    note: '',
  };
}
