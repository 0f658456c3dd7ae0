import { getPressEvents, type PressEvent } from '../clock/clockEvent';
import type { Game } from '../game/game';
import { getMoveNumber, getPlySide } from '../game/side';
import { normalizeLine } from '../input/normalizeLine';
import { formatCommandTime } from './commandTime';
import type { PgnTags } from './pgnGame';
import { buildControlTags } from './tags/buildControlTags';
import { buildTerminationTags } from './tags/buildTerminationTags';
import { buildUtcTags, formatDateTag } from './tags/dateTags';
import { buildFinalTurnTag } from './tags/finalTurnTag';

const MAX_LINE_LENGTH = 79;
const ANONYMOUS_FIELDS = { whiteName: '', blackName: '', startedAt: null, importedTags: null };

interface WritePgnOptions {
  /** Leaves out the names, and the event, site, round and date from which they can be looked up. */
  isAnonymous?: boolean;
}

function buildTags(game: Game): PgnTags {
  const { event, site, round } = game.importedTags ?? { event: '', site: '', round: '-' };
  return {
    Event: event || '?',
    Site: site || '?',
    Date: formatDateTag(game.startedAt),
    Round: round || '?',
    White: game.whiteName || '?',
    Black: game.blackName || '?',
    Result: game.result,
    ...buildUtcTags(game.startedAt),
    ...buildControlTags(game.controlSnapshot),
    ...buildTerminationTags(game),
    ...buildFinalTurnTag(game),
  };
}

function formatTag([name, value]: [string, string]): string {
  const escapedValue = normalizeLine(value).replace(/[\\"]/g, '\\$&');
  return `[${name} "${escapedValue}"]`;
}

function formatClockComment({ clockMs, thinkMs }: PressEvent): string | null {
  const commands = [];
  if (clockMs !== null) commands.push(`[%clk ${formatCommandTime(clockMs)}]`);
  if (thinkMs !== null) commands.push(`[%emt ${formatCommandTime(thinkMs)}]`);
  return commands.length > 0 ? `{${commands.join(' ')}}` : null;
}

function formatPlies(game: Game): string[] {
  const comments = getPressEvents(game.events).map(formatClockComment);
  return game.sanMoves.map((san, plyIndex) => {
    const comment = comments[plyIndex];
    const move = comment ? `${san} ${comment}` : san;
    if (getPlySide(plyIndex) === 'white') {
      return `${getMoveNumber(plyIndex)}. ${move}`;
    }
    return comments[plyIndex - 1] ? `${getMoveNumber(plyIndex)}... ${move}` : move;
  });
}

function wrapLines(segments: readonly string[]): string[] {
  const lines: string[] = [];
  for (const segment of segments) {
    const lastLine = lines.at(-1);
    if (lastLine !== undefined && lastLine.length + segment.length < MAX_LINE_LENGTH) {
      lines[lines.length - 1] = `${lastLine} ${segment}`;
    } else {
      lines.push(segment);
    }
  }
  return lines;
}

/** Returns `game` in PGN export format. It ends with an empty line, so games can be concatenated. */
export function writePgn(game: Game, { isAnonymous = false }: WritePgnOptions = {}): string {
  const tags = buildTags(isAnonymous ? { ...game, ...ANONYMOUS_FIELDS } : game);
  const tagSection = Object.entries(tags).map(formatTag).join('\n');
  const movetext = wrapLines([...formatPlies(game), game.result]).join('\n');
  return `${tagSection}\n\n${movetext}\n\n`;
}
