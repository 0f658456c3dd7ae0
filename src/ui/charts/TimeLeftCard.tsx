import { useCallback, useMemo } from 'react';

import { formatRemainingTime } from '../../domain/clock/clockDisplay';
import { hasClockReadings } from '../../domain/game/clockCurve';
import type { Game } from '../../domain/game/game';
import { buildTimeline, type TimelineEntry } from '../../domain/game/timeline';
import {
  buildTimeLeftChart,
  type ChartMarker,
  TIME_LEFT_CHART_HEIGHT,
} from '../../graphics/charts/timeLeftChart';
import { describeMove, describeTimeLeft } from '../../reports/gameDescriptions';
import { ChartCard, type ChartSelectionProps } from './ChartCard';
import { usePlayerLabels, useTextContext } from './useGameText';

const NO_MARKERS: readonly ChartMarker[] = [];

interface TimeLeftCardProps extends ChartSelectionProps {
  game: Game;
  markers?: readonly ChartMarker[];
}

/** The clock-remaining chart. Renders nothing for a game without clock readings. */
export function TimeLeftCard({ game, markers = NO_MARKERS, ...selection }: TimeLeftCardProps) {
  const context = useTextContext();
  const names = usePlayerLabels(game);
  const timeline = useMemo(() => buildTimeline(game), [game]);
  const buildDrawing = useCallback(
    (width: number) => buildTimeLeftChart({ game, names, markers, width }),
    [game, names, markers],
  );
  if (!hasClockReadings(game)) {
    return null;
  }

  function describeReading(entry: TimelineEntry): string {
    const reading = entry.clockAfterMs === null ? null : formatRemainingTime(entry.clockAfterMs);
    return context.formatters.joinDetails([describeMove(context, entry), reading]);
  }
  const selectedEntry = timeline.find((entry) => entry.ply === selection.selectedPly);
  return (
    <ChartCard
      title={context.t('charts.timeLeft')}
      summary={describeTimeLeft(context, game, names)}
      selectionText={selectedEntry && describeReading(selectedEntry)}
      height={TIME_LEFT_CHART_HEIGHT}
      buildDrawing={buildDrawing}
      {...selection}
    />
  );
}
