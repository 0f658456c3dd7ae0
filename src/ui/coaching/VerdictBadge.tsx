import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import type { Verdict } from '../../domain/coaching/verdict';
import { ToneBadge } from './ToneBadge';

const VERDICT_APPEARANCES = {
  clean: { tone: 'positive', icon: Check },
  scrambled: { tone: 'warning', icon: Zap },
  flagged: { tone: 'negative', icon: Flag },
} as const;

export function VerdictBadge({ verdict }: { verdict: Verdict }) {
  const { t } = useTranslation();
  return <ToneBadge {...VERDICT_APPEARANCES[verdict]} label={t(`verdict.name.${verdict}`)} />;
}
