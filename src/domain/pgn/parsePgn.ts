import { parseCommandTime } from './commandTime';
import type { PgnGame } from './pgnGame';
import { type PgnToken, tokenizePgn } from './tokenizePgn';

const CLOCK_COMMAND = /\[%clk\s+([^\s\]]+)/;
const ELAPSED_TIME_COMMAND = /\[%emt\s+([^\s\]]+)/;

interface ParserState {
  game: PgnGame;
  variationDepth: number;
  hasResult: boolean;
  isAfterEmptyLine: boolean;
}

function createParserState(): ParserState {
  return {
    game: {
      tags: {},
      sanMoves: [],
      clocksMs: [],
      elapsedTimesMs: [],
      finalComment: '',
      hasUnclosedBracket: false,
    },
    variationDepth: 0,
    hasResult: false,
    isAfterEmptyLine: false,
  };
}

/** Real files omit the termination marker, the movetext or the tag section. */
function startsNextGame(
  { game, variationDepth, hasResult, isAfterEmptyLine }: ParserState,
  token: PgnToken,
): boolean {
  switch (token.type) {
    case 'tag':
      return (
        hasResult ||
        game.sanMoves.length > 0 ||
        game.hasUnclosedBracket ||
        (isAfterEmptyLine && Object.hasOwn(game.tags, token.name))
      );
    case 'firstMoveNumber':
      return hasResult || (variationDepth === 0 && game.sanMoves.length > 1);
    case 'move':
      return hasResult;
    default:
      return false;
  }
}

function readCommandTime(command: RegExp, comment: string): number | null {
  const operand = command.exec(comment)?.[1];
  return operand === undefined ? null : parseCommandTime(operand);
}

function addComment(game: PgnGame, comment: string): void {
  const plyIndex = game.sanMoves.length - 1;
  if (plyIndex >= 0) {
    game.clocksMs[plyIndex] ??= readCommandTime(CLOCK_COMMAND, comment);
    game.elapsedTimesMs[plyIndex] ??= readCommandTime(ELAPSED_TIME_COMMAND, comment);
    game.finalComment = comment;
  }
}

function addMove(game: PgnGame, san: string): void {
  game.sanMoves.push(san);
  game.clocksMs.push(null);
  game.elapsedTimesMs.push(null);
  game.finalComment = '';
}

function hasContent({ tags, sanMoves }: PgnGame): boolean {
  return sanMoves.length > 0 || Object.keys(tags).length > 0;
}

function applyMainLineToken(state: ParserState, token: PgnToken): void {
  const { game } = state;
  if (token.type === 'move') {
    addMove(game, token.san);
  } else if (token.type === 'comment') {
    game.hasUnclosedBracket = !token.isClosed;
    if (token.isClosed) addComment(game, token.text);
  } else if (token.type === 'tag') {
    game.tags[token.name] = token.value;
  } else if (token.type === 'result' && hasContent(game)) {
    state.hasResult = true;
    if (token.result !== '*') game.tags.Result = token.result;
  }
}

function applyToken(state: ParserState, token: PgnToken): void {
  state.isAfterEmptyLine = token.type === 'emptyLine';
  if (token.type === 'variationStart' || token.type === 'variationEnd') {
    state.variationDepth = Math.max(
      0,
      state.variationDepth + (token.type === 'variationStart' ? 1 : -1),
    );
    state.game.hasUnclosedBracket = state.variationDepth > 0;
  } else if (state.variationDepth === 0) {
    applyMainLineToken(state, token);
  }
}

/** Yields the games of `text` lazily, in linear time. It never throws. */
export function* parsePgn(text: string): Iterable<PgnGame> {
  let state = createParserState();
  for (const token of tokenizePgn(text)) {
    if (startsNextGame(state, token)) {
      if (hasContent(state.game)) yield state.game;
      state = createParserState();
    }
    if (!state.hasResult) applyToken(state, token);
  }
  if (hasContent(state.game)) yield state.game;
}
