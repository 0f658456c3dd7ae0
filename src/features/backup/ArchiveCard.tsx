import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { useSetting } from '../../state/settings/useSettings';
import { IntroCard } from '../../ui/transfer/IntroCard';

interface ArchiveCardProps {
  /** Undefined until it is loaded. */
  gameCount: number | undefined;
  children: ReactNode;
}

/** Shows the size of the archive and the day of its last export. */
export function ArchiveCard({ gameCount, children }: ArchiveCardProps) {
  const { t } = useTranslation();
  const { formatDay, joinDetails } = useFormatters();
  const lastBackupAt = useSetting('lastBackupAt');
  const summary = joinDetails([
    gameCount === undefined ? null : t('chess.gameCount', { count: gameCount }),
    lastBackupAt === null
      ? t('backup.neverExported')
      : t('backup.lastExport', { day: formatDay(Date.parse(lastBackupAt)) }),
  ]);
  return (
    <IntroCard title={t('backup.localOnlyTitle')} message={summary}>
      {children}
    </IntroCard>
  );
}
