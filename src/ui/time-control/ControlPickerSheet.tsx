import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatControlNotation } from '../../domain/time-control/notation';
import { STANDARD_PRESETS, TOURNAMENT_PRESETS } from '../../domain/time-control/presets';
import type { TimeControl } from '../../domain/time-control/timeControl';
import { getControlLabel } from '../../i18n/gameLabels';
import { DividedList } from '../primitives/Card';
import { ListRow } from '../primitives/ListRow';
import { Sheet } from '../sheets/Sheet';
import { ControlEntrySheet } from './ControlEntrySheet';

interface ControlPickerSheetProps {
  customControls: readonly TimeControl[];
  message?: string;
  onSelect: (control: TimeControl) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

/** Returns one control per notation, shortest first. */
function listDistinctControls(customControls: readonly TimeControl[]): TimeControl[] {
  const allControls = [...TOURNAMENT_PRESETS, ...STANDARD_PRESETS, ...customControls];
  const controlsByNotation = new Map(
    allControls.map((control) => [formatControlNotation(control), control]),
  );
  return [...controlsByNotation.values()].sort(
    ({ white: left }, { white: right }) =>
      left.baseMs - right.baseMs || left.additionalPeriods.length - right.additionalPeriods.length,
  );
}

/** Asks for the time control of imported games. */
export function ControlPickerSheet({
  customControls,
  message,
  onSelect,
  onClose,
}: ControlPickerSheetProps) {
  const { t } = useTranslation();
  const [isEntering, setIsEntering] = useState(false);

  function selectControl(control: TimeControl) {
    onClose();
    onSelect(control);
  }

  if (isEntering) {
    return <ControlEntrySheet onSave={selectControl} onClose={() => setIsEntering(false)} />;
  }
  return (
    <Sheet title={t('pgn.control.title')} message={message} onClose={onClose}>
      <DividedList>
        <ListRow title={t('pgn.control.other')} icon={Pencil} onPress={() => setIsEntering(true)} />
        {listDistinctControls(customControls).map((control) => (
          <ListRow
            key={control.id}
            title={getControlLabel(t, control)}
            subtitle={control.name || undefined}
            accessory={null}
            onPress={() => selectControl(control)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
