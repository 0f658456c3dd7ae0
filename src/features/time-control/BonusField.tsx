import { useTranslation } from 'react-i18next';

import { SECOND_MS } from '../../domain/clock/duration';
import { MAX_INC_MS, type TimingMode } from '../../domain/time-control/timeControl';
import { AppText } from '../../ui/primitives/AppText';
import { StepperField } from '../../ui/primitives/StepperField';
import { getFieldLabel } from './getFieldLabel';

interface BonusFieldProps {
  mode: TimingMode;
  group: string | undefined;
  value: string;
  onChangeText: (text: string) => void;
  isInvalid: boolean;
}

/** The increment or delay in seconds. A mode without one has no field. */
export function BonusField({ mode, group, ...fieldProps }: BonusFieldProps) {
  const { t } = useTranslation();
  if (mode === 'none') {
    return null;
  }
  return (
    <StepperField
      label={getFieldLabel(t, group, t('editor.secondsPerMove'))}
      min={0}
      max={MAX_INC_MS / SECOND_MS}
      {...fieldProps}
    >
      <AppText variant="labelMedium">{t('editor.secondsPerMove')}</AppText>
      <AppText variant="caption" color="textMuted">
        {t(`editor.modeHint.${mode}`)}
      </AppText>
    </StepperField>
  );
}
