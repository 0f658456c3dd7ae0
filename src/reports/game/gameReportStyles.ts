export const GAME_REPORT_STYLES = `
header { display: flex; flex-direction: column; align-items: flex-start; gap: 2px; padding: 0 4px 8px; }
button { padding: 0; border: 0; background: none; color: inherit; font: inherit; }
button:enabled { cursor: pointer; touch-action: manipulation; }
button:enabled:active { opacity: 0.65; }
.stack { display: flex; flex-direction: column; gap: 12px; min-width: 0; }
.stack > * { flex-grow: 1; justify-content: space-between; }
.row { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
.row .badge { flex: none; }
.subtitle { margin-top: -12px; }
.player { display: inline-flex; align-items: center; gap: 8px; font-weight: 600; }
.player::before { content: ""; flex: none; width: 10px; height: 10px; border: 1.5px solid #8B9086; border-radius: 50%; }
.player.white::before { background: #FFFDF6; }
.player.black::before { background: #1B1D1A; }
.board { width: 100%; border-radius: 8px; }
.clock { min-width: 76px; padding: 4px 12px; border-radius: 12px; background: var(--surfaceMuted); font-size: 22px; text-align: center; }
.clock.active { background: var(--accent); color: var(--onAccent); }
#replay p { text-align: center; }
#caption { font-weight: 600; }
#controls { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-evenly; row-gap: 8px; }
#scrubber { width: 100%; height: 28px; accent-color: var(--accent); }
#controls button { width: 44px; height: 44px; padding: 12px; border-radius: 50%; background: var(--surfaceMuted); fill: none; }
#controls svg { stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
#controls #play, #controls #pause { width: 56px; height: 56px; padding: 17px; background: var(--accent); color: var(--onAccent); fill: currentColor; }
g.selected { display: inline; }
.stats { flex-grow: 1; table-layout: fixed; }
.stats tr > :nth-child(2) { text-align: center; }
.stats tr > :last-child { text-align: end; }
.tiles { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); gap: 8px; }
.tiles button { display: flex; flex-wrap: wrap; align-content: flex-start; column-gap: 6px; }
.tiles .board { margin-bottom: 4px; }
.tiles .plain { flex-flow: column; align-items: center; justify-content: center; padding: 12px 4px; border-radius: 12px; background: var(--background); }
.tiles bdi, .tiles .muted { font-size: 13px; }
.tiles bdi { font-weight: 600; }
.moves { padding: 0; columns: 250px; column-gap: 32px; column-rule: 1px solid var(--border); list-style: none; }
.moves li { display: grid; grid-template-columns: 32px 1fr 1fr; align-items: center; break-inside: avoid; }
.moves button { display: flex; align-items: baseline; gap: 6px; padding: 6px 8px; border-radius: 8px; font-size: 14px; font-weight: 600; white-space: nowrap; }
.moves bdi { font-size: 12px; font-weight: 400; }
.moves .player + bdi { color: inherit; font-size: 13px; }
.moves .player { gap: 0; }
.moves.times { columns: 150px; column-gap: 16px; }
.moves.times li { grid-template-columns: 28px 1fr 1fr; }
.moves.times button { gap: 4px; padding-inline: 4px; }
.moves .selected { background: var(--accentContainer); }
@media (pointer: coarse) { .moves button { padding-block: 12px; } }
@media print {
  #controls, g.selected { display: none; }
  .card:has(.moves) { break-inside: auto; }
  .moves { columns: 3; column-gap: 16px; }
  .moves button { padding: 2px 4px; font-size: 12px; }
  .moves .selected { background: none; }
  .moves .muted { font-size: 10px; }
}`;
