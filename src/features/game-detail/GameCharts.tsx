import { useMemo, useState } from 'react';

import type { Game } from '../../domain/game/game';
import { sortByThinkTime } from '../../domain/game/playerStats';
import { buildTimeline } from '../../domain/game/timeline';
import type { ChartMarker } from '../../graphics/charts/timeLeftChart';
import { MoveTimeCard } from '../../ui/charts/MoveTimeCard';
import { TimeLeftCard } from '../../ui/charts/TimeLeftCard';

interface GameChartsProps {
  game: Game;
  markers: readonly ChartMarker[];
  onOpenPly: (ply: number) => void;
}

/** Holds the selection of both charts, so that a drag re-renders no other card. */
export function GameCharts({ game, markers, onOpenPly }: GameChartsProps) {
  const [selectedPly, setSelectedPly] = useState<number | null>(null);
  const longestThinkPly = useMemo(() => sortByThinkTime(buildTimeline(game))[0]?.ply, [game]);
  const sharedProps = { game, onSelectPly: setSelectedPly, onOpenPly };
  return (
    <>
      <MoveTimeCard {...sharedProps} selectedPly={selectedPly ?? longestThinkPly} />
      <TimeLeftCard {...sharedProps} selectedPly={selectedPly} markers={markers} />
    </>
  );
}
