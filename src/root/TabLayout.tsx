import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../ui/primitives/AppText';
import { Icon } from '../ui/primitives/Icon';
import { Touchable } from '../ui/primitives/Touchable';
import { useTheme } from '../ui/theme/theme';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../ui/theme/tokens';

const TABS = [
  { routeName: 'index', labelKey: 'app.tabs.play', icon: Timer },
  { routeName: 'diary', labelKey: 'app.tabs.diary', icon: BookOpen },
  { routeName: 'insights', labelKey: 'app.tabs.insights', icon: ChartNoAxesColumn },
  { routeName: 'settings', labelKey: 'app.tabs.settings', icon: Settings2 },
] as const;

function TabBar({ state, emitter, navigateToTab, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function selectTab(routeKey: string) {
    emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigateToTab(routeKey);
  }

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: Math.max(insets.bottom, SPACING.sm),
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const route = state.routes.find(({ name }) => name === routeName);
          const isSelected = route === state.routes[state.index];
          const color = isSelected ? 'accent' : 'textMuted';
          return (
            route && (
              <Touchable
                key={routeName}
                role="tab"
                aria-label={t(labelKey)}
                aria-selected={isSelected}
                onPress={() => selectTab(route.key)}
                style={styles.tab}
              >
                <View
                  style={[
                    styles.indicator,
                    { backgroundColor: isSelected ? colors.accentContainer : colors.surface },
                  ]}
                >
                  <Icon icon={icon} size={22} color={color} />
                </View>
                <AppText
                  variant="badge"
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.2}
                >
                  {t(labelKey)}
                </AppText>
              </Touchable>
            )
          );
        })}
      </View>
    </View>
  );
}

export function TabLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: 'center' },
  tabs: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '21%',
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.sm,
  },
  indicator: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
  },
});
