import { createKeepAwakeService } from './keepAwakeService';

function createFixture() {
  const activeTags = new Set();
  const keepAwake = {
    activateKeepAwakeAsync: jest.fn(async (tag) => {
      await new Promise(setImmediate);
      activeTags.add(tag);
    }),
    deactivateKeepAwake: jest.fn(async (tag) => {
      activeTags.delete(tag);
    }),
  };
  return { activeTags, keepAwake, service: createKeepAwakeService(keepAwake) };
}

it.each([
  [[true], 1],
  [[true, false], 0],
  [[true, false, true], 1],
])('after the concurrent calls %j, holds %i lock', async (values, expectedLockCount) => {
  const { service, activeTags } = createFixture();

  await Promise.all(values.map((isEnabled) => service.setKeepAwake(isEnabled)));

  expect(activeTags.size).toBe(expectedLockCount);
});

it('does not release a lock that it does not hold', async () => {
  const { service, keepAwake } = createFixture();

  await service.setKeepAwake(false);

  expect(keepAwake.deactivateKeepAwake).not.toHaveBeenCalled();
});

it('acquires the lock on the call after a failure', async () => {
  const { service, keepAwake, activeTags } = createFixture();
  keepAwake.activateKeepAwakeAsync.mockRejectedValueOnce(new Error('No current activity'));

  await Promise.allSettled([service.setKeepAwake(true), service.setKeepAwake(true)]);

  expect(activeTags.size).toBe(1);
});
