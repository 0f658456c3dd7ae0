/** The palette colors of each verdict: its text and container (`tone`) and its chart fill. */
export const VERDICT_COLORS = {
  clean: { tone: 'positive', fill: 'positive' },
  scrambled: { tone: 'warning', fill: 'warningFill' },
  flagged: { tone: 'negative', fill: 'negativeFill' },
} as const;

/** A calendar day by heat level: the opacity of its `positive` fill, and its text color. */
export const HEAT_STYLES = [
  { opacity: 0, textColor: 'textMuted' },
  { opacity: 0.18, textColor: 'text' },
  { opacity: 0.45, textColor: 'text' },
  { opacity: 1, textColor: 'onPositive' },
] as const;

/** The palette colors of each part of a result bar. */
export const OUTCOME_COLORS = {
  won: { fill: 'positive', text: 'onPositive' },
  drawn: { fill: 'surfaceMuted', text: 'text' },
  lost: { fill: 'negativeContainer', text: 'negative' },
} as const;
