import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BySide } from '../../domain/game/side';
import type { SideVerdict } from '../../reports/game/gameReportData';
import { VerdictBadge } from '../../ui/coaching/VerdictBadge';
import { PlayerName } from '../../ui/games/PlayerName';
import { AppText } from '../../ui/primitives/AppText';
import { Card } from '../../ui/primitives/Card';
import { SPACING } from '../../ui/theme/tokens';

interface VerdictCardProps {
  verdicts: readonly SideVerdict[];
  names: BySide<string>;
}

/** Shows each verdict with its evidence. Renders nothing without `verdicts`. */
export function VerdictCard({ verdicts, names }: VerdictCardProps) {
  const { t } = useTranslation();
  if (verdicts.length === 0) {
    return null;
  }
  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        {t('gameDetail.verdict')}
      </AppText>
      {verdicts.map(({ side, verdict, evidenceText }) => (
        <View key={side} accessible>
          <View style={styles.row}>
            <PlayerName side={side} name={names[side]} />
            <VerdictBadge verdict={verdict} />
          </View>
          <AppText variant="label" color="textMuted">
            {evidenceText}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
