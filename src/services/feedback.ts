/** `announcement` replaces speech when the device has no voice for the language. */
export type SoundName = 'whitePress' | 'blackPress' | 'lowTime' | 'flag' | 'announcement';

export interface AudioService {
  /** Configures the audio session and loads the clips. Later calls do nothing. */
  prepareSounds: () => Promise<void>;
  playSound: (name: SoundName) => Promise<void>;
}

export type VibrationName = 'press' | 'illegalMove' | 'lowTime' | 'flag';

export interface HapticsService {
  playVibration: (name: VibrationName) => Promise<void>;
}

export interface SpeechService {
  /**
   * Interrupts any current utterance and speaks `text`. Resolves to false, without speaking, when
   * the device has no voice for `languageTag`.
   */
  speakText: (text: string, languageTag: string) => Promise<boolean>;
  stopSpeaking: () => Promise<void>;
}
