import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { INSIGHTS_TABS, type InsightsTab, TAB_ICONS } from '../../ui/coaching/insightsTabs';
import { AppText } from '../../ui/primitives/AppText';
import { Icon } from '../../ui/primitives/Icon';
import { Touchable } from '../../ui/primitives/Touchable';
import { useTheme } from '../../ui/theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/tokens';

interface CompactTabBarProps {
  selectedTab: InsightsTab;
  onSelect: (tab: InsightsTab) => void;
}

/** One icon per tab. Only the selected tab also shows its label. */
export function CompactTabBar({ selectedTab, onSelect }: CompactTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const selectedColors = { backgroundColor: colors.surface, borderColor: colors.surfaceMuted };
  return (
    <View
      role="tablist"
      aria-label={t('app.tabs.insights')}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {INSIGHTS_TABS.map((tab) => {
        const isSelected = tab === selectedTab;
        const label = t(`insights.tabs.${tab}`);
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(tab)}
            style={[styles.tab, isSelected && [styles.selectedTab, selectedColors]]}
          >
            <Icon icon={TAB_ICONS[tab]} size={18} color={isSelected ? 'accent' : 'textMuted'} />
            {isSelected && (
              <AppText variant="captionMedium" maxFontSizeMultiplier={1.5} style={styles.label}>
                {label}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.field },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.field,
  },
  selectedTab: { flexShrink: 1, paddingHorizontal: SPACING.xs, borderWidth: 3 },
  label: { flexShrink: 1 },
});
