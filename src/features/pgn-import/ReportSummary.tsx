import Check from 'lucide-react-native/icons/check';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportReport } from '../../state/pgn/importGames';
import { Notice } from '../../ui/primitives/Notice';
import { MessageView } from '../../ui/screen/MessageView';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { ArchiveFullNotice } from './ArchiveFullNotice';

export function ReportSummary({
  report,
  children,
}: {
  report: ImportReport;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const { importedCount, unknownControlCount, skippedGames } = report;
  const title =
    importedCount > 0 ? t('pgn.imported', { count: importedCount }) : t('pgn.nothingImported');
  useAnnouncement(title);
  return (
    <MessageView icon={importedCount > 0 ? Check : FileX} title={title}>
      {children}
      <ArchiveFullNotice skippedGames={skippedGames} />
      {unknownControlCount > 0 && (
        <Notice
          tone="info"
          title={t('pgn.control.unknownCount', { count: unknownControlCount })}
          message={t('pgn.control.chooseLater')}
        />
      )}
    </MessageView>
  );
}
