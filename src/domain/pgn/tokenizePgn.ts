import type { GameResult } from '../game/game';
import { parseMoveSymbol, parseResultSymbol } from './parseSymbol';

export type PgnToken =
  | { type: 'tag'; name: string; value: string }
  | { type: 'comment'; text: string; isClosed: boolean }
  | { type: 'move'; san: string }
  | { type: 'result'; result: GameResult }
  | { type: 'variationStart' | 'variationEnd' | 'firstMoveNumber' | 'emptyLine' };

interface ScanResult {
  token: PgnToken;
  endIndex: number;
}

// No pattern scans text that it then leaves unconsumed, which keeps tokenizing linear.
const LEXEME_PATTERNS = [
  /\[[ \t]*(\w+)\s*["„“”]/, // The start of a tag pair.
  /(\n[ \t\r]*\n|\r\r)/, // An empty line.
  /\[[^\]\r\n]*|(?:;|^%).*/, // Ignored: other brackets, line comments and escaped lines.
  /[{()]|\$\d+|\d+[.…]+/, // Brackets, annotation glyphs and move numbers.
  /([^\s[\]{}();$,.…]+)/, // A symbol.
];
const LEXEME_SOURCE = LEXEME_PATTERNS.map((pattern) => pattern.source).join('|');
/** Only a quote before the bracket ends a value, because some programs do not escape quotes. */
const ESCAPE_OR_TAG_END = /\\.|"[ \t]*\]|$/gm;
const TYPOGRAPHIC_TAG_END = /[“”][ \t]*\]|$/gm;
/** An unclosed comment ends at the next game. */
const COMMENT_END = /\}|\[Event "/g;

function findMatch(pattern: RegExp, text: string, startIndex: number): RegExpExecArray | null {
  pattern.lastIndex = startIndex;
  return pattern.exec(text);
}

function scanTagValue(text: string, startIndex: number, name: string): ScanResult {
  const endPattern = text[startIndex - 1] === '"' ? ESCAPE_OR_TAG_END : TYPOGRAPHIC_TAG_END;
  let match = findMatch(endPattern, text, startIndex);
  while (match?.[0].startsWith('\\')) {
    match = findMatch(endPattern, text, match.index + match[0].length);
  }
  const value = text.slice(startIndex, match?.index).replace(/\\(["\\])/g, '$1');
  return {
    token: { type: 'tag', name, value },
    endIndex: match ? match.index + match[0].length : text.length,
  };
}

function scanComment(text: string, startIndex: number): ScanResult {
  const endIndex = findMatch(COMMENT_END, text, startIndex)?.index ?? text.length;
  const isClosed = text[endIndex] === '}';
  return { token: { type: 'comment', text: text.slice(startIndex, endIndex), isClosed }, endIndex };
}

function parseSymbol(symbol: string): PgnToken | null {
  const san = parseMoveSymbol(symbol);
  if (san !== null) {
    return { type: 'move', san };
  }
  const result = parseResultSymbol(symbol);
  return result === null ? null : { type: 'result', result };
}

function parsePunctuation(lexeme: string): PgnToken | null {
  if (lexeme === '(') return { type: 'variationStart' };
  if (lexeme === ')') return { type: 'variationEnd' };
  return lexeme === '1.' ? { type: 'firstMoveNumber' } : null;
}

/** Accepts any text. Whatever has no meaning for an import yields no token. */
export function* tokenizePgn(text: string): Generator<PgnToken> {
  const lexemePattern = new RegExp(LEXEME_SOURCE, 'gm');
  for (let match = lexemePattern.exec(text); match; match = lexemePattern.exec(text)) {
    const [lexeme, tagName, emptyLine, symbol] = match;
    if (tagName !== undefined || lexeme === '{') {
      const { token, endIndex } =
        tagName === undefined
          ? scanComment(text, lexemePattern.lastIndex)
          : scanTagValue(text, lexemePattern.lastIndex, tagName);
      lexemePattern.lastIndex = endIndex;
      yield token;
    } else if (emptyLine !== undefined) {
      yield { type: 'emptyLine' };
    } else {
      const token = symbol === undefined ? parsePunctuation(lexeme) : parseSymbol(symbol);
      if (token) yield token;
    }
  }
}
