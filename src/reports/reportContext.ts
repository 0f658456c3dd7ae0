import type { TFunction } from 'i18next';

import type { ColorScheme, Palette } from '../graphics/palette';

/** The subset of the app's formatters that reports use. */
interface ReportFormatters {
  formatNumber: (value: number) => string;
  formatPercent: (ratio: number) => string;
  formatDate: (
    epochMs: number,
    style: 'time' | 'shortDay' | 'fullDate' | 'shortMonth' | 'monthAndYear' | 'narrowWeekday',
  ) => string;
  formatThinkTime: (durationMs: number) => string;
  formatTimeSpan: (durationMs: number) => string;
  joinDetails: (details: readonly (string | null | undefined)[]) => string;
}

export interface TextContext {
  t: TFunction;
  formatters: ReportFormatters;
}

/** The language and look of a report. */
export interface ReportContext extends TextContext {
  languageTag: string;
  direction: 'ltr' | 'rtl';
  /** A report follows the reader's color scheme and prints in the light one. */
  palettes: Record<ColorScheme, Palette>;
  isColorBlind: boolean;
}
