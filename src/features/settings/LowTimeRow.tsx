import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SECOND_MS } from '../../domain/clock/duration';
import { parseWholeNumber } from '../../domain/input/parseWholeNumber';
import { MAX_LOW_TIME_SEC } from '../../domain/settings/settings';
import { useFormatters } from '../../i18n/useFormatters';
import { useSetting, useUpdateSettings } from '../../state/settings/useSettings';
import { AppText } from '../../ui/primitives/AppText';
import { ListRow } from '../../ui/primitives/ListRow';
import { StepperField } from '../../ui/primitives/StepperField';
import { FormSheet } from '../../ui/sheets/FormSheet';

const STEP_SECONDS = 5;

function LowTimeSheet({ lowTimeSec, onClose }: { lowTimeSec: number; onClose: () => void }) {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const [text, setText] = useState(String(lowTimeSec));
  const seconds = parseWholeNumber(text);
  const isValid = seconds !== null && seconds <= MAX_LOW_TIME_SEC;

  function saveThreshold() {
    if (isValid) {
      updateSettings({ lowTimeSec: seconds });
      onClose();
    }
  }

  return (
    <FormSheet
      title={t('settings.lowTime')}
      message={t('settings.lowTimeHint')}
      hasChanges={seconds !== lowTimeSec}
      onSave={saveThreshold}
      onClose={onClose}
    >
      <StepperField
        label={t('settings.lowTimeSeconds')}
        value={text}
        onChangeText={setText}
        min={0}
        max={MAX_LOW_TIME_SEC}
        step={STEP_SECONDS}
        isInvalid={!isValid}
      >
        <AppText>{t('settings.lowTimeSeconds')}</AppText>
      </StepperField>
    </FormSheet>
  );
}

export function LowTimeRow() {
  const { t } = useTranslation();
  const { formatTimeSpan } = useFormatters();
  const lowTimeSec = useSetting('lowTimeSec');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('settings.lowTime')}
        icon={AlarmClock}
        value={lowTimeSec === 0 ? t('settings.off') : formatTimeSpan(lowTimeSec * SECOND_MS)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LowTimeSheet lowTimeSec={lowTimeSec} onClose={() => setIsOpen(false)} />}
    </>
  );
}
