import { StatusBar } from 'expo-status-bar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../ui/primitives/Button';
import { MessageView } from '../ui/screen/MessageView';
import { useTheme } from '../ui/theme/theme';
import { SCREEN_MARGIN } from '../ui/theme/tokens';

export type Failure = 'unexpectedError' | 'databaseFailed' | 'newerDatabase';

/** Replaces the whole app, so it depends on neither the router nor the stores. */
export function FailureScreen({ failure, onRetry }: { failure: Failure; onRetry: () => void }) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  return (
    <SafeAreaProvider>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <MessageView
            icon={TriangleAlert}
            title={t(`app.${failure}Title`)}
            message={t(`app.${failure}Message`)}
          >
            <Button label={t('common.retry')} onPress={onRetry} />
          </MessageView>
        </ScrollView>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: SCREEN_MARGIN },
});
