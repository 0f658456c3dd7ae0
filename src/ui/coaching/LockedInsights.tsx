import { useRouter } from 'expo-router';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../primitives/AppText';
import { Button } from '../primitives/Button';
import { Card, ListCard } from '../primitives/Card';
import { Icon } from '../primitives/Icon';
import { Screen } from '../screen/Screen';
import { SPACING } from '../theme/tokens';
import { INSIGHTS_TABS, TAB_ICONS } from './insightsTabs';
import { VerdictLegend } from './VerdictLegend';
import { VerdictStack } from './VerdictStack';

/** The time-trouble share of each column of the example chart. */
const EXAMPLE_SHARES = [0.66, 0.55, 0.6, 0.46, 0.38, 0.4, 0.26, 0.18];

function ExampleChart() {
  return (
    <View style={styles.chart}>
      {EXAMPLE_SHARES.map((share) => (
        <View key={share} style={styles.fill}>
          <VerdictStack
            parts={[
              { verdict: 'flagged', share: share * 0.3 },
              { verdict: 'scrambled', share: share * 0.7 },
              { verdict: 'clean', share: 1 - share },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

/** The whole screen that replaces a coaching screen for a free user. It reads no saved game. */
export function LockedInsights(props: Pick<ComponentProps<typeof Screen>, 'header' | 'hasTabBar'>) {
  const { t } = useTranslation();
  const router = useRouter();
  const unlockButton = (
    <Button
      label={t('insights.unlock')}
      icon={LockOpen}
      onPress={() => router.navigate('/paywall')}
    />
  );
  return (
    <Screen {...props} footer={unlockButton}>
      <Card>
        <View>
          <AppText role="heading" variant="headline">
            {t('insights.lockedTitle')}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('insights.lockedExample')}
          </AppText>
        </View>
        <ExampleChart />
        <VerdictLegend />
      </Card>
      <ListCard>
        {INSIGHTS_TABS.map((tab) => (
          <View key={tab} accessible style={styles.benefit}>
            <Icon icon={TAB_ICONS[tab]} color="accent" />
            <View style={styles.fill}>
              <AppText variant="bodyStrong">{t(`insights.tabs.${tab}`)}</AppText>
              <AppText variant="caption" color="textMuted">
                {t(`insights.purpose.${tab}`)}
              </AppText>
            </View>
          </View>
        ))}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  chart: { direction: 'ltr', flexDirection: 'row', gap: SPACING.sm },
  benefit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
