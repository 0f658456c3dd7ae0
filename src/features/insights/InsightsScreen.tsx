import { useTranslation } from 'react-i18next';

import { Screen } from '../../ui/screen/Screen';
import { TabHeader } from '../../ui/screen/TabHeader';

export function InsightsScreen() {
  const { t } = useTranslation();
  return (
    <Screen hasTabBar header={<TabHeader title={t('app.tabs.insights')} />}>
      {null}
    </Screen>
  );
}
