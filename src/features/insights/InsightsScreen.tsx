import { useTranslation } from 'react-i18next';

import { useIsPro } from '../../state/entitlement/useEntitlement';
import { LockedInsights } from '../../ui/coaching/LockedInsights';
import { TabHeader } from '../../ui/screen/TabHeader';
import { ProInsights } from './ProInsights';

export function InsightsScreen() {
  const { t } = useTranslation();
  const isPro = useIsPro();
  if (!isPro) {
    return <LockedInsights hasTabBar header={<TabHeader title={t('app.tabs.insights')} />} />;
  }
  return <ProInsights />;
}
