import { useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Info from 'lucide-react-native/icons/info';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { useIsPro } from '../../state/entitlement/useEntitlement';
import { useSetting } from '../../state/settings/useSettings';
import { ListCard } from '../../ui/primitives/Card';
import { ListRow } from '../../ui/primitives/ListRow';

export function LinksCard() {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const router = useRouter();
  const isPro = useIsPro();
  const lastBackupAt = useSetting('lastBackupAt');
  return (
    <ListCard>
      <ListRow
        title={t('settings.budgets')}
        icon={Target}
        value={isPro ? undefined : t('common.pro')}
        onPress={() => router.navigate(isPro ? '/budgets' : '/paywall')}
      />
      <ListRow
        title={t('settings.backup')}
        icon={Archive}
        value={
          lastBackupAt === null ? t('settings.neverBackedUp') : formatDay(Date.parse(lastBackupAt))
        }
        onPress={() => router.navigate('/backup')}
      />
      <ListRow title={t('settings.about')} icon={Info} onPress={() => router.navigate('/about')} />
    </ListCard>
  );
}
