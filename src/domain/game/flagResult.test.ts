import flagPositions from '../../../test/fixtures/flag-positions.json';
import { getFlagResult } from './flagResult';

it.each(flagPositions.map((position) => [position.reason, position]))(
  '%s',
  (_reason, { fen, flaggedSide, expectedResult }) => {
    expect(getFlagResult(fen, flaggedSide)).toBe(expectedResult);
  },
);
