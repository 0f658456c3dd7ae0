import { buildGame, OPERA_GAME_SAN_MOVES } from '../builders/buildGame';
import { createRandom } from '../generators/random';
import { listControls, listUnlabeledControls } from '../listControls';
import { advanceTime, renderApp } from '../renderApp';
import { createLedger, type Ledger } from './createLedger';
import { listDeviceEvents, relaunchApp } from './deviceEvents';
import { INJECTED_ERROR_PATTERN } from './serviceFailures';
import { type Action, pickAction, type ScreenState, type Session } from './session';
import { listUserActions } from './userActions';

const DEVICE_EVENT_PERCENT = 10;
/** Longer than the press debounce and every animation. */
const MIN_ACTION_INTERVAL_MS = 400;
const MAX_ACTION_INTERVAL_MS = 900;
const REPORTED_STEP_COUNT = 15;

function readScreenState({ app }: Session): ScreenState {
  return { pathname: app.getPathname(), controls: listControls() };
}

async function readSavedResults({ app }: Session): Promise<Record<string, string>> {
  const rows = await app.database.queryRows('SELECT id, result FROM games');
  return Object.fromEntries(rows.map(({ id, result }) => [id, result]));
}

/** The error boundary also reports to `logError`. */
function assertOnlyInjectedErrors({ app }: Session) {
  const errors = app.services.logError.mock.calls.map(([error]) => error);
  expect(errors.filter((error) => !INJECTED_ERROR_PATTERN.test(error.message))).toEqual([]);
  app.services.logError.mockClear();
}

/** Performs `action`, asserts the invariants and returns the next screen state. */
async function runStep(session: Session, ledger: Ledger, action: Action): Promise<ScreenState> {
  const previousGameIds = Object.keys(await readSavedResults(session));
  await action.perform();
  await advanceTime(session.random.getInteger(MIN_ACTION_INTERVAL_MS, MAX_ACTION_INTERVAL_MS));
  // Completes the queries of a screen that a timeout has just opened.
  await advanceTime(0);

  const savedResults = await readSavedResults(session);
  const removedGameIds = previousGameIds.filter((id) => !(id in savedResults));
  expect(removedGameIds.length).toBeLessThanOrEqual(action.name.startsWith('Delete') ? 1 : 0);
  removedGameIds.forEach(ledger.removeGame);

  const state = readScreenState(session);
  ledger.observeScreen(state);
  assertOnlyInjectedErrors(session);
  expect(listUnlabeledControls(state.controls)).toEqual([]);
  if (session.failure === null) {
    expect(savedResults).toMatchObject(ledger.getExpectedResults());
  }
  return state;
}

/**
 * Performs `actionCount` random user actions with device events between them, then relaunches.
 * Rejects at the first step that violates an invariant of `runStep`.
 */
export async function runRandomSequence(seed: number, actionCount: number) {
  const ledger = createLedger();
  const random = createRandom(seed);
  const app = await renderApp({
    games: [buildGame({ sanMoves: OPERA_GAME_SAN_MOVES.slice(0, 4) })],
    configureServices: (services) => (services.createId = ledger.createId),
  });
  const session: Session = { app, random, failure: null, failureCount: 0, steps: [] };
  const { steps } = session;
  let state = readScreenState(session);

  async function runRecordedStep(action: Action) {
    steps.push({
      pathname: state.pathname,
      actionName: action.name,
      failureName: session.failure?.name,
    });
    try {
      state = await runStep(session, ledger, action);
    } catch (error) {
      const lastSteps = steps
        .slice(-REPORTED_STEP_COUNT)
        .map(({ pathname, actionName }) => `${pathname}: ${actionName}`);
      throw new Error(`Step ${steps.length} of seed ${seed} failed:\n${lastSteps.join('\n')}`, {
        cause: error,
      });
    }
  }

  for (let actionIndex = 0; actionIndex < actionCount; actionIndex += 1) {
    await runRecordedStep(pickAction(random, listUserActions(session, state)));
    if (random.getInteger(1, 100) <= DEVICE_EVENT_PERCENT) {
      await runRecordedStep(pickAction(random, listDeviceEvents(session)));
    }
  }
  await runRecordedStep({ name: 'relaunch', perform: () => relaunchApp(session) });
  return { steps, finishedGameCount: ledger.countFinishedGames() };
}
