import { useTranslation } from 'react-i18next';

import { formatClockTime, getDisplayedMs } from '../../../domain/clock/clockDisplay';
import { formatDuration } from '../../../domain/clock/duration';
import { SIDES } from '../../../domain/game/side';
import type { LiveGame } from '../../../domain/live-game/liveGame';
import { MAX_CLOCK_MS, MIN_CLOCK_MS } from '../../../domain/time-control/timeControl';
import { getPlayerLabel } from '../../../i18n/gameLabels';
import { useFormatters } from '../../../i18n/useFormatters';
import { useLiveGameActions } from '../../../state/live-game/useLiveGame';
import { AppText } from '../../../ui/primitives/AppText';
import { DurationField } from '../../../ui/primitives/DurationField';
import { SegmentedControl } from '../../../ui/primitives/SegmentedControl';
import { Touchable } from '../../../ui/primitives/Touchable';
import { FormSheet } from '../../../ui/sheets/FormSheet';
import { AdjustSteps } from './AdjustSteps';
import { useAdjustForm } from './useAdjustForm';

export function AdjustSheet({ game, onClose }: { game: LiveGame; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatThinkTime, joinDetails } = useFormatters();
  const { dispatchCommand } = useLiveGameActions();
  const form = useAdjustForm(game.clock);
  const editedMs = form.editedMs[form.selectedSide];
  const deltaMs = getDisplayedMs(editedMs) - getDisplayedMs(form.currentMs[form.selectedSide]);
  const rangeMessage = t('common.durationRange', {
    min: formatDuration(MIN_CLOCK_MS),
    max: formatDuration(MAX_CLOCK_MS),
  });

  function formatDelta(durationMs: number): string {
    return `${durationMs < 0 ? '−' : '+'}${formatThinkTime(Math.abs(durationMs))}`;
  }

  function saveTimes() {
    if (form.isInputInvalid) return;
    for (const side of form.changedSides) {
      dispatchCommand({ type: 'adjust', side, remainingMs: form.editedMs[side] });
    }
    onClose();
  }

  return (
    <FormSheet
      title={t('play.adjust.title')}
      saveLabel={t('play.adjust.confirm')}
      hasChanges={form.changedSides.length > 0 || form.isInputInvalid}
      onSave={saveTimes}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('common.players')}
        options={SIDES.map((side) => ({
          value: side,
          label: joinDetails([
            getPlayerLabel(t, game.names[side], side),
            formatClockTime(form.currentMs[side]),
          ]),
        }))}
        selectedValue={form.selectedSide}
        onSelect={form.selectSide}
      />
      {form.typedInput ? (
        <DurationField
          label={t('play.adjust.timeLeft')}
          value={form.typedInput}
          onChange={form.changeInput}
          error={form.isInputInvalid ? rangeMessage : undefined}
          autoFocus
        />
      ) : (
        <Touchable
          aria-label={t('play.adjust.timeLeft')}
          aria-valuetext={formatClockTime(editedMs)}
          accessibilityHint={t('play.adjust.typeHint')}
          onPress={form.startTyping}
        >
          <AppText variant="numeralDisplay" align="center">
            {formatClockTime(editedMs)}
          </AppText>
          <AppText variant="caption" color="accent" align="center">
            {joinDetails([deltaMs === 0 ? null : formatDelta(deltaMs), t('play.adjust.typeHint')])}
          </AppText>
        </Touchable>
      )}
      <AdjustSteps formatStep={formatDelta} onStep={form.applyStep} />
    </FormSheet>
  );
}
