import type { TFunction } from 'i18next';

import { MAX_PGN_MEGABYTES } from '../../domain/pgn/importLimits';
import type { PgnErrorCode } from '../../state/pgn/usePgnImport';

const NO_BREAK_SPACE = '\u00a0';
export const EXAMPLE_MOVETEXT = '1. e4 e5 2. Nf3'.replaceAll(' ', NO_BREAK_SPACE);

export function getErrorText(t: TFunction, code: PgnErrorCode): { title: string; message: string } {
  switch (code) {
    case 'oversized':
      return {
        title: t('backup.error.oversized.title'),
        message: t('pgn.error.oversized', { maxSizeMb: MAX_PGN_MEGABYTES }),
      };
    case 'unreadable':
      return { title: t('backup.error.unreadable.title'), message: t('pgn.error.unreadable') };
    case 'noGames':
      return {
        title: t('pgn.error.noGamesTitle'),
        message: t('pgn.error.noGames', { example: EXAMPLE_MOVETEXT }),
      };
  }
}
