import { createNetworkService } from './networkService';

const OFFLINE = { type: 'NONE', isConnected: false, isInternetReachable: false };
const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };

function createFixture(platform) {
  const network = {
    addNetworkStateListener: jest.fn(),
    getNetworkStateAsync: jest.fn(async () => OFFLINE),
  };
  const service = createNetworkService(network, platform, jest.fn());
  const [emitState] = network.addNetworkStateListener.mock.lastCall;
  return { service, network, emitState };
}

it('is online until the system reports a state', () => {
  expect(createFixture('android').service.isOnline()).toBe(true);
});

it('queries the initial state on Android', async () => {
  const { service } = createFixture('android');

  await new Promise(setImmediate);

  expect(service.isOnline()).toBe(false);
});

it('does not query on iOS', () => {
  expect(createFixture('ios').network.getNetworkStateAsync).not.toHaveBeenCalled();
});

it('ignores a query result that arrives after an event', async () => {
  const { service, emitState } = createFixture('android');

  emitState(WIFI);
  await new Promise(setImmediate);

  expect(service.isOnline()).toBe(true);
});

it('is offline on Wi-Fi without internet access', () => {
  const { service, emitState } = createFixture('android');

  emitState({ ...WIFI, isInternetReachable: false });

  expect(service.isOnline()).toBe(false);
});

it('notifies subscribers only of changes', () => {
  const { service, emitState } = createFixture('ios');
  const reportedValues = [];
  service.subscribe((isOnline) => reportedValues.push(isOnline));

  [WIFI, OFFLINE, OFFLINE, WIFI].forEach(emitState);

  expect(reportedValues).toEqual([false, true]);
});
