import { StyleSheet, View } from 'react-native';

import type { Headline } from '../../reports/insights/insightContent';
import { AppText } from '../../ui/primitives/AppText';
import { SPACING } from '../../ui/theme/tokens';

interface HeadlineTextProps {
  headline: Headline;
  variant?: 'title' | 'bodyStrong';
}

export function HeadlineText({ headline, variant = 'title' }: HeadlineTextProps) {
  return (
    <View style={styles.headline}>
      <AppText role="heading" variant={variant}>
        {headline.title}
      </AppText>
      {headline.detail !== '' && (
        <AppText variant="caption" color="textMuted">
          {headline.detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: SPACING.xs },
});
