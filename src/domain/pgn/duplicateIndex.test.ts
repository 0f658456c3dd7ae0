import { buildGame } from '../../../test/builders/buildGame';
import { createDuplicateIndex } from './duplicateIndex';

it.each(['?', '-'])('matches the saved name "%s" with an unnamed player', (blackName) => {
  const index = createDuplicateIndex();

  index.addGame(buildGame({ blackName }), ['e4']);

  expect(index.hasGame(buildGame({ blackName: '' }), ['e4'])).toBe(true);
});
