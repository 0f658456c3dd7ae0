import { readdirSync } from 'node:fs';
import path from 'node:path';

import { buildGame } from '../../test/builders/buildGame';
import { buildTimeControl } from '../../test/builders/buildTimeControl';
import { listControls, listUnlabeledControls } from '../../test/listControls';
import { endGame, openCustomClock, pressClock } from '../../test/playInteractions';
import { advanceTime, renderApp } from '../../test/renderApp';

const GAME = buildGame({ sanMoves: ['e4', 'e6'] });
const STORED_DATA = {
  games: [GAME],
  controls: [buildTimeControl()],
  budgets: [{ id: 'budget-1', byMove: 2, maxPctOfBase: 20 }],
  settings: { isBoardOpen: true },
};

/** Converts `games/[gameId]/index.tsx` to `/games/game-1`. */
function getRoutePathname(filePath) {
  const segments = filePath.replace('.tsx', '').replace('[gameId]', GAME.id).split(path.sep);
  return `/${segments.filter((segment) => !['(tabs)', 'index'].includes(segment)).join('/')}`;
}

const PATHNAMES = readdirSync('src/app', { recursive: true })
  .filter((filePath) => filePath.endsWith('.tsx') && !filePath.includes('_layout'))
  .map(getRoutePathname);

/** The clock and Result need a live game. Every other route opens from a link. */
async function openRoute(pathname, isPro) {
  if (pathname !== '/play' && pathname !== '/result') {
    return renderApp({ ...STORED_DATA, isPro, initialUrl: pathname });
  }
  const app = await openCustomClock({}, { ...STORED_DATA, isPro });
  await pressClock('white');
  if (pathname === '/result') {
    await endGame('White wins', 'Resignation');
  }
  return app;
}

describe.each([
  ['free', false],
  ['Pro', true],
])('for a %s user', (_, isPro) => {
  it.each(PATHNAMES)('every control of %s has a role and a label', async (pathname) => {
    const { services } = await openRoute(pathname, isPro);
    await advanceTime(1_000);

    const controls = listControls();

    expect(services.logError).not.toHaveBeenCalled();
    expect(controls.length).toBeGreaterThan(0);
    expect(listUnlabeledControls(controls)).toEqual([]);
  });
});
