import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../primitives/AppText';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../theme/tokens';

const MIN_WIDTH_FOR_LARGE_TITLE = 360;

interface TabHeaderProps {
  title: string;
  /** Shown at the end of the header. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps) {
  const { width } = useWindowDimensions();
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant={width < MIN_WIDTH_FOR_LARGE_TITLE ? 'headline' : 'largeTitle'}
      >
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
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
});
