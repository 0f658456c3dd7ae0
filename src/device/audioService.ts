import type * as Audio from 'expo-audio';

import type { AudioService, SoundName } from '../services/feedback';
import type { Services } from '../services/services';
import { memoizeSuccess } from './memoizeSuccess';

/** In a time scramble, a side presses again before its previous clip has been rewound. */
const PRESS_POOL_SIZE = 2;

type AudioLibrary = Pick<typeof Audio, 'createAudioPlayer' | 'setAudioModeAsync'>;
type PlayClip = () => Promise<void>;

export function createAudioService(
  audio: AudioLibrary,
  sources: Record<SoundName, number>,
  logError: Services['logError'],
): AudioService {
  /** Seeking is asynchronous, so a player rewinds as soon as its clip ends. */
  function createPlayer(name: SoundName): PlayClip {
    const player = audio.createAudioPlayer(sources[name], { keepAudioSessionActive: true });
    let isRewound = true;

    async function rewindPlayer() {
      // Android restarts a finished player on a seek unless it is paused.
      player.pause();
      await player.seekTo(0);
      isRewound = true;
    }

    player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
      if (didJustFinish) rewindPlayer().catch(logError);
    });
    return async () => {
      if (!isRewound) await rewindPlayer();
      isRewound = false;
      player.play();
    };
  }

  function createPlayerPool(name: SoundName): PlayClip {
    const players = Array.from({ length: PRESS_POOL_SIZE }, () => createPlayer(name));
    let playCount = 0;
    return async () => {
      const playClip = players[playCount % PRESS_POOL_SIZE];
      playCount += 1;
      await playClip?.();
    };
  }

  const loadPlayers = memoizeSuccess<Record<SoundName, PlayClip>>(async () => {
    // The app's own Sound setting decides, because phones are usually muted at a chess club.
    await audio.setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    return {
      whitePress: createPlayerPool('whitePress'),
      blackPress: createPlayerPool('blackPress'),
      lowTime: createPlayer('lowTime'),
      flag: createPlayer('flag'),
      announcement: createPlayer('announcement'),
    };
  });

  return {
    async prepareSounds() {
      await loadPlayers();
    },
    async playSound(name) {
      const players = await loadPlayers();
      await players[name]();
    },
  };
}
