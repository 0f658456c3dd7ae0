import type { StopEvent } from '../../clock/clockEvent';
import type { Game } from '../../game/game';
import { SIDES } from '../../game/side';
import { findUnfinishedTurn, getFinalClockMs } from '../../game/timeline';
import { formatCommandTime, parseCommandTime } from '../commandTime';
import type { PgnTags } from '../pgnGame';

/**
 * `FinalTurn` is this app's own tag for the turn during which a game on its clock ended, because
 * no move carries those times. The value is `<pause|flag> <side> <time left> <think time>`.
 */
export function buildFinalTurnTag(game: Game): PgnTags {
  const turn = findUnfinishedTurn(game.events);
  const isInferredFlag = game.importedTags !== null && turn?.type === 'flag';
  if (turn === null || turn.thinkMs === null || isInferredFlag) {
    return {};
  }
  const timesMs = [getFinalClockMs(game, turn.side) ?? turn.clockMs, turn.thinkMs];
  return { FinalTurn: [turn.type, turn.side, ...timesMs.map(formatCommandTime)].join(' ') };
}

/** Returns null when the tag is absent or malformed. */
export function readFinalTurn(tags: PgnTags): StopEvent | null {
  const [type, sideName, clockText = '', thinkText = ''] = tags.FinalTurn?.split(' ') ?? [];
  const side = SIDES.find((name) => name === sideName);
  const clockMs = parseCommandTime(clockText);
  const isValid = (type === 'pause' || type === 'flag') && side !== undefined && clockMs !== null;
  return isValid ? { type, t: null, side, clockMs, thinkMs: parseCommandTime(thinkText) } : null;
}
