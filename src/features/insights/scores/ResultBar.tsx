import { StyleSheet, View } from 'react-native';

import { OUTCOME_COLORS } from '../../../graphics/coachingColors';
import { isolateText } from '../../../i18n/bidi';
import type { ResultPart } from '../../../reports/insights/insightContent';
import { ToneView } from '../../../ui/coaching/ToneView';
import { AppText } from '../../../ui/primitives/AppText';
import { LeftToRight } from '../../../ui/primitives/LeftToRight';
import { useTheme } from '../../../ui/theme/theme';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';

/** The percentage of the bar that is divided strictly by share. The rest lets short labels fit. */
const PROPORTIONAL_PCT = 72;

function ResultBlock({ outcome, share, label }: ResultPart) {
  const { colors } = useTheme();
  const { fill, text } = OUTCOME_COLORS[outcome];
  const style = [
    styles.block,
    { flexGrow: share, minWidth: `${share * PROPORTIONAL_PCT}%`, backgroundColor: colors[fill] },
  ] as const;
  const labelText = (
    <AppText variant="badge" color={text} align="center" maxFontSizeMultiplier={1.3}>
      {isolateText(label, 'ltr')}
    </AppText>
  );
  return outcome === 'lost' ? (
    <ToneView tone="negative" style={style}>
      {labelText}
    </ToneView>
  ) : (
    <View style={style}>{labelText}</View>
  );
}

/** Wins stay on the left in every language, like the first number of the score. */
export function ResultBar({ parts }: { parts: readonly ResultPart[] }) {
  return (
    <LeftToRight style={styles.bar}>
      {parts.map((part) => (
        <ResultBlock key={part.outcome} {...part} />
      ))}
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, borderRadius: RADIUS.badge, overflow: 'hidden' },
  block: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
  },
});
