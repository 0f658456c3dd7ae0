import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '../primitives/Button';
import { useTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { MessageView } from './MessageView';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  /** Replaces the spinner. */
  loadingView?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, its loading state, or its failure with Retry. */
export function QueryContent<Data>({ query, loadingView, children }: QueryContentProps<Data>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isError) {
    return (
      <MessageView
        icon={CircleAlert}
        title={t('common.loadFailedTitle')}
        message={t('common.loadFailedMessage')}
      >
        <Button label={t('common.retry')} onPress={query.refetch} />
      </MessageView>
    );
  }
  if (query.data === undefined) {
    return (
      loadingView ?? (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.accent}
          style={styles.spinner}
        />
      )
    );
  }
  return children(query.data);
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACING.xxl },
});
