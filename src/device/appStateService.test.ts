import { createAppStateService } from './appStateService';

it.each([
  ['active', true],
  ['inactive', true],
  ['unknown', true],
  ['background', false],
])('maps the initial state %s to isForeground %s', (currentState, expectedValue) => {
  const service = createAppStateService({ currentState, addEventListener: jest.fn() });

  expect(service.isForeground()).toBe(expectedValue);
});

it('reports only the transitions to and from the background', () => {
  const addEventListener = jest.fn();
  const service = createAppStateService({ currentState: 'active', addEventListener });
  const [, emitState] = addEventListener.mock.lastCall;
  const reportedValues = [];
  service.subscribe((isForeground) => reportedValues.push(isForeground));

  ['inactive', 'background', 'inactive', 'active'].forEach(emitState);

  expect(reportedValues).toEqual([false, true]);
});
