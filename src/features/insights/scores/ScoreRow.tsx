import type { ReactNode } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import type { ScoreLine } from '../../../reports/insights/insightContent';
import { GamesLink } from '../../../ui/coaching/GamesLink';
import { AppText } from '../../../ui/primitives/AppText';
import { LeftToRight } from '../../../ui/primitives/LeftToRight';
import { SPACING } from '../../../ui/theme/tokens';
import { ResultBar } from './ResultBar';

/** With less width for the title, the score moves to its own line. */
const MIN_TITLE_WIDTH = 88;

interface ScoreRowProps {
  line: ScoreLine;
  titleVariant?: 'bodyStrong' | 'labelMedium';
  /** An avatar or a thumbnail. */
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ScoreRow({ line, titleVariant = 'bodyStrong', leading, style }: ScoreRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <GamesLink label={line.summary} selection={line.selection} style={[styles.row, style]}>
      {leading}
      <View style={styles.content}>
        <View>
          <View style={styles.heading}>
            <AppText
              variant={titleVariant}
              numberOfLines={3}
              style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
            >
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
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexGrow: 1, maxWidth: '100%' },
});
