import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { type InsightsTab, TAB_ICONS } from '../../ui/coaching/insightsTabs';
import { Button } from '../../ui/primitives/Button';
import { MessageView } from '../../ui/screen/MessageView';

export function EmptyTab({ tab }: { tab: InsightsTab }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <MessageView
      icon={TAB_ICONS[tab]}
      title={t(`insights.purpose.${tab}`)}
      message={t(`insights.empty.${tab}`)}
    >
      <Button label={t('diary.startGame')} onPress={() => router.navigate('/')} />
      <Button
        label={t('diary.importGames')}
        variant="secondary"
        onPress={() => router.navigate('/import')}
      />
    </MessageView>
  );
}
