import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { ImportReport } from '../../state/pgn/importGames';
import { OpenDiaryButton } from '../../ui/games/OpenDiaryButton';
import { Button } from '../../ui/primitives/Button';
import { ButtonRow } from '../../ui/primitives/ButtonRow';
import { Screen } from '../../ui/screen/Screen';
import { StackHeader } from '../../ui/screen/StackHeader';
import { ImportedGames } from './ImportedGames';
import { IssueList } from './IssueList';
import { ReportSummary } from './ReportSummary';

interface ReportViewProps {
  report: ImportReport;
  onImportMore: () => void;
}

export function ReportView({ report, onImportMore }: ReportViewProps) {
  const { t } = useTranslation();
  const hasIssues = report.truncatedGames.length + report.skippedGames.length > 0;
  return (
    <Screen
      header={<StackHeader title={t('pgn.title')} />}
      isScrollable={false}
      footer={
        <ButtonRow>
          <Button label={t('pgn.importMore')} variant="secondary" onPress={onImportMore} />
          <OpenDiaryButton />
        </ButtonRow>
      }
    >
      {hasIssues ? (
        <IssueList report={report} header={<ReportSummary report={report} />} />
      ) : (
        <ScrollView contentContainerStyle={styles.content}>
          <ReportSummary report={report}>
            <ImportedGames gameIds={report.sampleGameIds} />
          </ReportSummary>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
