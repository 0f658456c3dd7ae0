import { getPlayerNames } from '../../src/domain/game/game';
import type { GameRecord } from '../../src/domain/game/gameRecord';
import { getPalette } from '../../src/graphics/palette';
import { getControlLabel } from '../../src/i18n/gameLabels';
import type { GameReportData } from '../../src/reports/game/gameReportData';
import type { ReportContext } from '../../src/reports/reportContext';
import { buildLocalization } from './buildLocalization';

/** Builds the parameters of the report that a free user shares in English. */
export function buildGameReportInput(record: GameRecord) {
  const { t, formatters } = buildLocalization();
  const context: ReportContext = {
    t,
    formatters,
    languageTag: 'en',
    direction: 'ltr',
    palettes: { light: getPalette('light', false), dark: getPalette('dark', false) },
    isColorBlind: false,
  };
  const data: GameReportData = {
    ...record,
    names: getPlayerNames(record.game),
    controlLabel: getControlLabel(t, record.game.controlSnapshot),
    verdicts: [],
    markers: [],
  };
  return { context, data };
}
