import { useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Target from 'lucide-react-native/icons/target';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../primitives/AppText';
import { Button } from '../primitives/Button';
import { Card, ListCard } from '../primitives/Card';
import { Icon } from '../primitives/Icon';
import { LeftToRight } from '../primitives/LeftToRight';
import { Screen } from '../screen/Screen';
import { SPACING } from '../theme/tokens';
import { INSIGHTS_TABS, TAB_ICONS } from './insightsTabs';
import { VerdictLegend } from './VerdictLegend';
import { VerdictStack } from './VerdictStack';

/** The time-trouble share of each column of the example chart. */
const EXAMPLE_SHARES = [0.66, 0.55, 0.6, 0.46, 0.38, 0.4, 0.26, 0.18];

function ExampleChart() {
  return (
    <LeftToRight style={styles.chart}>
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
    </LeftToRight>
  );
}

interface FeatureRowProps {
  icon: LucideIcon;
  title: string;
  description: string;
}

function FeatureRow({ icon, title, description }: FeatureRowProps) {
  return (
    <View accessible style={styles.featureRow}>
      <Icon icon={icon} color="accent" />
      <View style={styles.fill}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      </View>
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
          <AppText role="heading" variant="title">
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
          <FeatureRow
            key={tab}
            icon={TAB_ICONS[tab]}
            title={t(`insights.tabs.${tab}`)}
            description={t(`insights.purpose.${tab}`)}
          />
        ))}
        <FeatureRow
          icon={Target}
          title={t('budgets.title')}
          description={t('budgets.emptyTitle')}
        />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  chart: { flexDirection: 'row', gap: SPACING.sm },
  featureRow: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
