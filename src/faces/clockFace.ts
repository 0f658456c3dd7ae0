import type { ComponentType, ReactNode } from 'react';

import type { Side } from '../domain/game/side';
import type { TimingMode } from '../domain/time-control/timeControl';
import type { BoardColors } from '../graphics/boardColors';
import type { DigitOutlines } from './shared/digits/layoutDigits';
import type { HalfPalette, HalfPalettes, HalfState } from './shared/halfPalette';
import type { LabelStyle } from './shared/labels/labelStyle';
import type { Box } from './shared/layout/box';
import type { HalfGeometry } from './shared/layout/halfGeometry';
import type { HalfRegions } from './shared/layout/halfRegions';

/** Everything about one half that stays the same from one tick to the next. */
export interface HalfAppearance {
  geometry: HalfGeometry;
  regions: HalfRegions;
  palette: HalfPalette;
  state: HalfState;
  /** True for the half that has the players' attention: ready, running or flagged. */
  isHighlighted: boolean;
  timingMode: TimingMode;
}

export interface GaugeProps {
  box: Box;
  palette: HalfPalette;
  /** The remaining time, rounded as the digits show it. */
  displayedMs: number;
  /** The remaining share of the time, in 0..1. */
  fraction: number;
}

export interface DigitsProps {
  text: string;
  palette: HalfPalette;
  isHighlighted: boolean;
}

export interface HeaderProps {
  side: Side;
  name: string;
  moveText?: string;
}

export interface ClockFace {
  id: string;
  /** A product name, the same in every language. */
  name: string;
  isPro: boolean;
  backgroundColor: string;
  statusBarStyle: 'light' | 'dark';
  boardColors: BoardColors;
  control: { backgroundColor: string; iconColor: string; isSquare?: boolean };
  digitOutlines: DigitOutlines;
  labelStyle: LabelStyle;
  palettes: HalfPalettes;
  getRegions: (geometry: HalfGeometry) => HalfRegions;
  /** Draws what does not depend on the time. A tick never renders it. */
  Artwork: ComponentType<HalfAppearance>;
  /** Draws time-dependent SVG elements inside `regions.gauge`. */
  Gauge?: ComponentType<GaugeProps>;
  /** Replaces the solid digits with layers of `GlyphPaths`. */
  Digits?: ComponentType<DigitsProps>;
  /** Replaces the line with the name and the move number where both fit on one line. */
  Header?: ComponentType<HeaderProps>;
  /** Replaces the dot that marks the player's color. */
  SideMarker?: ComponentType<{ side: Side }>;
  /** Wraps each group of labels, for artwork that text cannot be read on. */
  LabelContainer?: ComponentType<{ children: ReactNode }>;
}
