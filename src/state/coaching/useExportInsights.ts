import { useTranslation } from 'react-i18next';

import type { TrendInterval } from '../../domain/coaching/dateRanges';
import { buildInsightsReport } from '../../reports/insights/buildInsightsReport';
import { getInsightsSnapshot } from '../../storage/coaching/getInsightsSnapshot';
import { useGameCountQuery } from '../games/gameQueries';
import { useShareReport } from '../reports/useShareReport';
import { useAppRuntime } from '../useAppRuntime';

interface ExportOptions {
  playerKey: string | null;
  playerName: string;
  interval: TrendInterval;
}

export function useExportInsights() {
  const { t } = useTranslation();
  const { database, services } = useAppRuntime();
  const { data: gameCount = 0 } = useGameCountQuery();
  const { shareReport, isSharing } = useShareReport();

  function exportInsights({ playerKey, playerName, interval }: ExportOptions) {
    shareReport({
      baseName: `${t('app.tabs.insights')} ${playerName}`,
      buildReport: async (context) => {
        const snapshot = await getInsightsSnapshot(database, {
          playerKey,
          interval,
          firstWeekday: services.locale.getFirstWeekday(),
          nowMs: services.timeSource.getEpochMs(),
        });
        return buildInsightsReport(context, playerName, snapshot);
      },
    });
  }

  return { exportInsights, canExport: gameCount > 0 && !isSharing };
}
