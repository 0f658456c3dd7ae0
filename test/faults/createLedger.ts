import { screen } from '@testing-library/react-native';

import { hasControl, type ScreenState } from './session';

const RESULT_BY_TEXT = { '1–0': '1-0', '0–1': '0-1', '½–½': '1/2-1/2', 'No result': '*' };
const ANY_RESULT = expect.any(String);

/** The Result screen shows no result while reads fail. */
function readShownResult() {
  const shownText = Object.keys(RESULT_BY_TEXT).find((text) => screen.queryByText(text));
  return shownText === undefined ? ANY_RESULT : RESULT_BY_TEXT[shownText];
}

/** Records the games that the user saw finish. It reads the screen, never a store or the database. */
export function createLedger() {
  const expectedResults = new Map<string, unknown>();
  const finishedGameIds = new Set<string>();
  let idCount = 0;
  let clockGameId = '';

  return {
    /** Replaces `services.createId`, which tells the ledger the id of each new game. */
    createId: () => `id-${(idCount += 1)}`,
    observeScreen(state: ScreenState) {
      const detailGameId = state.pathname.replace('/games/', '');
      if (state.pathname === '/play' && hasControl(state, 'Start')) {
        clockGameId = `id-${idCount}`;
      } else if (state.pathname === '/result' && hasControl(state, 'Rematch')) {
        finishedGameIds.add(clockGameId);
        expectedResults.set(clockGameId, readShownResult());
      } else if (expectedResults.has(detailGameId) && hasControl(state, 'White won')) {
        // The user is editing the result on Game Detail.
        expectedResults.set(detailGameId, ANY_RESULT);
      }
    },
    removeGame: (gameId: string) => expectedResults.delete(gameId),
    /** Returns the result of each game that the diary must contain, by game id. */
    getExpectedResults: () => Object.fromEntries(expectedResults),
    countFinishedGames: () => finishedGameIds.size,
  };
}

export type Ledger = ReturnType<typeof createLedger>;
