import type { Palette } from '../graphics/palette';
import type { ReportContext } from './reportContext';

// The app's fonts are named but not embedded: they would exceed the size budget.
const BASE_STYLES = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  background: var(--background);
  color: var(--text);
  font: 16px/1.4 Inter, system-ui, -apple-system, "Segoe UI", Roboto, sans-serif;
  overflow-wrap: anywhere;
}
main { display: flex; flex-direction: column; gap: 12px; max-width: 920px; margin: auto; padding: 24px 16px; }
footer { padding: 0 16px 32px; text-align: center; }
h1, h2 { font-weight: 600; }
h1 { font-size: 30px; line-height: 1.25; }
h1, .serif { font-family: Literata, "Iowan Old Style", Charter, Georgia, "Noto Serif", serif; }
h2, h3 { font-size: 16px; }
svg { display: block; direction: ltr; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 4px 0; font-weight: inherit; text-align: start; }
.card { display: flex; flex-direction: column; gap: 12px; min-width: 0; padding: 16px; border-radius: 20px; background: var(--surface); break-inside: avoid; }
.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr)); gap: 12px; }
.muted { color: var(--textMuted); font-size: 14px; }
.numeral {
  font: 600 20px/1.2 "Barlow Semi Condensed", "Avenir Next Condensed", "Roboto Condensed", sans-serif-condensed, system-ui, sans-serif;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.badge { display: inline-block; padding: 3px 8px; border-radius: 8px; font-size: 12px; font-weight: 600; }
.badge.positive { background: var(--positiveContainer); color: var(--positive); }
.badge.warning { background: var(--warningContainer); color: var(--warning); }
.badge.negative { background: var(--stripes), var(--negativeContainer); color: var(--negative); }
.definitions { position: absolute; width: 0; height: 0; }
[hidden] { display: none !important; }
@page { margin: 14mm; }
@media print {
  body { background: none; }
  main { padding: 0 0 12px; }
  footer { padding: 0; }
  .card { border: 1px solid var(--border); }
}`;

const STRIPES = 'repeating-linear-gradient(135deg, #FFFFFF55 0 3px, transparent 3px 6px)';

function buildColorVariables(colors: Palette): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

/** Returns the CSS value of a palette color, which follows the reader's color scheme. */
export function getCssColor(name: keyof Palette): string {
  return `var(--${name})`;
}

/** Defines one variable per palette color, and `--stripes`: a background for color-blind mode. */
export function buildBaseStyles({ palettes, isColorBlind }: ReportContext): string {
  return `
:root { ${buildColorVariables(palettes.light)} --stripes: ${isColorBlind ? STRIPES : 'none'}; }
@media screen and (prefers-color-scheme: dark) {
  :root { color-scheme: dark; ${buildColorVariables(palettes.dark)} }
}${BASE_STYLES}`;
}
