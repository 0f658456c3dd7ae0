import { useTranslation } from 'react-i18next';

import { Screen } from '../../ui/screen/Screen';
import { TabHeader } from '../../ui/screen/TabHeader';
import { AppearanceCard } from './AppearanceCard';
import { FaceStripCard } from './faces/FaceStripCard';
import { FeedbackCard } from './FeedbackCard';
import { LinksCard } from './LinksCard';
import { PlanCard } from './PlanCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen hasTabBar header={<TabHeader title={t('app.tabs.settings')} />}>
      <FaceStripCard />
      <FeedbackCard />
      <AppearanceCard />
      <PlanCard />
      <LinksCard />
    </Screen>
  );
}
