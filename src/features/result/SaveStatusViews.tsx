import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/primitives/AppText';
import { Button } from '../../ui/primitives/Button';
import { Icon } from '../../ui/primitives/Icon';
import { Notice } from '../../ui/primitives/Notice';
import { SPACING } from '../../ui/theme/tokens';
import type { SaveStatus } from './useResult';

export function SaveStatusLabel({ saveStatus }: { saveStatus: SaveStatus }) {
  const { t } = useTranslation();
  const hasFailed = saveStatus === 'failed';
  return (
    <View style={styles.status}>
      {saveStatus === 'saved' && <Icon icon={Check} size={16} color="positive" />}
      {hasFailed && <Icon icon={CircleAlert} size={16} color="error" />}
      <AppText
        variant="caption"
        color={hasFailed ? 'error' : 'textMuted'}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {t(`result.saveStatus.${saveStatus}`)}
      </AppText>
    </View>
  );
}

export function SaveFailedNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="error"
      title={t('result.saveFailedTitle')}
      message={t('result.saveFailedMessage')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
