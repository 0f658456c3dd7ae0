import { playLegalMoves } from './playLegalMoves';

function playMovetext(movetext) {
  return playLegalMoves(movetext.split(' ')).map((move) => move.san);
}

it.each([
  ['a missing check suffix', 'e4 d5 Bb5', 'Bb5+'],
  ['a false check suffix', 'e4+', 'e4'],
  ['a checkmate marked as a check', 'f3 e5 g4 Qh4+', 'Qh4#'],
  ['a needless origin file', 'Ngf3', 'Nf3'],
  ['long algebraic notation', 'Ng1-f3', 'Nf3'],
  ['a promotion without an equals sign', 'a4 h6 a5 h5 a6 h4 axb7 h3 bxa8Q', 'bxa8=Q'],
])('corrects %s', (_, movetext, expectedSan) => {
  expect(playMovetext(movetext).at(-1)).toBe(expectedSan);
});

it.each(['Ke3', '--', 'Sf3', '1-0', '{', ''])('stops before "%s"', (sanMove) => {
  expect(playMovetext(`e4 e5 ${sanMove} Nc6`)).toEqual(['e4', 'e5']);
});

it('continues after a move in another spelling', () => {
  expect(playMovetext('e4 e5 Ngf3 Nc6')).toEqual(['e4', 'e5', 'Nf3', 'Nc6']);
});
