import { StyleSheet, View } from 'react-native';

import { AppText } from '../primitives/AppText';
import { SCREEN_MARGIN, SPACING } from '../theme/tokens';

/** The heading above a group of `CardCell` rows. */
export function ListHeading({ title, summary }: { title: string; summary: string }) {
  return (
    <View accessible role="heading" style={styles.heading}>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText variant="caption" color="textMuted">
        {summary}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
