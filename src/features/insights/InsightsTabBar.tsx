import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';

import { INSIGHTS_TABS, type InsightsTab } from '../../ui/coaching/insightsTabs';
import { SegmentedControl } from '../../ui/primitives/SegmentedControl';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../ui/theme/tokens';
import { CompactTabBar } from './CompactTabBar';

/** One row of segments is lower than this, also with text at 200%. */
const WRAPPED_HEIGHT = 1.8 * MIN_TOUCH_SIZE;

interface InsightsTabBarProps {
  tab: InsightsTab;
  onSelect: (tab: InsightsTab) => void;
}

/** Shows the four labels, or the compact bar when they would wrap to a second row. */
export function InsightsTabBar({ tab, onSelect }: InsightsTabBarProps) {
  const { t, i18n } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const layoutKey = `${i18n.language} ${width} ${fontScale}`;
  const [wrappedLayoutKey, setWrappedLayoutKey] = useState<string | null>(null);

  function detectWrap(event: LayoutChangeEvent) {
    if (event.nativeEvent.layout.height > WRAPPED_HEIGHT) {
      setWrappedLayoutKey(layoutKey);
    }
  }

  return (
    <View key={layoutKey} onLayout={detectWrap} style={styles.bar}>
      {wrappedLayoutKey === layoutKey ? (
        <CompactTabBar selectedTab={tab} onSelect={onSelect} />
      ) : (
        <SegmentedControl
          label={t('app.tabs.insights')}
          optionRole="tab"
          options={INSIGHTS_TABS.map((value) => ({ value, label: t(`insights.tabs.${value}`) }))}
          selectedValue={tab}
          onSelect={onSelect}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.sm },
});
