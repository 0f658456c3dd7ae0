import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { PLAYER_NAMES, WHITE_RESIGNS } from '../../../test/clock/gameActions';
import { launchRunningGame } from '../../../test/clock/launchRuntime';
import { isWriteStatement } from '../../../test/fakes/sqlJsDatabase';
import { readDraft } from '../../storage/draftRepository';

const WHITE_PRESS = { type: 'press', side: 'white' };
const RESIGN = { type: 'end', outcome: WHITE_RESIGNS };
const AGREE_DRAW = { type: 'end', outcome: { result: '1/2-1/2', termination: 'draw' } };
const NEXT_SETUP = { control: buildTimeControl(), names: PLAYER_NAMES };

/** Plays one press, lets its draft be written, then resigns while `shouldFail` rejects statements. */
async function launchResignedGame(shouldFail = null) {
  const app = await launchRunningGame();
  app.dispatchCommand(WHITE_PRESS);
  await jest.advanceTimersByTimeAsync(0);
  app.database.injectFailure(shouldFail);
  app.dispatchCommand(RESIGN);
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

describe('ending a game', () => {
  it('saves it to the diary', async () => {
    const app = await launchResignedGame();

    expect(await app.listSavedGames()).toMatchObject([
      { ...WHITE_RESIGNS, whiteName: 'Ana', blackName: 'Ben' },
    ]);
  });

  it('deletes the draft', async () => {
    const app = await launchResignedGame();

    expect(await readDraft(app.database)).toBeNull();
  });

  it('rolls the save back when the draft cannot be deleted', async () => {
    const app = await launchResignedGame((sql) => sql.startsWith('DELETE FROM draft'));

    expect(await app.listSavedGames()).toEqual([]);
  });

  it('saves nothing when it is abandoned with zero presses', async () => {
    const app = await launchRunningGame();

    app.abandonGame();

    expect(await app.listSavedGames()).toEqual([]);
  });
});

describe('a failed save', () => {
  it('is reported', async () => {
    const app = await launchResignedGame(isWriteStatement);

    expect(app.getState().hasSaveFailed).toBe(true);
  });

  it('succeeds on retrySave', async () => {
    const app = await launchResignedGame(isWriteStatement);
    app.database.injectFailure(null);

    app.retrySave();

    expect(await app.listSavedGames()).toMatchObject([WHITE_RESIGNS]);
  });

  it('is retried during the next game', async () => {
    const app = await launchResignedGame(isWriteStatement);
    app.startGame(NEXT_SETUP);
    app.database.injectFailure(null);

    app.dispatchCommand(WHITE_PRESS);

    expect(await app.listSavedGames()).toMatchObject([WHITE_RESIGNS]);
  });

  it('keeps both games when the save of the rematch fails too', async () => {
    const app = await launchResignedGame(isWriteStatement);
    app.startRematch(app.getState().unsavedRecords[0].game);
    app.dispatchCommand(AGREE_DRAW);
    await jest.advanceTimersByTimeAsync(0);
    app.database.injectFailure(null);

    app.retrySave();

    expect(await app.listSavedGames()).toHaveLength(2);
  });

  it('is completed from the draft on the next launch', async () => {
    const app = await launchResignedGame((sql) => sql.includes('INTO games'));
    app.startGame(NEXT_SETUP);
    app.dispatchCommand(WHITE_PRESS);

    const relaunchedApp = await app.relaunchRuntime();

    expect(await relaunchedApp.listSavedGames()).toMatchObject([WHITE_RESIGNS]);
  });

  it('leaves the last draft for the next launch when no write succeeds', async () => {
    const app = await launchResignedGame(isWriteStatement);

    const relaunchedApp = await app.relaunchRuntime();

    expect(relaunchedApp.getGame().id).toBe(app.getGame().id);
  });
});

it('saves an edit that is made while the first save is in progress', async () => {
  const app = await launchRunningGame();
  app.dispatchCommand(RESIGN);
  const [record] = app.getState().unsavedRecords;
  await Promise.resolve();

  app.saveRecord({ ...record, game: { ...record.game, whiteName: 'Priya' } });

  expect(await app.listSavedGames()).toMatchObject([{ whiteName: 'Priya' }]);
});

describe('starting another game', () => {
  it('saves the game in progress as abandoned', async () => {
    const app = await launchRunningGame();
    app.dispatchCommand(WHITE_PRESS);

    app.startGame(NEXT_SETUP);

    expect(await app.listSavedGames()).toMatchObject([{ result: '*', termination: 'abandoned' }]);
  });

  it('saves a game whose flag is on screen as lost on time', async () => {
    const app = await launchRunningGame();
    jest.advanceTimersByTime(60_500);

    app.startGame(NEXT_SETUP);

    expect(await app.listSavedGames()).toMatchObject([{ result: '0-1', termination: 'flag' }]);
  });
});

describe('taking back the ending', () => {
  async function launchReopenedGame() {
    const app = await launchResignedGame();
    const [savedGame] = await app.listSavedGames();
    app.takeBackEnding(savedGame);
    return app;
  }

  it('keeps the saved game when the reopened game is discarded', async () => {
    const app = await launchReopenedGame();

    app.discardGame();

    expect(await app.listSavedGames()).toMatchObject([WHITE_RESIGNS]);
  });

  it('replaces the saved game at the next ending', async () => {
    const app = await launchReopenedGame();

    app.dispatchCommand(AGREE_DRAW);

    expect(await app.listSavedGames()).toMatchObject([AGREE_DRAW.outcome]);
  });
});
