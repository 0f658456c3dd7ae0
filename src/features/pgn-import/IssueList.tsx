import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SkippedGame, TruncatedGame } from '../../domain/pgn/importIssue';
import type { ImportReport } from '../../state/pgn/importGames';
import { CardCell } from '../../ui/games/CardCell';
import { ListHeading } from '../../ui/games/ListHeading';
import { SPACING } from '../../ui/theme/tokens';
import { IssueRow } from './IssueRow';

type Issue = SkippedGame | TruncatedGame;
type SectionName = 'truncated' | 'skipped';
type ListEntry =
  | { type: 'heading'; sectionName: SectionName; gameCount: number }
  | { type: 'issue'; issue: Issue; isFirst: boolean; isLast: boolean };

/** Duplicates come last: they can be most of a file and need no attention. */
function compareIssues(left: Issue, right: Issue): number {
  return (
    Number(left.reason === 'duplicate') - Number(right.reason === 'duplicate') ||
    left.gameNumber - right.gameNumber
  );
}

function buildSection(sectionName: SectionName, issues: readonly Issue[]): ListEntry[] {
  const rows = [...issues].sort(compareIssues).map((issue, index) => ({
    type: 'issue' as const,
    issue,
    isFirst: index === 0,
    isLast: index === issues.length - 1,
  }));
  return rows.length === 0
    ? []
    : [{ type: 'heading', sectionName, gameCount: rows.length }, ...rows];
}

/** Lists the games that were truncated or skipped, each with its reason. */
export function IssueList({ report, header }: { report: ImportReport; header: ReactElement }) {
  const { t } = useTranslation();
  const entries = useMemo(
    () => [
      ...buildSection('truncated', report.truncatedGames),
      ...buildSection('skipped', report.skippedGames),
    ],
    [report],
  );

  function renderEntry({ item: entry }: { item: ListEntry }) {
    return entry.type === 'heading' ? (
      <ListHeading
        title={t(`pgn.${entry.sectionName}`)}
        summary={t('chess.gameCount', { count: entry.gameCount })}
      />
    ) : (
      <CardCell isFirst={entry.isFirst} isLast={entry.isLast}>
        <IssueRow issue={entry.issue} />
      </CardCell>
    );
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) =>
        entry.type === 'heading' ? entry.sectionName : String(entry.issue.gameNumber)
      }
      getItemType={(entry) => entry.type}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
});
