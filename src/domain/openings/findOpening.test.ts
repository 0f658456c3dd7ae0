import { replayMoves } from '../game/buildMoves';
import { findOpening } from './findOpening';

function findOpeningAfter(moveText) {
  return findOpening(replayMoves(moveText.split(' ')).map((move) => move.fenAfter));
}

it('returns the ECO code, the family and the variation', () => {
  expect(findOpeningAfter('e4 e5 Nf3 Nc6 Bc4 Bc5')).toMatchObject({
    eco: 'C50',
    family: 'Italian Game',
    variation: 'Giuoco Piano',
  });
});

it('names a position that is reached by transposition', () => {
  expect(findOpeningAfter('Nf3 Nc6 e4 e5 Bb5').family).toBe('Ruy Lopez');
});

it('keeps the last name after the game leaves the table', () => {
  expect(findOpeningAfter('e4 c5 Ba6 h5 Kf1 Rh6').family).toBe('Sicilian Defense');
});

it('returns null without positions', () => {
  expect(findOpening([])).toBeNull();
});
