import type { TFunction } from 'i18next';

import {
  type ClockState,
  getActiveSide,
  getRemainingDelayMs,
  getRemainingMs,
} from '../../../domain/clock/clockState';
import { SECOND_MS } from '../../../domain/clock/duration';
import type { Budget } from '../../../domain/coaching/budget';
import { getPaceTarget } from '../../../domain/coaching/paceTarget';
import { formatNumberedMove } from '../../../domain/game/moveNotation';
import { getMoveNumber, getOpponent, type Side } from '../../../domain/game/side';
import type { LiveGame } from '../../../domain/live-game/liveGame';
import { isLowTime } from '../../../domain/live-game/timeAlerts';
import { formatSideNotation } from '../../../domain/time-control/notation';
import { getInitialMs, getPeriodIndex } from '../../../domain/time-control/timeControl';
import type { HalfState } from '../../../faces/shared/halfPalette';
import { getPlayerLabel } from '../../../i18n/gameLabels';
import { describePaceTarget } from '../../../reports/coachingDescriptions';

export interface DisplayContext {
  t: TFunction;
  game: LiveGame;
  nowMs: number;
  isBoardOpen: boolean;
  lowTimeSec: number;
  /** Empty when the pace hint is off. */
  paceBudgets: readonly Budget[];
}

function getStartingSide(clock: ClockState): Side {
  return clock.control.isTournamentStart ? 'black' : 'white';
}

function getHalfState(
  { game: { clock }, nowMs, lowTimeSec }: DisplayContext,
  side: Side,
): HalfState {
  if (clock.status === 'ready') {
    return side === getStartingSide(clock) ? 'ready' : 'waiting';
  }
  if (side !== getActiveSide(clock)) {
    return 'inactive';
  }
  if (clock.status !== 'running') {
    return clock.status;
  }
  return isLowTime(getRemainingMs(clock, side, nowMs), lowTimeSec) ? 'lowTime' : 'active';
}

function getReadyHint({ t, game, isBoardOpen }: DisplayContext, side: Side): string {
  if (game.clock.control.isTournamentStart) {
    return t(side === 'black' ? 'play.hint.startWhite' : 'play.hint.blackStarts');
  }
  if (side === 'black') {
    return t('play.hint.movesFirst', { player: getPlayerLabel(t, game.names.white, 'white') });
  }
  return t(isBoardOpen ? 'play.hint.moveOnBoard' : 'play.hint.moveThenTap');
}

function getHint(context: DisplayContext, side: Side): string | undefined {
  const { t, game } = context;
  switch (game.clock.status) {
    case 'ready':
      return getReadyHint(context, side);
    case 'running':
      return undefined;
    case 'paused':
      if (game.outcome !== null) return t(`chess.termination.${game.outcome.termination}`);
      return t(game.isPausedByCall ? 'play.hint.pausedByCall' : 'play.hint.paused');
    case 'flagged':
      return side === getActiveSide(game.clock) ? t('chess.termination.flag') : undefined;
  }
}

/** Names the move that `side` is thinking about, or else the one that it has just made. */
function getMoveText({ t, game, isBoardOpen }: DisplayContext, side: Side): string | undefined {
  const { clock, moves } = game;
  if (clock.status === 'ready') {
    return undefined;
  }
  const plyIndex = side === getActiveSide(clock) ? clock.pressCount : clock.pressCount - 1;
  const moveNumber = getMoveNumber(Math.max(0, plyIndex));
  const move = moves[plyIndex];
  return isBoardOpen && move
    ? formatNumberedMove(side, moveNumber, move.san)
    : t('chess.moveNumber', { moveNumber });
}

function getPeriodText({ t, game: { clock } }: DisplayContext, side: Side): string | undefined {
  const periodCount = clock.control[side].additionalPeriods.length + 1;
  const nextPlyIndex = side === getActiveSide(clock) ? clock.pressCount : clock.pressCount + 1;
  const periodNumber = getPeriodIndex(clock.control[side], getMoveNumber(nextPlyIndex)) + 1;
  return periodCount > 1 ? t('play.period', { periodNumber, periodCount }) : undefined;
}

function getDelayText(
  { t, game: { clock }, nowMs }: DisplayContext,
  side: Side,
): string | undefined {
  const seconds = Math.ceil(getRemainingDelayMs(clock, nowMs) / SECOND_MS);
  const isCounting = clock.status !== 'ready' && side === getActiveSide(clock) && seconds > 0;
  return isCounting ? t('play.delay', { seconds }) : undefined;
}

function getPaceText({ t, game, paceBudgets }: DisplayContext, side: Side): string | undefined {
  const target = getPaceTarget(game.clock, side, paceBudgets);
  return target ? describePaceTarget(t, target) : undefined;
}

/** Returns what the half of `side` shows, as props of `ClockHalf`. */
export function describeHalf(context: DisplayContext, side: Side) {
  const { t, game, nowMs } = context;
  const { clock } = game;
  const readPlayer = (playerSide: Side) => ({
    name: getPlayerLabel(t, game.names[playerSide], playerSide),
    remainingMs: getRemainingMs(clock, playerSide, nowMs),
  });
  const player = readPlayer(side);
  const hint = getHint(context, side);
  return {
    ...player,
    side,
    hint,
    state: getHalfState(context, side),
    timingMode: clock.control[side].mode,
    gaugeFraction: player.remainingMs / getInitialMs(clock.control, side),
    caption: formatSideNotation(clock.control[side]),
    moveText: getMoveText(context, side),
    periodText: getPeriodText(context, side),
    delayText: getDelayText(context, side),
    paceText: getPaceText(context, side),
    opponent: hint === undefined ? readPlayer(getOpponent(side)) : undefined,
  };
}

export type HalfDescription = ReturnType<typeof describeHalf>;
