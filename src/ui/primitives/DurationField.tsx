import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DurationInput } from '../../domain/input/durationInput';
import { SPACING } from '../theme/tokens';
import { FieldError } from './FieldError';
import { LeftToRight } from './LeftToRight';
import { NumberField } from './NumberField';

const UNITS = ['hours', 'minutes', 'seconds'] as const;

interface DurationFieldProps {
  /** Names the three inputs for screen readers, as in `Starting time, minutes`. */
  label: string;
  value: DurationInput;
  onChange: (value: DurationInput) => void;
  error?: string;
  /** Focuses the minutes input on mount. */
  autoFocus?: boolean;
}

export function DurationField({
  label,
  value,
  onChange,
  error,
  autoFocus = false,
}: DurationFieldProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <LeftToRight style={styles.row}>
        {UNITS.map((unit) => (
          <NumberField
            key={unit}
            label={t(`format.unit.${unit}`)}
            accessibilityLabel={t('format.fieldWithUnit', {
              field: label,
              unit: t(`format.unit.${unit}`),
            })}
            value={value[unit]}
            onChangeText={(text) => onChange({ ...value, [unit]: text })}
            isInvalid={error !== undefined}
            autoFocus={autoFocus && unit === 'minutes'}
          />
        ))}
      </LeftToRight>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
});
