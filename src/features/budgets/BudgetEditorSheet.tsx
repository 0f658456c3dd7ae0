import { StyleSheet, View } from 'react-native';

import {
  type Budget,
  type BudgetOverview,
  MAX_BUDGET_MOVE,
  MAX_BUDGET_PCT,
} from '../../domain/coaching/budget';
import type { BudgetInputError } from '../../domain/coaching/budgetInput';
import { describeBudget, describeReserve } from '../../reports/coachingDescriptions';
import { useTextContext } from '../../ui/charts/useGameText';
import { AppText } from '../../ui/primitives/AppText';
import { FieldError } from '../../ui/primitives/FieldError';
import { NumberField } from '../../ui/primitives/NumberField';
import { FormSheet } from '../../ui/sheets/FormSheet';
import { SPACING } from '../../ui/theme/tokens';
import { useBudgetForm } from './useBudgetForm';

const FIELDS = [
  { name: 'maxPctOfBase', labelKey: 'budgets.percentField', max: MAX_BUDGET_PCT },
  { name: 'byMove', labelKey: 'budgets.moveField', max: MAX_BUDGET_MOVE },
] as const;

interface BudgetEditorSheetProps {
  /** Null creates a budget. */
  budget: Budget | null;
  overview: BudgetOverview;
  onClose: () => void;
}

export function BudgetEditorSheet({ budget, overview, onClose }: BudgetEditorSheetProps) {
  const context = useTextContext();
  const { t } = context;
  const budgets = overview.histories.map((history) => history.budget);
  const { input, setInput, limit, errors, submitForm, ...status } = useBudgetForm(
    budget,
    budgets,
    onClose,
  );

  function describeError(error: BudgetInputError, max: number) {
    return error === 'outOfRange'
      ? t('common.numberRange', { min: 1, max })
      : t('budgets.errors.duplicateMove');
  }

  return (
    <FormSheet
      {...status}
      title={budget === null ? t('budgets.add') : t('budgets.edit')}
      onSave={submitForm}
      onClose={onClose}
    >
      <View style={styles.fields}>
        <View style={styles.row}>
          {FIELDS.map(({ name, labelKey }) => (
            <NumberField
              key={name}
              label={t(labelKey)}
              value={input[name]}
              onChangeText={(text) => setInput({ ...input, [name]: text })}
              isInvalid={errors[name] !== undefined}
            />
          ))}
        </View>
        <View style={styles.row}>
          {FIELDS.map(({ name, max }) => (
            <View key={name} style={styles.error}>
              <FieldError message={errors[name] && describeError(errors[name], max)} />
            </View>
          ))}
        </View>
      </View>
      {limit && (
        <View accessible>
          <AppText variant="bodyStrong" align="center">
            {describeBudget(context, limit)}
          </AppText>
          <AppText variant="label" color="textMuted" align="center">
            {describeReserve(t, limit, overview.exampleControl)}
          </AppText>
        </View>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  fields: { gap: SPACING.xs },
  error: { flex: 1 },
});
