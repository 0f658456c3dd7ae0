import type { SoundName } from '../services/feedback';

/** The asset ids of the clips that `scripts/generateSounds.mjs` writes. */
export const SOUND_SOURCES: Record<SoundName, number> = {
  whitePress: require('../../assets/sounds/white-press.wav') as number,
  blackPress: require('../../assets/sounds/black-press.wav') as number,
  lowTime: require('../../assets/sounds/low-time.wav') as number,
  flag: require('../../assets/sounds/flag.wav') as number,
  announcement: require('../../assets/sounds/announcement.wav') as number,
};
