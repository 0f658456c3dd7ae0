import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Period, TimingMode } from '../../domain/time-control/timeControl';
import type { PeriodInput } from '../../domain/time-control/timeControlForm';
import { MAX_PERIOD_MOVE_NUMBER } from '../../domain/time-control/validateTimeControlForm';
import { AppText } from '../../ui/primitives/AppText';
import { Divider } from '../../ui/primitives/Card';
import { IconButton } from '../../ui/primitives/IconButton';
import { StepperField } from '../../ui/primitives/StepperField';
import { BonusField } from './BonusField';
import { ClockTimeField } from './ClockTimeField';
import { getFieldLabel } from './getFieldLabel';

interface PeriodFieldsProps {
  periodNumber: number;
  sideLabel: string | undefined;
  mode: TimingMode;
  minMoveNumber: number;
  input: PeriodInput;
  /** The parsed fields, or undefined while errors are hidden. */
  values: Partial<Period> | undefined;
  onChange: (input: PeriodInput) => void;
  onRemove: () => void;
}

export function PeriodFields({
  periodNumber,
  sideLabel,
  mode,
  minMoveNumber,
  input,
  values,
  onChange,
  onRemove,
}: PeriodFieldsProps) {
  const { t } = useTranslation();
  const title = t('editor.period', { periodNumber });
  const group = getFieldLabel(t, sideLabel, title);
  const isInvalid = (field: keyof Period) => values !== undefined && values[field] === undefined;
  return (
    <>
      <Divider />
      <View style={styles.header}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <IconButton
          icon={Trash2}
          variant="plain"
          label={getFieldLabel(t, group, t('editor.removePeriod'))}
          onPress={onRemove}
        />
      </View>
      <StepperField
        label={getFieldLabel(t, group, t('editor.startsAfterMove'))}
        value={input.afterMoveNumber}
        onChangeText={(afterMoveNumber) => onChange({ ...input, afterMoveNumber })}
        min={minMoveNumber}
        max={MAX_PERIOD_MOVE_NUMBER}
        isInvalid={isInvalid('afterMoveNumber')}
      >
        <AppText variant="labelMedium">{t('editor.startsAfterMove')}</AppText>
      </StepperField>
      <ClockTimeField
        title={t('editor.timeAdded')}
        group={group}
        value={input.addedTime}
        onChange={(addedTime) => onChange({ ...input, addedTime })}
        minMs={0}
        isInvalid={isInvalid('addedMs')}
      />
      <BonusField
        mode={mode}
        group={group}
        value={input.incSeconds}
        onChangeText={(incSeconds) => onChange({ ...input, incSeconds })}
        isInvalid={isInvalid('incMs')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
