import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ScoreLine } from '../../../reports/insights/insightContent';
import { GamesLink } from '../../../ui/coaching/GamesLink';
import { AppText } from '../../../ui/primitives/AppText';
import { LeftToRight } from '../../../ui/primitives/LeftToRight';
import { SPACING } from '../../../ui/theme/tokens';
import { ResultBar } from './ResultBar';

interface ScoreRowProps {
  line: ScoreLine;
  titleVariant?: 'bodyStrong' | 'labelMedium';
  /** An avatar or a thumbnail. */
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ScoreRow({ line, titleVariant = 'bodyStrong', leading, style }: ScoreRowProps) {
  return (
    <GamesLink label={line.summary} selection={line.selection} style={[styles.row, style]}>
      {leading}
      <View style={styles.content}>
        <View>
          <View style={styles.heading}>
            <AppText variant={titleVariant} numberOfLines={3} style={styles.title}>
              {line.title}
            </AppText>
            <LeftToRight>
              <AppText variant="numeralSmall">{line.score}</AppText>
            </LeftToRight>
          </View>
          <AppText variant="caption" color="textMuted">
            {line.detail}
          </AppText>
        </View>
        <ResultBar parts={line.parts} />
      </View>
    </GamesLink>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  content: { flex: 1, gap: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
