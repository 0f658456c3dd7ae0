import type { SideFilter } from '../../domain/coaching/sideFilter';
import type { Verdict } from '../../domain/coaching/verdict';

// Translated text and chart proportions. The Insights tabs and the report both draw these.

/** The games behind a figure. */
export interface GameSelection {
  title: string;
  filter: SideFilter;
}

export interface Headline {
  /** What the figures mean for the player. */
  title: string;
  /** The games on which `title` rests. */
  detail: string;
}

export interface Figure {
  label: string;
  value: string;
  notes: string[];
  /** Null when no game has the figure. */
  selection: GameSelection | null;
}

export interface VerdictColumn {
  axisLabel: string;
  gameCount: number;
  /** From top to bottom, without empty parts. The shares add up to 1. */
  parts: { verdict: Verdict; share: number }[];
  /** The text alternative of the column. */
  summary: string;
  selection: GameSelection;
}

export interface Bar {
  label: string;
  gameCountLabel: string;
  value: string;
  /** The length relative to the longest bar, from 0 to 1. */
  ratio: number;
  isEmphasized: boolean;
  selection: GameSelection;
}

export interface BarChart {
  headline: Headline;
  bars: Bar[];
}

export interface ResultPart {
  outcome: 'won' | 'drawn' | 'lost';
  share: number;
  label: string;
}

/** An opponent, an opening or a variation. */
export interface ScoreLine {
  title: string;
  score: string;
  detail: string;
  /** Without empty parts. The shares add up to 1. */
  parts: ResultPart[];
  /** The text alternative of the whole line. */
  summary: string;
  selection: GameSelection;
}
