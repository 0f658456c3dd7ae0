import { useCallback, useMemo } from 'react';

import type { Game } from '../../domain/game/game';
import { buildTimeline, hasThinkTime } from '../../domain/game/timeline';
import { buildMoveTimeChart, MOVE_TIME_CHART_HEIGHT } from '../../graphics/charts/moveTimeChart';
import { describeMoveTimes, describeTimedMove } from '../../reports/gameDescriptions';
import { ChartCard, type ChartSelectionProps } from './ChartCard';
import { usePlayerLabels, useTextContext } from './useGameText';

/** The move-time chart. Renders nothing for a game without a timed move. */
export function MoveTimeCard({ game, ...selection }: ChartSelectionProps & { game: Game }) {
  const context = useTextContext();
  const { formatThinkTime } = context.formatters;
  const names = usePlayerLabels(game);
  const timeline = useMemo(() => buildTimeline(game), [game]);
  const buildDrawing = useCallback(
    (width: number) => buildMoveTimeChart({ timeline, names, formatThinkTime, width }),
    [timeline, names, formatThinkTime],
  );
  if (!timeline.some(hasThinkTime)) {
    return null;
  }

  const selectedEntry = timeline.find((entry) => entry.ply === selection.selectedPly);
  return (
    <ChartCard
      title={context.t('charts.moveTime')}
      summary={describeMoveTimes(context, timeline, names)}
      selectionText={selectedEntry && describeTimedMove(context, selectedEntry)}
      height={MOVE_TIME_CHART_HEIGHT}
      buildDrawing={buildDrawing}
      {...selection}
    />
  );
}
