import { useTranslation } from 'react-i18next';

import type { BySide } from '../../domain/game/side';
import { getCategory } from '../../domain/time-control/category';
import { getMaxGameDurationMs } from '../../domain/time-control/gameDuration';
import type { SideControl } from '../../domain/time-control/timeControl';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../../ui/primitives/AppText';

const TYPICAL_MOVE_COUNT = 40;

export function DurationSummary({ sideControls }: { sideControls: BySide<SideControl> }) {
  const { t } = useTranslation();
  const { formatTimeSpan, joinDetails } = useFormatters();
  const duration = formatTimeSpan(getMaxGameDurationMs(sideControls, TYPICAL_MOVE_COUNT));
  return (
    <AppText variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
      {joinDetails([
        t(`chess.category.${getCategory(sideControls)}`),
        t('editor.duration', { duration }),
      ])}
    </AppText>
  );
}
