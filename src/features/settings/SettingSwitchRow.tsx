import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';

import { useSetting, useUpdateSettings } from '../../state/settings/useSettings';
import { SwitchRow } from '../../ui/primitives/SwitchRow';

interface SettingSwitchRowProps {
  settingKey: 'sound' | 'vibration' | 'colorBlind' | 'voice';
  icon: LucideIcon;
}

export function SettingSwitchRow({ settingKey, icon }: SettingSwitchRowProps) {
  const { t } = useTranslation();
  const isOn = useSetting(settingKey);
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      title={t(`settings.${settingKey}`)}
      icon={icon}
      isOn={isOn}
      onChange={(value) => updateSettings({ [settingKey]: value })}
    />
  );
}
