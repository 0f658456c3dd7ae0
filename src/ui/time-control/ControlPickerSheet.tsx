import { useTranslation } from 'react-i18next';

import { formatControlNotation } from '../../domain/time-control/notation';
import { STANDARD_PRESETS, TOURNAMENT_PRESETS } from '../../domain/time-control/presets';
import type { TimeControl } from '../../domain/time-control/timeControl';
import { getControlLabel } from '../../i18n/gameLabels';
import { OptionSheet } from '../sheets/OptionSheet';

interface ControlPickerSheetProps {
  customControls: readonly TimeControl[];
  onSelect: (control: TimeControl) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

/** Asks for the time control of imported games. */
export function ControlPickerSheet({ customControls, onSelect, onClose }: ControlPickerSheetProps) {
  const { t } = useTranslation();
  const controls = new Map(
    [...STANDARD_PRESETS, ...TOURNAMENT_PRESETS, ...customControls].map((control) => [
      formatControlNotation(control),
      control,
    ]),
  );
  return (
    <OptionSheet
      title={t('pgn.control.title')}
      options={[...controls].map(([value, control]) => ({
        value,
        label: getControlLabel(t, control),
      }))}
      selectedValue={undefined}
      onSelect={(notation) => {
        const control = controls.get(notation);
        if (control) onSelect(control);
      }}
      onClose={onClose}
    />
  );
}
