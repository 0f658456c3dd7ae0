import { createEmitter } from '../../test/fakes/createEmitter';
import { createAudioService } from './audioService';

const SOURCES = { whitePress: 1, blackPress: 2, lowTime: 3, flag: 4, announcement: 5 };

/** Follows ExoPlayer: a clip starts whenever the player is unpaused and at position 0. */
function createFakePlayer(onClipStart) {
  const statusUpdates = createEmitter();
  let isAtStart = true;
  let isPaused = true;

  function startIfReady() {
    if (isAtStart && !isPaused) {
      isAtStart = false;
      onClipStart();
    }
  }

  return {
    addListener: (_eventName, listener) => ({ remove: statusUpdates.subscribe(listener) }),
    play() {
      isPaused = false;
      startIfReady();
    },
    pause() {
      isPaused = true;
    },
    seekTo: jest.fn(async () => {
      await Promise.resolve();
      isAtStart = true;
      startIfReady();
    }),
    finishClip: () => statusUpdates.emitValue({ playing: false, didJustFinish: true }),
  };
}

function createFixture() {
  const players = [];
  const playedSources = [];
  const audio = {
    setAudioModeAsync: jest.fn(async () => {}),
    createAudioPlayer(source) {
      players.push(createFakePlayer(() => playedSources.push(source)));
      return players.at(-1);
    },
  };

  async function finishClips() {
    players.forEach((player) => player.finishClip());
    await new Promise(setImmediate);
  }

  function blockSeeking() {
    players.forEach((player) => player.seekTo.mockRejectedValue(new Error('unexpected seek')));
  }

  const service = createAudioService(audio, SOURCES, jest.fn());
  return { service, audio, playedSources, finishClips, blockSeeking };
}

it('configures one session that mixes with other apps', async () => {
  const { service, audio } = createFixture();

  await Promise.all([service.prepareSounds(), service.prepareSounds()]);

  expect(audio.setAudioModeAsync.mock.calls).toEqual([
    [{ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }],
  ]);
});

it.each(Object.entries(SOURCES))('plays the clip of %s', async (name, expectedSource) => {
  const { service, playedSources } = createFixture();

  await service.playSound(name);

  expect(playedSources).toEqual([expectedSource]);
});

it('plays two overlapping presses without seeking', async () => {
  const { service, playedSources, blockSeeking } = createFixture();
  await service.playSound('whitePress');
  blockSeeking();

  await service.playSound('whitePress');

  expect(playedSources).toHaveLength(2);
});

it('restarts a player when the whole pool is busy', async () => {
  const { service, playedSources } = createFixture();

  await Promise.all([1, 2, 3].map(() => service.playSound('whitePress')));

  expect(playedSources).toHaveLength(3);
});

it('replays a finished clip without seeking', async () => {
  const { service, playedSources, finishClips, blockSeeking } = createFixture();
  await service.playSound('lowTime');
  await finishClips();
  blockSeeking();

  await service.playSound('lowTime');

  expect(playedSources).toHaveLength(2);
});

it('does not restart a clip by rewinding it', async () => {
  const { service, playedSources, finishClips } = createFixture();
  await service.playSound('flag');

  await finishClips();

  expect(playedSources).toHaveLength(1);
});

it('retries a failed session configuration on the next sound', async () => {
  const { service, audio, playedSources } = createFixture();
  audio.setAudioModeAsync.mockRejectedValueOnce(new Error('Session activation failed'));
  await Promise.allSettled([service.prepareSounds()]);

  await service.playSound('flag');

  expect(playedSources).toHaveLength(1);
});
