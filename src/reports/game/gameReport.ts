import { lightFormat } from 'date-fns/lightFormat';

import { type Game, getStartEpochMs, hasTimeOfDay } from '../../domain/game/game';
import { buildReplayFrames } from '../../domain/game/replayFrames';
import type { BySide } from '../../domain/game/side';
import {
  describeEvent,
  describeOpening,
  describeScore,
  describeTermination,
} from '../gameDescriptions';
import { type Html, html } from '../html';
import type { ReportContext } from '../reportContext';
import { buildReportDocument } from '../reportDocument';
import { buildBoardDefinitions } from './boardMarkup';
import type { GameReportData } from './gameReportData';
import { GAME_REPORT_STYLES } from './gameReportStyles';
import { buildLongestThinkCards, buildMoveListCard } from './moveCards';
import { buildReplayCard } from './replayCard';
import { REPLAY_SCRIPT } from './replayScript';
import {
  buildMoveTimeCard,
  buildStatsCard,
  buildTimeLeftCard,
  buildVerdictCard,
} from './summaryCards';

/** A report is read later, so its date is never relative. */
function describeStart({ t, formatters }: ReportContext, startedAt: string | null): string {
  if (startedAt === null) {
    return t('format.unknownDate');
  }
  const epochMs = getStartEpochMs(startedAt);
  const day = formatters.formatDate(epochMs, 'fullDate');
  return hasTimeOfDay(startedAt)
    ? t('format.dayAndTime', { day, time: formatters.formatDate(epochMs, 'time') })
    : day;
}

function buildHeader(context: ReportContext, data: GameReportData): Html {
  const { game, board, names, controlLabel } = data;
  const { joinDetails } = context.formatters;
  const dateAndEvent = joinDetails([
    describeStart(context, game.startedAt),
    game.importedTags && describeEvent(context, game.importedTags),
  ]);
  const details = joinDetails([
    describeTermination(context, game),
    controlLabel,
    board?.opening && describeOpening(board.opening),
  ]);
  return html`<header>
    <p class="muted">${dateAndEvent}</p>
    <h1 dir="ltr">
      <bdi>${names.white}</bdi> ${describeScore(game.result)} <bdi>${names.black}</bdi>
    </h1>
    <p class="muted">${details}</p>
  </header>`;
}

/** Builds the report of one game. It leaves out `game.note`, which is private. */
export function buildGameReport(context: ReportContext, data: GameReportData): string {
  const { game, board, names } = data;
  const frames = buildReplayFrames(game);
  const statsCard = buildStatsCard(context, data);
  // Without a board the first column is the shorter one, so it takes the statistics.
  const firstColumn = [
    buildReplayCard(context, data, frames),
    !board && statsCard,
    buildVerdictCard(context, data),
  ];
  const secondColumn = [
    board && statsCard,
    buildMoveTimeCard(context, data),
    buildTimeLeftCard(context, data),
  ];
  return buildReportDocument(context, {
    title: `${names.white} ${describeScore(game.result)} ${names.black}`,
    styles: GAME_REPORT_STYLES,
    script: REPLAY_SCRIPT,
    body: html`${board && buildBoardDefinitions()} ${buildHeader(context, data)}
      <div class="columns">
        <div class="stack">${firstColumn}</div>
        <div class="stack">${secondColumn}</div>
        ${buildLongestThinkCards(context, data, frames)}
      </div>
      ${buildMoveListCard(context, data)}`,
  });
}

/** Returns a file name such as `Ana - Ben 2027-01-07`. */
export function getReportBaseName({ startedAt }: Game, names: BySide<string>): string {
  const players = `${names.white} - ${names.black}`;
  return startedAt === null
    ? players
    : `${players} ${lightFormat(getStartEpochMs(startedAt), 'yyyy-MM-dd')}`;
}
