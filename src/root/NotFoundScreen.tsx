import { useRouter } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/primitives/Button';
import { MessageView } from '../ui/screen/MessageView';
import { Screen } from '../ui/screen/Screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen>
      <MessageView icon={Compass} title={t('app.notFoundTitle')}>
        <Button label={t('app.goHome')} onPress={() => router.dismissTo('/')} />
      </MessageView>
    </Screen>
  );
}
