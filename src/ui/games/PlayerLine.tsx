import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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

/** The badge wraps when it would leave the name less than this width at a `fontScale` of 1. */
const MIN_NAME_WIDTH = 80;

interface PlayerLineProps {
  item: Pick<GameListItem, 'names' | 'result'>;
  side: Side;
  /** Shown beside the name. */
  verdict: Verdict | null;
}

export function PlayerLine({ item, side, verdict }: PlayerLineProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const score = getScore(item.result, side);
  const variant = score === 1 ? 'bodyStrong' : 'body';
  return (
    <View style={styles.line}>
      <SideDot side={side} />
      <View style={styles.player}>
        <View style={[styles.nameCell, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
          <AppText variant={variant} numberOfLines={1} style={styles.name}>
            {getPlayerLabel(t, item.names[side], side)}
          </AppText>
        </View>
        {verdict && <VerdictBadge verdict={verdict} />}
      </View>
      <AppText variant={variant} align="end" style={styles.score}>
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
  nameCell: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row' },
  name: { flexShrink: 1, writingDirection: 'auto' },
  score: { minWidth: SPACING.md },
});
