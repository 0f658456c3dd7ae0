import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDuration, SECOND_MS } from '../../domain/clock/duration';
import { buildSideControl, createSymmetricControl } from '../../domain/pgn/control/importedControl';
import {
  MAX_CLOCK_MS,
  MAX_INC_MS,
  MIN_CLOCK_MS,
  type TimeControl,
} from '../../domain/time-control/timeControl';
import { createTimeControlForm } from '../../domain/time-control/timeControlForm';
import { validateTimeControlForm } from '../../domain/time-control/validateTimeControlForm';
import { AppText } from '../primitives/AppText';
import { DurationField } from '../primitives/DurationField';
import { StepperField } from '../primitives/StepperField';
import { FormSheet } from '../sheets/FormSheet';

const INITIAL_FORM = createTimeControlForm(undefined);

interface ControlEntrySheetProps {
  onSave: (control: TimeControl) => void;
  onClose: () => void;
}

/** Asks for a base time and an increment. Periods, delays and odds need the editor. */
export function ControlEntrySheet({ onSave, onClose }: ControlEntrySheetProps) {
  const { t } = useTranslation();
  const [input, setInput] = useState(INITIAL_FORM.sides.white);
  const { sideValues } = validateTimeControlForm({
    ...INITIAL_FORM,
    sides: { white: input, black: input },
  });
  const { baseMs, incMs } = sideValues.white;
  const rangeMessage = t('common.durationRange', {
    min: formatDuration(MIN_CLOCK_MS),
    max: formatDuration(MAX_CLOCK_MS),
  });

  function saveControl() {
    if (baseMs !== undefined && incMs !== undefined) {
      onSave(
        createSymmetricControl(buildSideControl([{ moveCount: 0, durationMs: baseMs, incMs }])),
      );
    }
  }

  return (
    <FormSheet
      title={t('pgn.control.other')}
      hasChanges={input !== INITIAL_FORM.sides.white}
      onSave={saveControl}
      onClose={onClose}
    >
      <DurationField
        label={t('editor.startingTime')}
        value={input.baseTime}
        onChange={(baseTime) => setInput({ ...input, baseTime })}
        error={baseMs === undefined ? rangeMessage : undefined}
      />
      <StepperField
        label={t('editor.secondsPerMove')}
        min={0}
        max={MAX_INC_MS / SECOND_MS}
        value={input.incSeconds}
        onChangeText={(incSeconds) => setInput({ ...input, incSeconds })}
        isInvalid={incMs === undefined}
      >
        <AppText variant="labelMedium">{t('editor.secondsPerMove')}</AppText>
        <AppText variant="caption" color="textMuted">
          {t('editor.modeHint.fischer')}
        </AppText>
      </StepperField>
    </FormSheet>
  );
}
