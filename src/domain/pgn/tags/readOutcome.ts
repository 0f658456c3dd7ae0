import { type GameOutcome, type GameResult, getWinner, type Termination } from '../../game/game';
import { getOpponent, getPlySide, type Side, SIDES } from '../../game/side';
import { parseResultSymbol } from '../parseSymbol';
import type { PgnGame } from '../pgnGame';

/** The first match counts: `timeout vs insufficient material` is a flag. */
const TERMINATION_PATTERNS: readonly [Termination, RegExp][] = [
  ['flag', /time forfeit|on time|out of time|timeout/],
  ['resign', /resign/],
  ['checkmate', /checkmate/],
  ['stalemate', /stalemate/],
  ['draw', /agreement/],
  ['insufficientMaterial', /insufficient material/],
  ['fivefoldRepetition', /fivefold/],
  ['threefoldRepetition', /repetition/],
  ['fiftyMoves', /50[ -]move/],
  ['seventyFiveMoves', /75[ -]move/],
  ['abandoned', /abandoned/],
];
/** A server's one-sentence comment, possibly after commands. An annotator's prose is not read. */
const SERVER_COMMENT =
  /(?:^|\]) ?((?:(?:White|Black) (?:resigns|forfeits|wins|ran out)|Game drawn)[\w -]{0,60})\.? ?$/;
/** Chess.com starts the tag with the winner's account name, which may contain any word. */
const WINNER_PREFIX = /^\S+ won /;

function getTerminationText({ tags, finalComment }: PgnGame): string {
  const statements = [
    tags.TerminationDetails,
    tags.Termination?.replace(WINNER_PREFIX, ''),
    SERVER_COMMENT.exec(finalComment.replace(/\s+/g, ' '))?.[1],
  ];
  return statements.join(' ').toLowerCase();
}

function canCauseResult(termination: Termination, result: GameResult): boolean {
  switch (termination) {
    case 'abandoned':
      return result === '*';
    case 'flag':
      return result !== '*';
    case 'resign':
    case 'checkmate':
      return getWinner(result) !== null;
    default:
      return result === '1/2-1/2';
  }
}

/** `boardOutcome` is the outcome of the last legal position, if that position ends the game. */
export function readOutcome(pgnGame: PgnGame, boardOutcome: GameOutcome | null): GameOutcome {
  const result = parseResultSymbol(pgnGame.tags.Result ?? '') ?? '*';
  const text = getTerminationText(pgnGame);
  const [termination] =
    TERMINATION_PATTERNS.find(
      ([cause, pattern]) => canCauseResult(cause, result) && pattern.test(text),
    ) ?? [];
  if (termination !== undefined) {
    return { result, termination };
  }
  if (boardOutcome && (result === '*' || result === boardOutcome.result)) {
    return boardOutcome;
  }
  return { result, termination: result === '*' ? 'abandoned' : 'unknown' };
}

export function readFlaggedSide(
  pgnGame: PgnGame,
  { result, termination }: GameOutcome,
): Side | null {
  if (termination !== 'flag') {
    return null;
  }
  const winner = getWinner(result);
  if (winner !== null) {
    return getOpponent(winner);
  }
  const text = getTerminationText(pgnGame);
  return (
    SIDES.find((side) => text.includes(`${side} ran out`)) ?? getPlySide(pgnGame.sanMoves.length)
  );
}
