import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../primitives/Button';

export function OpenDiaryButton() {
  const { t } = useTranslation();
  const router = useRouter();
  return <Button label={t('backup.openDiary')} onPress={() => router.dismissTo('/diary')} />;
}
