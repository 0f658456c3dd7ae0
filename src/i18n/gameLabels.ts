import type { TFunction } from 'i18next';

import type { Side } from '../domain/game/side';
import { getCategory } from '../domain/time-control/category';
import { formatControlNotation } from '../domain/time-control/notation';
import type { TimeControl } from '../domain/time-control/timeControl';

/** Returns `name`, or the color for an unnamed player. */
export function getPlayerLabel(t: TFunction, name: string, side: Side): string {
  return name === '' ? t(`chess.side.${side}`) : name;
}

/** Returns the category and notation, such as `Blitz 3+2`. */
export function getControlLabel(t: TFunction, control: TimeControl | null): string {
  if (control === null) {
    return t('chess.unknownControl');
  }
  return t('chess.controlLabel', {
    category: t(`chess.category.${getCategory(control)}`),
    notation: formatControlNotation(control),
  });
}
