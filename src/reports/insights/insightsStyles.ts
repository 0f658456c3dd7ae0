import { BUDGET_HISTORY_LENGTH } from '../../domain/coaching/budget';
import { HEAT_STYLES, OUTCOME_COLORS, VERDICT_COLORS } from '../../graphics/coachingColors';
import { getCssColor } from '../reportStyles';

const VERDICT_RULES = Object.entries(VERDICT_COLORS).map(
  ([verdict, { fill }]) => `.${verdict} { background-color: ${getCssColor(fill)}; }`,
);
const OUTCOME_RULES = Object.entries(OUTCOME_COLORS).map(
  ([outcome, { fill, text }]) =>
    `.${outcome} { background-color: ${getCssColor(fill)}; color: ${getCssColor(text)}; }`,
);
const HEAT_RULES = HEAT_STYLES.map(
  ({ baseColor, opacity, textColor }, heatLevel) =>
    `.heat-${heatLevel} { color: ${getCssColor(textColor)}; background: color-mix(in srgb, var(--positive) ${opacity * 100}%, ${getCssColor(baseColor)}); }`,
);

export const INSIGHTS_STYLES = `
main > header { display: grid; gap: 4px; }
h2 { margin: 16px 0 12px; font-size: 24px; break-after: avoid; }
h3 { margin-bottom: 2px; font-size: 19px; font-weight: 600; line-height: 1.3; }
b, .emphasized p { font-weight: 600; }
.emphasized .muted { font-weight: 400; }
.icon { width: 13px; height: 13px; fill: none; stroke: currentColor; stroke-width: 2.5; stroke-linecap: round; stroke-linejoin: round; }
.badge { display: flex; align-items: center; justify-content: center; gap: 4px; }
.line { display: flex; align-items: baseline; justify-content: space-between; gap: 12px; }
.legend { display: flex; flex-wrap: wrap; gap: 4px; }
.trend { display: flex; gap: 6px; direction: ltr; color: var(--textMuted); font-size: 11px; white-space: nowrap; }
.trend > div { flex: 1; min-width: 0; display: flex; flex-direction: column; align-items: center; justify-content: flex-end; gap: 3px; }
.trend > div:nth-child(odd) bdi { visibility: hidden; }
.stack { display: flex; flex-direction: column; gap: 2px; width: 100%; height: 128px; border-radius: 6px; color: var(--surface); }
.stack:empty { background: var(--background); }
.stack > div { position: relative; flex-basis: 0; min-height: 4px; border-radius: 6px; }
.stack .icon { position: absolute; inset: 0; margin: auto; width: 11px; max-height: 80%; }
.stack .scrambled { color: #1B1D1A; }
.figures { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; }
.figure { gap: 2px; }
.line p bdi { margin-inline: 6px; }
.figure .numeral { font-size: 36px; }
.suggestion { grid-column: 1 / -1; justify-content: center; background: var(--accentContainer); }
.track, .track > div { height: 8px; border-radius: 4px; background: var(--background); }
.track > div { background: var(--positive); opacity: 0.45; }
.emphasized .track > div { opacity: 1; }
.history { display: grid; grid-template-columns: repeat(${BUDGET_HISTORY_LENGTH}, 1fr); gap: 4px; direction: ltr; }
.history .badge { padding: 8px 0; }
.scores { break-inside: auto; }
.scores .columns { column-gap: 24px; }
.score { padding-top: 12px; border-top: 1px solid var(--border); break-inside: avoid; }
.results { display: flex; gap: 2px; margin: 6px 0 4px; overflow: hidden; border-radius: 8px; direction: ltr; }
.results bdi { flex-basis: 0; padding: 2px 6px; font-size: 12px; font-weight: 600; text-align: center; white-space: nowrap; }
.variation { font-size: 13px; }
.variation span { flex-shrink: 0; }
.month { table-layout: fixed; border-collapse: separate; border-spacing: 3px; }
.month th, .month td { text-align: center; }
.month td { height: 38px; padding: 0; border-radius: 10px; font-size: 13px; line-height: 1.15; }
.month small { display: block; font-size: 10px; font-weight: 600; direction: ltr; }
.flagged, .lost { background-image: var(--stripes); }
${[...VERDICT_RULES, ...OUTCOME_RULES, ...HEAT_RULES].join('\n')}`;
