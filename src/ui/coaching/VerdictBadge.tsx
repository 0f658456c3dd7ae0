import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import type { Verdict } from '../../domain/coaching/verdict';
import { VERDICT_COLORS } from '../../graphics/coachingColors';
import { ToneBadge } from './ToneBadge';

export const VERDICT_ICONS = { clean: Check, scrambled: Zap, flagged: Flag };

export function VerdictBadge({ verdict }: { verdict: Verdict }) {
  const { t } = useTranslation();
  return (
    <ToneBadge
      tone={VERDICT_COLORS[verdict].tone}
      icon={VERDICT_ICONS[verdict]}
      label={t(`verdict.name.${verdict}`)}
    />
  );
}
