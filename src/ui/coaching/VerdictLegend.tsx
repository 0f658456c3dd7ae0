import { StyleSheet, View } from 'react-native';

import { VERDICTS } from '../../domain/coaching/verdict';
import { SPACING } from '../theme/tokens';
import { VerdictBadge } from './VerdictBadge';

export function VerdictLegend() {
  return (
    <View aria-hidden style={styles.legend}>
      {VERDICTS.map((verdict) => (
        <VerdictBadge key={verdict} verdict={verdict} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
