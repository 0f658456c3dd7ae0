import { useTranslation } from 'react-i18next';

import { getCategory } from '../../domain/time-control/category';
import { TOURNAMENT_PRESETS } from '../../domain/time-control/presets';
import type { TimeControl } from '../../domain/time-control/timeControl';
import { getControlLabel } from '../../i18n/gameLabels';
import { useFormatters } from '../../i18n/useFormatters';
import { MenuSheet } from '../../ui/sheets/MenuSheet';
import { CATEGORY_ICONS } from './categoryIcons';
import { describeControl } from './describeControl';

interface TournamentPresetsSheetProps {
  onSelect: (control: TimeControl) => void;
  onClose: () => void;
}

export function TournamentPresetsSheet({ onSelect, onClose }: TournamentPresetsSheetProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <MenuSheet
      title={t('home.tournamentPresets')}
      message={t('editor.tournamentStartHint')}
      items={TOURNAMENT_PRESETS.map((preset) => ({
        label: getControlLabel(t, preset),
        description: describeControl(t, formatters, preset),
        icon: CATEGORY_ICONS[getCategory(preset)],
        onSelect: () => onSelect(preset),
      }))}
      onClose={onClose}
    />
  );
}
