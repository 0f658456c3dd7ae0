import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Verdict } from '../../domain/coaching/verdict';
import { getScore } from '../../domain/game/game';
import type { GameListItem } from '../../domain/game/gameListItem';
import { formatPoints, formatResult } from '../../domain/game/scoreNotation';
import type { Side } from '../../domain/game/side';
import { getPlayerLabel } from '../../i18n/gameLabels';
import { VerdictBadge } from '../coaching/VerdictBadge';
import { AppText } from '../primitives/AppText';
import { SideDot } from '../primitives/SideDot';
import { SPACING } from '../theme/tokens';

interface PlayerLineProps {
  item: Pick<GameListItem, 'names' | 'result'>;
  side: Side;
  /** Shown beside the name. */
  verdict: Verdict | null;
}

export function PlayerLine({ item, side, verdict }: PlayerLineProps) {
  const { t } = useTranslation();
  const score = getScore(item.result, side);
  const variant = score === 1 ? 'bodyStrong' : 'body';
  return (
    <View style={styles.line}>
      <SideDot side={side} />
      <View style={styles.player}>
        <View style={styles.nameCell}>
          <AppText variant={variant} numberOfLines={1} style={styles.name}>
            {getPlayerLabel(t, item.names[side], side)}
          </AppText>
        </View>
        {verdict && <VerdictBadge verdict={verdict} />}
      </View>
      <AppText variant={variant}>
        {score === null ? formatResult(item.result) : formatPoints(score)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  player: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  // The badge wraps only when it would leave the name less than this basis.
  nameCell: { flexGrow: 1, flexBasis: 72, flexDirection: 'row' },
  name: { flexShrink: 1, writingDirection: 'auto' },
});
