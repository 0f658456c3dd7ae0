import type { TFunction } from 'i18next';

import type { GameListItem } from '../../domain/game/gameListItem';
import { formatResult } from '../../domain/game/scoreNotation';
import { getPlayerLabel } from '../../i18n/gameLabels';

/** Returns a game's name for screen readers, such as `Ana 1–0 Ben`. */
export function getGameTitle(t: TFunction, { names, result }: GameListItem): string {
  return [
    getPlayerLabel(t, names.white, 'white'),
    formatResult(result),
    getPlayerLabel(t, names.black, 'black'),
  ].join(' ');
}

/** Returns the label of a stored control summary, such as `Blitz 3+2`. */
export function getControlSummaryLabel(t: TFunction, control: GameListItem['control']): string {
  if (control === null) {
    return t('chess.unknownControl');
  }
  const category = t(`chess.category.${control.category}`);
  return t('chess.controlLabel', { category, notation: control.notation });
}
