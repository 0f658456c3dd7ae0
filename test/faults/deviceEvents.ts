import { act } from '@testing-library/react-native';

import { LIFETIME_PURCHASE } from '../fakes/fakeBilling';
import { advanceTime } from '../renderApp';
import { FAILURES } from './serviceFailures';
import type { Action, ActionGroup, Session } from './session';

const SLEEP_DURATIONS_MS = [5_000, 55_000, 170_000, 3_600_000];
const MAX_CALL_DELAY_MS = 1_000;

async function runInBackground({ app }: Session, task: () => unknown) {
  await act(async () => app.services.appState.setForeground(false));
  await task();
  await act(async () => app.services.appState.setForeground(true));
  await advanceTime(0);
}

/** Ends the injected failure as a user does, from the system settings. */
function restoreServices(session: Session) {
  const { failure } = session;
  session.failure = null;
  return runInBackground(session, () => act(async () => failure?.restoreService()));
}

export async function relaunchApp(session: Session) {
  // No app can keep a game when the process dies while every write fails.
  if (session.failure?.name === 'allWrites') {
    await restoreServices(session);
  }
  const { createId, timeSource } = session.app.services;
  const sleepMs = timeSource.getEpochMs() - jest.now();
  session.failure = null;
  session.app = await session.app.relaunchApp({
    configureServices(services) {
      services.createId = createId;
      services.timeSource.simulateSleep(sleepMs);
    },
  });
}

/** Cycles through `FAILURES`, so that every sequence includes each of them. */
function startNextFailure(session: Session) {
  const failures = Object.entries(FAILURES);
  const [name, startFailure] = failures[session.failureCount % failures.length];
  session.failureCount += 1;
  return act(async () => {
    session.failure = { name, restoreService: startFailure(session.app) };
  });
}

function createGroup(weight: number, name: string, perform: Action['perform']): ActionGroup {
  return { weight, actions: [{ name, perform }] };
}

/** Lists what the phone can do to the app in the current state of `session`. */
export function listDeviceEvents(session: Session): ActionGroup[] {
  const { random, failure } = session;
  const { billing, calls, timeSource } = session.app.services;
  const simulateSleep = () => timeSource.simulateSleep(random.pickItem(SLEEP_DURATIONS_MS));
  const startCall = async () =>
    calls.startCall(timeSource.getMonotonicMs() - random.getInteger(0, MAX_CALL_DELAY_MS));
  const interruptions = [
    createGroup(2, 'background', () => runInBackground(session, () => advanceTime(3_000))),
    createGroup(4, 'sleep', () => runInBackground(session, simulateSleep)),
    createGroup(3, 'call', () => act(startCall)),
    createGroup(2, 'relaunch', () => relaunchApp(session)),
  ];
  if (failure !== null) {
    // A write failure lasts longer, so that games end during it.
    const weight = failure.name.endsWith('Writes') ? 2 : 30;
    return [...interruptions, createGroup(weight, 'recovery', () => restoreServices(session))];
  }
  return [
    ...interruptions,
    createGroup(20, 'failure', () => startNextFailure(session)),
    createGroup(4, 'purchase', () => act(() => billing.setPurchases([LIFETIME_PURCHASE]))),
    createGroup(1, 'refund', () => act(() => billing.setPurchases([]))),
  ];
}
