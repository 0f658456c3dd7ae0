import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';

const MET_APPEARANCE = { tone: 'positive', icon: Check, labelKey: 'budgets.met' } as const;
const MISSED_APPEARANCE = { tone: 'negative', icon: X, labelKey: 'budgets.missed' } as const;

export function getBudgetAppearance(isMet: boolean) {
  return isMet ? MET_APPEARANCE : MISSED_APPEARANCE;
}
