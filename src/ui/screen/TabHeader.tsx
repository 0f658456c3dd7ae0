import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../primitives/AppText';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../theme/tokens';

interface TabHeaderProps {
  title: string;
  /** Shown at the end of the header. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="largeTitle">
        {title}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  actions: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
