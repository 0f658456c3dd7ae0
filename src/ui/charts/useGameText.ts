import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Game } from '../../domain/game/game';
import type { BySide } from '../../domain/game/side';
import { getPlayerLabel } from '../../i18n/gameLabels';
import { useFormatters } from '../../i18n/useFormatters';
import type { TextContext } from '../../reports/reportContext';

export function useTextContext(): TextContext {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useMemo(() => ({ t, formatters }), [t, formatters]);
}

/** Returns the names to display: the color stands for an unnamed player. */
export function usePlayerLabels({
  whiteName,
  blackName,
}: Pick<Game, 'whiteName' | 'blackName'>): BySide<string> {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      white: getPlayerLabel(t, whiteName, 'white'),
      black: getPlayerLabel(t, blackName, 'black'),
    }),
    [t, whiteName, blackName],
  );
}
