import Languages from 'lucide-react-native/icons/languages';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { LAYOUTS, THEME_PREFERENCES } from '../../domain/settings/settings';
import { LANGUAGES } from '../../i18n/languages';
import { useSetting, useUpdateSettings } from '../../state/settings/useSettings';
import { ListCard } from '../../ui/primitives/Card';
import { ChoiceRow } from './ChoiceRow';

const LANGUAGE_OPTIONS = LANGUAGES.map(({ tag, nativeName }) => ({
  value: tag,
  label: nativeName,
}));

export function AppearanceCard() {
  const { t, i18n } = useTranslation();
  const updateSettings = useUpdateSettings();
  const layout = useSetting('layout');
  const theme = useSetting('theme');
  const language = useSetting('language');
  return (
    <ListCard>
      <ChoiceRow
        title={t('settings.layout')}
        icon={Smartphone}
        options={LAYOUTS.map((value) => ({
          value,
          label: t(`settings.layoutOption.${value}`),
          description: t(`settings.layoutHint.${value}`),
        }))}
        selectedValue={layout}
        onSelect={(value) => updateSettings({ layout: value })}
      />
      <ChoiceRow
        title={t('settings.theme')}
        icon={SunMoon}
        options={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`settings.themeOption.${value}`),
        }))}
        selectedValue={theme}
        onSelect={(value) => updateSettings({ theme: value })}
      />
      <ChoiceRow
        title={t('settings.language')}
        icon={Languages}
        options={[{ value: null, label: t('settings.deviceLanguage') }, ...LANGUAGE_OPTIONS]}
        selectedValue={language}
        valueLabel={LANGUAGE_OPTIONS.find(({ value }) => value === i18n.language)?.label}
        onSelect={(value) => updateSettings({ language: value })}
      />
    </ListCard>
  );
}
