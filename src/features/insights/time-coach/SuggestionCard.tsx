import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Target from 'lucide-react-native/icons/target';
import { StyleSheet, View } from 'react-native';

import type { TimeCoach } from '../../../domain/coaching/timeCoach';
import { useTextContext } from '../../../ui/charts/useGameText';
import { AppText } from '../../../ui/primitives/AppText';
import { Icon } from '../../../ui/primitives/Icon';
import { Touchable } from '../../../ui/primitives/Touchable';
import { useTheme } from '../../../ui/theme/theme';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';
import { useBudgetSuggestion } from './useBudgetSuggestion';

export function SuggestionCard({ coach }: { coach: TimeCoach }) {
  const { t, formatters } = useTextContext();
  const { colors } = useTheme();
  const suggestion = useBudgetSuggestion(coach);
  if (suggestion === null) {
    return null;
  }
  const { headline, isSaved, isSaving, onPress } = suggestion;
  return (
    <Touchable
      aria-label={formatters.joinDetails([headline.title, headline.detail])}
      accessibilityHint={isSaved ? t('budgets.title') : t('budgets.add')}
      disabled={isSaving}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.accentContainer }]}
    >
      <Icon icon={Target} size={26} color="accent" />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{headline.title}</AppText>
        <AppText variant="caption" color="textMuted">
          {headline.detail}
        </AppText>
      </View>
      <Icon icon={isSaved ? ChevronRight : CirclePlus} color="accent" isDirectional />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1 },
});
