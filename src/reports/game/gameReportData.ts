import type { Verdict } from '../../domain/coaching/verdict';
import type { GameRecord } from '../../domain/game/gameRecord';
import type { BySide, Side } from '../../domain/game/side';
import type { ChartMarker } from '../../graphics/charts/timeLeftChart';

export interface SideVerdict {
  side: Side;
  verdict: Verdict;
  evidenceText: string;
}

export interface GameReportData extends GameRecord {
  /** The color stands for an unnamed player. */
  names: BySide<string>;
  controlLabel: string;
  /** Empty for a free user. */
  verdicts: readonly SideVerdict[];
  /** Empty for a free user. */
  markers: readonly ChartMarker[];
}
