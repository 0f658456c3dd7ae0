import type { TFunction } from 'i18next';

import { formatDuration, MINUTE_MS } from '../../domain/clock/duration';
import { SIDES } from '../../domain/game/side';
import { formatSideNotation, hasTimeOdds } from '../../domain/time-control/notation';
import type { SideControl, TimeControl } from '../../domain/time-control/timeControl';
import type { Formatters } from '../../i18n/formatters';

function describePeriods(
  t: TFunction,
  formatters: Formatters,
  { baseMs, additionalPeriods }: SideControl,
): string {
  // Players say "90 min", not "1 h 30 min".
  const formatTime = (durationMs: number) =>
    durationMs % MINUTE_MS === 0
      ? t('format.minutes', { minutes: formatters.formatNumber(durationMs / MINUTE_MS) })
      : formatDuration(durationMs);
  const [secondPeriod, thirdPeriod] = additionalPeriods;
  if (!secondPeriod) {
    return formatTime(baseMs);
  }
  const values = {
    count: secondPeriod.afterMoveNumber,
    firstTime: formatTime(baseMs),
    lastTime: formatTime((thirdPeriod ?? secondPeriod).addedMs),
  };
  return thirdPeriod
    ? t('home.control.threePeriods', {
        ...values,
        secondMoveCount: thirdPeriod.afterMoveNumber - secondPeriod.afterMoveNumber,
        secondTime: formatTime(secondPeriod.addedMs),
      })
    : t('home.control.twoPeriods', values);
}

/** Describes the first increment or delay, and each later change of it. */
function describeBonuses(
  t: TFunction,
  { formatTimeSpan }: Formatters,
  sideControl: SideControl,
): string[] {
  const { mode, incMs, additionalPeriods } = sideControl;
  if (mode === 'none') {
    return [];
  }
  const laterBonuses = additionalPeriods
    .filter((period, index) => period.incMs !== (additionalPeriods[index - 1] ?? sideControl).incMs)
    .map((period) =>
      t(`home.control.laterBonus.${mode}`, {
        time: formatTimeSpan(period.incMs),
        moveNumber: period.afterMoveNumber + 1,
      }),
    );
  return incMs === 0
    ? laterBonuses
    : [t(`home.control.bonus.${mode}`, { time: formatTimeSpan(incMs) }), ...laterBonuses];
}

function formatSideTime(sideControl: SideControl): string {
  const hasOnlyBaseTime = sideControl.incMs === 0 && sideControl.additionalPeriods.length === 0;
  return hasOnlyBaseTime ? formatDuration(sideControl.baseMs) : formatSideNotation(sideControl);
}

/** Describes `control` in words, such as `40 moves in 90 min, then 30 min · +30 s`. */
export function describeControl(
  t: TFunction,
  formatters: Formatters,
  control: TimeControl,
): string {
  return formatters.joinDetails(
    hasTimeOdds(control)
      ? SIDES.map((side) =>
          t(`home.control.sideTime.${side}`, { time: formatSideTime(control[side]) }),
        )
      : [
          describePeriods(t, formatters, control.white),
          ...describeBonuses(t, formatters, control.white),
        ],
  );
}
