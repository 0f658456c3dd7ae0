/** The palette colors of each verdict: its text and container (`tone`) and its chart fill. */
export const VERDICT_COLORS = {
  clean: { tone: 'positive', fill: 'positive' },
  scrambled: { tone: 'warning', fill: 'warningFill' },
  flagged: { tone: 'negative', fill: 'negativeFill' },
} as const;

/** A calendar day by heat level: `positive` is drawn at `opacity` over `baseColor`. */
export const HEAT_STYLES = [
  { baseColor: 'background', opacity: 0, textColor: 'textMuted' },
  { baseColor: 'positiveContainer', opacity: 0.06, textColor: 'text' },
  { baseColor: 'positiveContainer', opacity: 0.38, textColor: 'text' },
  { baseColor: 'positiveContainer', opacity: 1, textColor: 'onPositive' },
] as const;

/** The palette colors of each part of a result bar. */
export const OUTCOME_COLORS = {
  won: { fill: 'positive', text: 'onPositive' },
  drawn: { fill: 'surfaceMuted', text: 'text' },
  lost: { fill: 'negativeContainer', text: 'negative' },
} as const;
