import type * as Speech from 'expo-speech';

import type { SpeechService } from '../services/feedback';
import type { Services } from '../services/services';
import { runWithTimeout } from './runWithTimeout';
import { selectVoice } from './selectVoice';

/** Android starts its engine on first use. After this delay, the announced time would be wrong. */
const ENGINE_TIMEOUT_MS = 3_000;

type SpeechLibrary = Pick<typeof Speech, 'getAvailableVoicesAsync' | 'speak' | 'stop'>;

export function createSpeechService(
  speech: SpeechLibrary,
  logError: Services['logError'],
): SpeechService {
  let latestRequestId = 0;
  return {
    async speakText(text, languageTag) {
      latestRequestId += 1;
      const requestId = latestRequestId;
      await speech.stop();
      const voices = await runWithTimeout(ENGINE_TIMEOUT_MS, speech.getAvailableVoicesAsync);
      const voice = selectVoice(voices, languageTag);
      if (voice !== undefined && requestId === latestRequestId) {
        speech.speak(text, { voice: voice.identifier, onError: logError });
      }
      return voice !== undefined;
    },
    stopSpeaking() {
      latestRequestId += 1;
      return speech.stop();
    },
  };
}
