import { useTranslation } from 'react-i18next';

import { useIsPro } from '../../state/entitlement/useEntitlement';
import { LockedInsights } from '../../ui/coaching/LockedInsights';
import { StackHeader } from '../../ui/screen/StackHeader';
import { ProBudgets } from './ProBudgets';

export function BudgetsScreen() {
  const { t } = useTranslation();
  const isPro = useIsPro();
  if (!isPro) {
    return <LockedInsights header={<StackHeader title={t('budgets.title')} />} />;
  }
  return <ProBudgets />;
}
