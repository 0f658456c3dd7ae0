import { useTranslation } from 'react-i18next';

import type { SkippedGame } from '../../domain/pgn/importIssue';
import { MAX_ARCHIVE_GAME_COUNT } from '../../domain/pgn/importLimits';
import { Notice } from '../../ui/primitives/Notice';

/** Renders nothing unless the archive limit excludes one of `skippedGames`. */
export function ArchiveFullNotice({ skippedGames }: { skippedGames: readonly SkippedGame[] }) {
  const { t } = useTranslation();
  return (
    skippedGames.some(({ reason }) => reason === 'archiveFull') && (
      <Notice
        tone="warning"
        title={t('pgn.archiveFull', { maxGameCount: MAX_ARCHIVE_GAME_COUNT })}
      />
    )
  );
}
