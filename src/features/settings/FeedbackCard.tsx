import { useRouter } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Speech from 'lucide-react-native/icons/speech';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import { useIsPro } from '../../state/entitlement/useEntitlement';
import { ListCard } from '../../ui/primitives/Card';
import { ListRow } from '../../ui/primitives/ListRow';
import { LowTimeRow } from './LowTimeRow';
import { SettingSwitchRow } from './SettingSwitchRow';

export function FeedbackCard() {
  const { t } = useTranslation();
  const router = useRouter();
  const isPro = useIsPro();
  return (
    <ListCard>
      <SettingSwitchRow settingKey="sound" icon={Volume2} />
      <SettingSwitchRow settingKey="vibration" icon={Vibrate} />
      <LowTimeRow />
      <SettingSwitchRow settingKey="colorBlind" icon={Eye} />
      {isPro ? (
        <SettingSwitchRow settingKey="voice" icon={Speech} />
      ) : (
        <ListRow
          title={t('settings.voice')}
          icon={Speech}
          value={t('common.pro')}
          onPress={() => router.navigate('/paywall')}
        />
      )}
    </ListCard>
  );
}
