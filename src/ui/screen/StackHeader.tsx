import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../primitives/AppText';
import { IconButton } from '../primitives/IconButton';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../theme/tokens';
import { useGoBack } from './useGoBack';

interface StackHeaderProps {
  title?: string;
  /** `close` is for a modal screen. */
  leaveAction?: 'back' | 'close';
  /** Defaults to going back. */
  onLeave?: () => void;
  /** Shown at the end of the header. */
  children?: ReactNode;
}

export function StackHeader({ title, leaveAction = 'back', onLeave, children }: StackHeaderProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton
        icon={leaveAction === 'back' ? ChevronLeft : X}
        label={t(`common.${leaveAction}`)}
        isDirectional
        onPress={onLeave ?? goBack}
      />
      {title !== undefined && (
        <AppText
          role="heading"
          variant="bodyStrong"
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
  title: { flex: 1 },
  actions: {
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
});
