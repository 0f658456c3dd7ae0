import { createUrlOpener } from './urlOpener';

const GAME_URL = 'https://lichess.org/R6iLjwz5';

it.each(['opened', 'cancel'])('resolves when the browser reports %s', async (type) => {
  const openUrl = createUrlOpener({ openBrowserAsync: async () => ({ type }) });

  await expect(openUrl(GAME_URL)).resolves.toBeUndefined();
});

it('rejects when no browser is installed', async () => {
  const error = new Error('No matching browser activity found');
  const openUrl = createUrlOpener({ openBrowserAsync: () => Promise.reject(error) });

  await expect(openUrl(GAME_URL)).rejects.toBe(error);
});
