import { useTranslation } from 'react-i18next';

import { formatDuration } from '../../domain/clock/duration';
import type { DurationInput } from '../../domain/input/durationInput';
import { MAX_CLOCK_MS } from '../../domain/time-control/timeControl';
import { AppText } from '../../ui/primitives/AppText';
import { DurationField } from '../../ui/primitives/DurationField';
import { getFieldLabel } from './getFieldLabel';

interface ClockTimeFieldProps {
  title: string;
  group: string | undefined;
  value: DurationInput;
  onChange: (value: DurationInput) => void;
  minMs: number;
  isInvalid: boolean;
}

export function ClockTimeField({
  title,
  group,
  minMs,
  isInvalid,
  ...fieldProps
}: ClockTimeFieldProps) {
  const { t } = useTranslation();
  const rangeMessage = t('common.durationRange', {
    min: formatDuration(minMs),
    max: formatDuration(MAX_CLOCK_MS),
  });
  return (
    <>
      <AppText variant="bodyStrong">{title}</AppText>
      <DurationField
        label={getFieldLabel(t, group, title)}
        error={isInvalid ? rangeMessage : undefined}
        {...fieldProps}
      />
    </>
  );
}
