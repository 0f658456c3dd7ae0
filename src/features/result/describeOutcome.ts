import type { TFunction } from 'i18next';

import { type Game, type GameResult, getFlaggedSide, getWinner } from '../../domain/game/game';
import { type BySide, getOpponent } from '../../domain/game/side';

export function describeResult(t: TFunction, result: GameResult, names: BySide<string>): string {
  const winner = getWinner(result);
  if (winner !== null) {
    return t('result.wins', { name: names[winner] });
  }
  return t(result === '*' ? 'result.noResult' : 'result.draw');
}

export function describeReason(t: TFunction, game: Game, names: BySide<string>): string {
  const winner = getWinner(game.result);
  const flaggedSide = getFlaggedSide(game);
  if (game.termination === 'resign' && winner !== null) {
    return t('result.resigned', { name: names[getOpponent(winner)] });
  }
  if (game.termination === 'flag' && flaggedSide !== null) {
    const name = names[flaggedSide];
    return winner === null
      ? t('result.flaggedDraw', { name, opponent: names[getOpponent(flaggedSide)] })
      : t('result.flagged', { name });
  }
  return t(`chess.termination.${game.termination}`);
}
