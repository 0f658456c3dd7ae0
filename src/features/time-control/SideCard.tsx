import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Side } from '../../domain/game/side';
import {
  MAX_PERIOD_COUNT,
  MIN_CLOCK_MS,
  TIMING_MODES,
} from '../../domain/time-control/timeControl';
import { appendPeriod, type SideInput } from '../../domain/time-control/timeControlForm';
import {
  getMinPeriodMoveNumber,
  type SideValues,
} from '../../domain/time-control/validateTimeControlForm';
import { AppText } from '../../ui/primitives/AppText';
import { Card, Divider } from '../../ui/primitives/Card';
import { ListRow } from '../../ui/primitives/ListRow';
import { SegmentedControl } from '../../ui/primitives/SegmentedControl';
import { SideDot } from '../../ui/primitives/SideDot';
import { SPACING } from '../../ui/theme/tokens';
import { BonusField } from './BonusField';
import { ClockTimeField } from './ClockTimeField';
import { getFieldLabel } from './getFieldLabel';
import { PeriodFields } from './PeriodFields';

interface SideCardProps {
  /** Undefined when the card sets both sides. */
  side?: Side;
  input: SideInput;
  /** The parsed fields, or undefined while errors are hidden. */
  values: SideValues | undefined;
  onChange: (input: SideInput) => void;
}

export function SideCard({ side, input, values, onChange }: SideCardProps) {
  const { t } = useTranslation();
  const sideLabel = side && t(`chess.side.${side}`);
  const isInvalid = (field: keyof SideValues) =>
    values !== undefined && values[field] === undefined;
  return (
    <Card>
      {side && (
        <View style={styles.header}>
          <SideDot side={side} />
          <AppText role="heading" variant="title">
            {sideLabel}
          </AppText>
        </View>
      )}
      <ClockTimeField
        title={t('editor.startingTime')}
        group={sideLabel}
        value={input.baseTime}
        onChange={(baseTime) => onChange({ ...input, baseTime })}
        minMs={MIN_CLOCK_MS}
        isInvalid={isInvalid('baseMs')}
      />
      <AppText variant="bodyStrong">{t('editor.timePerMove')}</AppText>
      <SegmentedControl
        label={getFieldLabel(t, sideLabel, t('editor.timePerMove'))}
        options={TIMING_MODES.map((mode) => ({ value: mode, label: t(`chess.mode.${mode}`) }))}
        selectedValue={input.mode}
        onSelect={(mode) => onChange({ ...input, mode })}
      />
      <BonusField
        mode={input.mode}
        group={sideLabel}
        value={input.incSeconds}
        onChangeText={(incSeconds) => onChange({ ...input, incSeconds })}
        isInvalid={isInvalid('incMs')}
      />
      {input.periods.map((period, index) => (
        <PeriodFields
          key={index}
          periodNumber={index + 2}
          sideLabel={sideLabel}
          mode={input.mode}
          minMoveNumber={getMinPeriodMoveNumber(input, index)}
          input={period}
          values={values?.additionalPeriods[index]}
          onChange={(editedPeriod) =>
            onChange({
              ...input,
              periods: input.periods.map((other) => (other === period ? editedPeriod : other)),
            })
          }
          onRemove={() =>
            onChange({ ...input, periods: input.periods.filter((other) => other !== period) })
          }
        />
      ))}
      {input.periods.length + 1 < MAX_PERIOD_COUNT && (
        <View style={styles.lastRow}>
          <Divider />
          <ListRow
            title={t('editor.addPeriod')}
            aria-label={getFieldLabel(t, sideLabel, t('editor.addPeriod'))}
            titleVariant="bodyStrong"
            color="accent"
            icon={Plus}
            accessory={null}
            onPress={() => onChange(appendPeriod(input))}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  lastRow: { marginTop: SPACING.xs, marginBottom: -SPACING.lg },
});
