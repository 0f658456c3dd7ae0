import { isWriteStatement } from '../fakes/sqlJsDatabase';
import type { Session } from './session';

type App = Session['app'];

/** Matches the message of every error that a failure in `FAILURES` causes. */
export const INJECTED_ERROR_PATTERN = /^Injected failure|^The fake store is in mode/;

/** Makes `mocks` reject. Returns a function that restores them. */
function rejectCalls(...mocks: jest.Mock[]) {
  const implementations = mocks.map((mock) => mock.getMockImplementation());
  mocks.forEach((mock) => mock.mockRejectedValue(new Error('Injected failure')));
  return () => mocks.forEach((mock, index) => mock.mockImplementation(implementations[index]));
}

function rejectStatements({ database }: App, shouldFail: (sql: string) => boolean) {
  database.injectFailure(shouldFail);
  return () => database.injectFailure(null);
}

/** Each function starts a failure and returns a function that ends it. */
export const FAILURES: Record<string, (app: App) => () => void> = {
  allWrites: (app) => rejectStatements(app, isWriteStatement),
  // `game_sides` is the last table of a game's transaction, so the earlier writes roll back.
  gameWrites: (app) => rejectStatements(app, (sql) => /INTO game_sides/.test(sql)),
  gameReads: (app) =>
    rejectStatements(app, (sql) => /^\s*(SELECT|WITH).*(game_\w+|diary_entries)/s.test(sql)),
  settings: ({ services }) => rejectCalls(services.keyValueStore.setItem),
  feedback: ({ services: { audio, haptics, keepAwake, speech } }) =>
    rejectCalls(...[audio, haptics, keepAwake, speech].flatMap(Object.values)),
  sharing: ({ services: { analysis, files, openUrl } }) =>
    rejectCalls(analysis.importGame, files.pickFile, files.shareFile, openUrl),
  store({ services: { billing } }) {
    billing.setMode('failing');
    return () => billing.setMode('approving');
  },
  network({ services: { network } }) {
    network.setOnline(false);
    return () => network.setOnline(true);
  },
};
