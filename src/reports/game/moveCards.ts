import { listLongestThinks } from '../../domain/game/longestThinks';
import type { ReplayFrame } from '../../domain/game/replayFrames';
import { buildTimeline, type TimedEntry, type TimelineEntry } from '../../domain/game/timeline';
import { describeMove, describeTimeShare } from '../gameDescriptions';
import { type Html, html } from '../html';
import type { ReportContext } from '../reportContext';
import { buildBoardMarkup, listSprites } from './boardMarkup';
import type { GameReportData } from './gameReportData';
import { buildCard, buildPlayerMarkup } from './summaryCards';

// The script enables each button that has a `data-ply` attribute.

function buildThinkTile(
  context: ReportContext,
  entry: TimedEntry,
  move: ReplayFrame['move'],
): Html {
  const sprites = move && listSprites(move, entry.side === 'black');
  return html`<button data-ply="${entry.ply}" class="${sprites ? 'diagram' : 'plain'}" disabled>
    ${sprites && buildBoardMarkup(sprites, context.t('report.board'))}
    <bdi>${describeMove(context, entry)}</bdi>
    <span class="muted">${context.formatters.formatThinkTime(entry.thinkMs)}</span>
  </button>`;
}

export function buildLongestThinkCards(
  context: ReportContext,
  { game, names }: GameReportData,
  frames: readonly ReplayFrame[],
): Html[] {
  return listLongestThinks(game).map((thinks) => {
    const tiles = thinks.entries.map((entry) =>
      buildThinkTile(context, entry, frames[entry.ply]?.move),
    );
    return buildCard(
      context.t('gameDetail.longestThinks', { name: names[thinks.side] }),
      html`<p class="muted subtitle">${describeTimeShare(context, thinks)}</p>
        <div class="tiles">${tiles}</div>`,
    );
  });
}

/** A press without a recorded move shows the color of its side instead. */
function buildMoveButton({ formatters }: ReportContext, entry: TimelineEntry): Html {
  const { ply, side, san, thinkMs } = entry;
  return html`<button data-ply="${ply}" disabled>
    ${san ?? buildPlayerMarkup(side, '')}
    <bdi class="muted">${thinkMs !== null && formatters.formatThinkTime(thinkMs)}</bdi>
  </button>`;
}

/** Lists each ply with its think time. Returns null for a game without a press. */
export function buildMoveListCard(context: ReportContext, { game }: GameReportData): Html | null {
  const timeline = buildTimeline(game);
  const rows = timeline
    .filter((entry) => entry.side === 'white')
    .map(({ ply, moveNumber }) => {
      const buttons = timeline
        .slice(ply - 1, ply + 1)
        .map((entry) => buildMoveButton(context, entry));
      return html`<li><span class="muted">${moveNumber}.</span>${buttons}</li>`;
    });
  if (rows.length === 0) {
    return null;
  }
  const className = game.sanMoves.length > 0 ? 'moves' : 'moves times';
  return buildCard(
    context.t('gameDetail.stats.moves'),
    html`<ol class="${className}" dir="ltr">
      ${rows}
    </ol>`,
  );
}
