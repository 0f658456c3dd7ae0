import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../primitives/AppText';
import { Card } from '../primitives/Card';
import { SPACING } from '../theme/tokens';

interface IntroCardProps {
  title: string;
  message: string;
  /** The main action of the screen. */
  children: ReactNode;
}

export function IntroCard({ title, message, children }: IntroCardProps) {
  return (
    <Card>
      <View style={styles.heading}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <AppText variant="label" color="textMuted">
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
});
