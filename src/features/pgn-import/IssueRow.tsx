import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getStartEpochMs } from '../../domain/game/game';
import { SIDES } from '../../domain/game/side';
import type { SkippedGame, TruncatedGame } from '../../domain/pgn/importIssue';
import { useFormatters } from '../../i18n/useFormatters';
import { usePlayerLabels } from '../../ui/charts/useGameText';
import { PlayerName } from '../../ui/games/PlayerName';
import { AppText } from '../../ui/primitives/AppText';
import { SPACING } from '../../ui/theme/tokens';

export function IssueRow({ issue }: { issue: SkippedGame | TruncatedGame }) {
  const { t } = useTranslation();
  const { formatDate, joinDetails } = useFormatters();
  const { gameNumber, header, reason } = issue;
  const names = usePlayerLabels(header);
  return (
    <View accessible style={styles.row}>
      <View style={styles.players}>
        {SIDES.map((side) => (
          <PlayerName key={side} side={side} name={names[side]} />
        ))}
      </View>
      <AppText variant="label" color={reason === 'duplicate' ? 'text' : 'warning'}>
        {'move' in issue
          ? t(`pgn.reason.${issue.reason}`, { move: issue.move })
          : t(`pgn.reason.${issue.reason}`)}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {joinDetails([
          t('pgn.gameNumber', { gameNumber }),
          header.startedAt && formatDate(getStartEpochMs(header.startedAt), 'fullDate'),
        ])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg },
  players: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
});
