import { act, screen } from '@testing-library/react-native';

import { buildGame } from '../../../test/builders/buildGame';
import { pressButton, pressControl } from '../../../test/interactions';
import { advanceTime } from '../../../test/renderApp';
import { renderGame } from '../../../test/reviewInteractions';

// White presses with 4 s left on move 2, which is a scramble.
const GAME = buildGame({ sanMoves: ['e4', 'c5', 'Nf3'], thinkTimesMs: [0, 2_000, 176_000] });

describe('the report', () => {
  it('is shared as one HTML file', async () => {
    const { services } = await renderGame(GAME);

    await pressButton('Share report');

    expect(services.files.sharedFiles).toMatchObject([
      { baseName: 'Ana - Ben 2027-01-07', format: 'html' },
    ]);
  });

  it('has the verdicts of a Pro user', async () => {
    const { services } = await renderGame(GAME, { isPro: true });

    await pressButton('Share report');

    expect(services.files.sharedFiles[0].text).toContain('Scrambled');
  });

  it('has no verdict of a free user', async () => {
    const { services } = await renderGame(GAME);

    await pressButton('Share report');

    expect(services.files.sharedFiles[0].text).not.toMatch(/scrambled|clean|verdict/i);
  });

  it('reports a failure of the share sheet', async () => {
    const { services } = await renderGame(GAME);
    services.files.shareFile.mockRejectedValue(new Error('disk is full'));

    await pressButton('Share report');

    expect(screen.getByText(/report couldn't be shared/)).toBeVisible();
  });
});

it('exports the game as PGN', async () => {
  const { services } = await renderGame(GAME);
  await pressButton('More options');

  await pressButton('Export PGN');

  expect(services.files.sharedFiles).toMatchObject([
    { format: 'pgn', text: expect.stringContaining('1. e4') },
  ]);
});

describe('Open for analysis', () => {
  async function openConfirmation() {
    const { services } = await renderGame(GAME);
    await pressButton('Open for analysis');
    return services;
  }

  it('says that the game becomes public before it sends anything', async () => {
    const services = await openConfirmation();

    expect(screen.getByText(/Lichess makes it public/)).toBeVisible();
    expect(services.analysis.importGame).not.toHaveBeenCalled();
  });

  it('leaves out the names by default', async () => {
    const services = await openConfirmation();

    await pressButton('Open Lichess');

    expect(services.analysis.importGame).toHaveBeenCalledWith(expect.not.stringMatching(/Ana|Ben/));
  });

  it('sends the names when the user includes them', async () => {
    const services = await openConfirmation();

    await pressControl('switch', 'Include names');
    await pressButton('Open Lichess');

    expect(services.analysis.importGame).toHaveBeenCalledWith(
      expect.stringContaining('[White "Ana"]'),
    );
  });

  it('opens the URL of the imported game', async () => {
    const services = await openConfirmation();
    services.analysis.importGame.mockResolvedValue('https://lichess.org/wxyz5678');

    await pressButton('Open Lichess');

    expect(services.openUrl).toHaveBeenCalledWith('https://lichess.org/wxyz5678');
  });

  it('reports a failed request', async () => {
    const services = await openConfirmation();
    services.analysis.importGame.mockRejectedValue(new Error('status 429'));

    await pressButton('Open Lichess');

    expect(screen.getByText('Analysis site unavailable, try later')).toBeVisible();
  });

  it('reports a browser that fails to open', async () => {
    const services = await openConfirmation();
    services.openUrl.mockRejectedValue(new Error('no browser is installed'));

    await pressButton('Open Lichess');

    expect(screen.getByText('Analysis site unavailable, try later')).toBeVisible();
  });

  it('sends nothing when the connection drops during the confirmation', async () => {
    const services = await openConfirmation();
    await act(() => services.network.setOnline(false));

    await pressButton('Open Lichess');

    expect(screen.getByText("You're offline")).toBeVisible();
    expect(services.analysis.importGame).not.toHaveBeenCalled();
  });

  it('does not open the browser after Cancel', async () => {
    const services = await openConfirmation();
    services.analysis.importGame.mockReturnValue(
      new Promise((resolve) => setTimeout(() => resolve('https://lichess.org/wxyz5678'), 5_000)),
    );
    await pressButton('Open Lichess');

    await pressButton('Cancel');
    await advanceTime(5_000);

    expect(services.openUrl).not.toHaveBeenCalled();
  });
});
