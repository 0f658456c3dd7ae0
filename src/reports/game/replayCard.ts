import { countMissingMoves } from '../../domain/game/addMoves';
import type { ReplayFrame } from '../../domain/game/replayFrames';
import { mapSides, type Side } from '../../domain/game/side';
import { describeClock, describeRecordedMoves, describeTimedMove } from '../gameDescriptions';
import { type Html, html, serializeScriptJson } from '../html';
import type { ReportContext } from '../reportContext';
import { buildBoardMarkup, listSprites } from './boardMarkup';
import type { GameReportData } from './gameReportData';
import { buildPlayerMarkup } from './summaryCards';

/** Path data of Lucide icons, by the key of the button's label. */
const ICON_PATHS = {
  first: 'm17 18-6-6 6-6M7 6v12',
  previous: 'm15 18-6-6 6-6',
  play: 'M6 3l14 9-14 9z',
  pause: 'M6 4h4v16H6zM14 4h4v16h-4z',
  next: 'm9 18 6-6-6-6',
  last: 'm7 18 6-6-6-6M17 6v12',
};

/** Returns what `REPLAY_SCRIPT` shows for `frame`. The board stops at the last recorded move. */
function buildFrameView(context: ReportContext, frame: ReplayFrame, lastMove: ReplayFrame['move']) {
  const { entry, move, clocksMs, activeSide, durationMs } = frame;
  return {
    sprites: lastMove ? listSprites(entry && (move ?? lastMove)) : [],
    caption: entry ? describeTimedMove(context, entry) : context.t('replay.startPosition'),
    clocks: mapSides((side) => describeClock(clocksMs[side])),
    activeSide,
    durationMs,
  };
}

/** The controls stay hidden until the script runs. */
function buildControls({ t }: ReportContext, lastFrameIndex: number): Html {
  const actions = Object.keys(ICON_PATHS) as (keyof typeof ICON_PATHS)[];
  const buttons = actions.map(
    (action) =>
      html`<button id="${action}" aria-label="${t(`replay.${action}`)}">
        <svg viewBox="0 0 24 24"><path d="${ICON_PATHS[action]}" /></svg>
      </button>`,
  );
  return html`<div id="controls" dir="ltr" hidden>
    <input
      id="scrubber"
      type="range"
      max="${lastFrameIndex}"
      aria-label="${t('replay.scrubber')}"
    />
    ${buttons}
  </div>`;
}

/** Shows the last of `frames`, and embeds all of them for the script. */
export function buildReplayCard(
  context: ReportContext,
  { game, names }: GameReportData,
  frames: readonly ReplayFrame[],
): Html {
  const lastMove = frames[game.sanMoves.length]?.move;
  const frameViews = frames.map((frame) => buildFrameView(context, frame, lastMove));
  const finalView = frameViews.at(-1);
  const isPartlyRecorded = lastMove !== undefined && countMissingMoves(game) > 0;

  function buildClockRow(side: Side): Html {
    return html`<div class="row">
      ${buildPlayerMarkup(side, names[side])}
      <span id="${side}-clock" class="clock numeral" dir="ltr">${finalView?.clocks[side]}</span>
    </div>`;
  }

  return html`<section id="replay" class="card">
    ${buildClockRow('black')}
    ${lastMove && buildBoardMarkup(listSprites(lastMove), context.t('report.board'))}
    ${buildClockRow('white')}
    <p id="caption" role="status">${finalView?.caption}</p>
    ${buildControls(context, frames.length - 1)}
    ${isPartlyRecorded && html`<p class="muted">${describeRecordedMoves(context, game)}</p>`}
    <script id="frames" type="application/json">
      ${serializeScriptJson(frameViews)}
    </script>
  </section>`;
}
