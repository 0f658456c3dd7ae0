import { createHapticsService } from './hapticsService';

it.each([
  ['press', ['medium']],
  ['illegalMove', ['error']],
  ['lowTime', ['heavy', 'heavy']],
  ['flag', ['heavy', 'heavy', 'heavy', 'heavy', 'heavy']],
])('plays %s as %j', async (name, expectedEffects) => {
  jest.useFakeTimers();
  const playEffect = jest.fn(async () => {});
  const service = createHapticsService({
    impactAsync: playEffect,
    notificationAsync: playEffect,
    ImpactFeedbackStyle: { Medium: 'medium', Heavy: 'heavy' },
    NotificationFeedbackType: { Error: 'error' },
  });

  await Promise.all([service.playVibration(name), jest.runAllTimersAsync()]);

  expect(playEffect.mock.calls.flat()).toEqual(expectedEffects);
});
