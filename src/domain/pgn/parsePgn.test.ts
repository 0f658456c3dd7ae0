import { parsePgn } from './parsePgn';

function parseFirstGame(text) {
  return [...parsePgn(text)][0];
}

describe('tags', () => {
  it.each([
    ['escaped quotes', '[White "Ana \\"Blitz\\" Ruiz"]', 'Ana "Blitz" Ruiz'],
    ['unescaped quotes', '[White "Ana "Blitz" Ruiz"]', 'Ana "Blitz" Ruiz'],
    ['an escaped quote before a bracket', '[White "a\\"]b"]', 'a"]b'],
    ['an escaped backslash at the end', '[White "a\\\\"]', 'a\\'],
    ['typographic quotes', '[White “Ana”]', 'Ana'],
    ['comment delimiters', '[White "{Ana}; (GM)"]', '{Ana}; (GM)'],
    ['no closing bracket', '[White "Ana\n[Black "Ben"]', 'Ana'],
  ])('reads a value with %s', (_, text, expectedValue) => {
    expect(parseFirstGame(text).tags.White).toBe(expectedValue);
  });

  it.each(['1/2-1/2', '½-½', '½–½'])('takes the result from the marker %s', (marker) => {
    expect(parseFirstGame(`[Result "*"] 1. e4 ${marker}`).tags.Result).toBe('1/2-1/2');
  });

  it('keeps the Result tag when the marker is *', () => {
    expect(parseFirstGame('[Result "1-0"] 1. e4 *').tags.Result).toBe('1-0');
  });
});

describe('moves', () => {
  it.each([
    ['no spaces after move numbers', '1.e4 e5 2.Nf3'],
    ['no move numbers', 'e4 e5 Nf3'],
    ['move numbers for Black', '1. e4 1. ... e5 2. Nf3'],
    ['an ellipsis character', '1. e4 1…e5 2. Nf3'],
    ['nested variations', '1. e4 (1. d4 d5 (1... f5) 2. c4 1-0) e5 2. Nf3'],
    ['annotation glyphs', '1. e4!? $1 e5$2 +- 2. Nf3!! N'],
    ['brackets inside a comment', '1. e4 {better (d4; [c4]} e5 2. Nf3'],
    ['a line comment', '1. e4 ; or d4 {\ne5 2. Nf3'],
    ['an escaped line', '1. e4\n% d4\ne5 2. Nf3'],
    ['figurines', '1. e4 e5 2. ♘f3'],
    ['no-break spaces', '1.\u00a0e4\u00a0e5 2. Nf3'],
  ])('reads the main line of movetext with %s', (_, text) => {
    expect(parseFirstGame(text).sanMoves).toEqual(['e4', 'e5', 'Nf3']);
  });

  it('spells castling with letters', () => {
    expect(parseFirstGame('9. 0-0 0–0–0+ 0-1').sanMoves).toEqual(['O-O', 'O-O-O+']);
  });

  it.each(['--', 'Z0', 'Sf3', 'N@f3'])('keeps %s, so that the replay stops there', (symbol) => {
    expect(parseFirstGame(`1. e4 e5 2. ${symbol}`).sanMoves).toEqual(['e4', 'e5', symbol]);
  });
});

describe('clock commands', () => {
  it.each([
    ['whole seconds', '{[%clk 1:30:05]}', 5_405_000],
    ['tenths', '{[%clk 0:02:59.9]}', 179_900],
    ['a dot before the seconds', '{ [%clk 0:15.16] }', 916_000],
    ['a line break', '{[%clk\r\n00:00:42]}', 42_000],
    ['another command before it', '{[%eval 0.2] [%clk 0:00:42]}', 42_000],
    ['other comments around it', '{Good} {[%clk 0:00:42]} {move}', 42_000],
    ['a malformed operand', '{[%clk -0:00:01]}', null],
  ])('reads a clock command with %s', (_, comments, expectedMs) => {
    expect(parseFirstGame(`1. e4 ${comments}`).clocksMs).toEqual([expectedMs]);
  });

  it('reads elapsed times in both formats', () => {
    const game = parseFirstGame('1. e4 {[%emt 0:01:07]} e5 2. Nf3 {[%emt 0.783]}');

    expect(game.elapsedTimesMs).toEqual([67_000, null, 783]);
  });

  it('ignores a clock command inside a variation', () => {
    expect(parseFirstGame('1. e4 (1. d4 {[%clk 0:01:00]}) e5').clocksMs).toEqual([null, null]);
  });
});

describe('game boundaries', () => {
  it.each([
    ['a termination marker', '1. e4 1-0 1. d4 0-1'],
    ['a tag after the moves', '[Round "1"] 1. e4 [Round "2"] 1. d4'],
    ['a repeated tag after an empty line', '[Round "1"]\r\n\r\n[Round "2"]'],
    ['a new first move', '1. e4 e5\n\n1. d4 d5'],
  ])('starts a game at %s', (_, text) => {
    expect([...parsePgn(text)]).toHaveLength(2);
  });

  it('allows an empty line inside the tag section', () => {
    expect([...parsePgn('[Event "Club"]\n\n[White "Ana"]\n\n1. e4 *')]).toHaveLength(1);
  });

  it.each(['{', '('])('confines an unclosed %s to its game', (bracket) => {
    const games = [...parsePgn(`1. e4 ${bracket} e5 1-0\n\n[Event "Club"]\n1. d4 {ok} d5 *`)];

    expect(games).toMatchObject([
      { sanMoves: ['e4'], hasUnclosedBracket: true },
      { sanMoves: ['d4', 'd5'], hasUnclosedBracket: false },
    ]);
  });

  it('yields nothing for text without tags or moves', () => {
    expect([...parsePgn('\n{a comment} 1-0\n')]).toEqual([]);
  });
});
