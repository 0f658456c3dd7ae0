import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { INSIGHTS_TABS, type InsightsTab } from '../../ui/coaching/insightsTabs';
import { SegmentedControl } from '../../ui/primitives/SegmentedControl';
import { SCREEN_MARGIN, SPACING } from '../../ui/theme/tokens';

interface InsightsTabBarProps {
  tab: InsightsTab;
  onSelect: (tab: InsightsTab) => void;
}

/** The bar is fixed above the content, so labels that do not fit scroll instead of wrapping. */
export function InsightsTabBar({ tab, onSelect }: InsightsTabBarProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View style={styles.control}>
        <SegmentedControl
          label={t('app.tabs.insights')}
          optionRole="tab"
          options={INSIGHTS_TABS.map((value) => ({ value, label: t(`insights.tabs.${value}`) }))}
          selectedValue={tab}
          onSelect={onSelect}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  control: { flexGrow: 1 },
});
