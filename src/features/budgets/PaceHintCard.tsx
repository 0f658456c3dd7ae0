import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';

import { useSetting, useUpdateSettings } from '../../state/settings/useSettings';
import { ListCard } from '../../ui/primitives/Card';
import { SwitchRow } from '../../ui/primitives/SwitchRow';

export function PaceHintCard() {
  const { t } = useTranslation();
  const isOn = useSetting('paceHint');
  const updateSettings = useUpdateSettings();
  return (
    <ListCard>
      <SwitchRow
        title={t('budgets.paceHint')}
        subtitle={t('budgets.paceHintDescription')}
        icon={Gauge}
        isOn={isOn}
        onChange={(paceHint) => updateSettings({ paceHint })}
      />
    </ListCard>
  );
}
