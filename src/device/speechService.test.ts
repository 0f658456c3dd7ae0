import { createSpeechService } from './speechService';

const VOICES = [
  ['com.apple.speech.synthesis.voice.Bells', 'en-US'],
  ['com.apple.voice.compact.en-AU.Karen', 'en-AU'],
  ['com.apple.voice.compact.en-US.Samantha', 'en-US'],
  ['com.apple.voice.compact.fr-CA.Amelie', 'fr-CA'],
  ['com.apple.voice.compact.fr-FR.Thomas', 'fr-FR'],
  ['com.apple.voice.compact.zh-HK.Sinji', 'zh-HK'],
  ['com.apple.voice.compact.zh-CN.Tingting', 'zh-CN'],
  ['pt-pt-x-jfb-local', 'pt-PT'],
  ['pt-br-x-afs-network', 'pt-BR'],
  ['pt-br-x-afs-local', 'pt-BR'],
  ['he-il-x-heb-local', 'iw-IL'],
  ['fil-ph-x-fic-local', 'fil-PH'],
  ['sv-se-x-lfs-network', 'sv-SE'],
].map(([identifier, language]) => ({ identifier, language, name: identifier, quality: 'Default' }));

function createFixture() {
  const speech = {
    getAvailableVoicesAsync: jest.fn(async () => VOICES),
    speak: jest.fn(),
    stop: jest.fn(async () => {}),
  };
  return { speech, service: createSpeechService(speech, jest.fn()) };
}

beforeEach(() => jest.useFakeTimers());

it.each([
  ['en', 'com.apple.voice.compact.en-US.Samantha'],
  ['fr', 'com.apple.voice.compact.fr-FR.Thomas'],
  ['zh-Hans', 'com.apple.voice.compact.zh-CN.Tingting'],
  ['pt-BR', 'pt-br-x-afs-local'],
  ['he', 'he-il-x-heb-local'],
  ['sv', 'sv-se-x-lfs-network'],
])('speaks %s with the voice %s', async (languageTag, expectedIdentifier) => {
  const { service, speech } = createFixture();

  await service.speakText('10', languageTag);

  expect(speech.speak.mock.lastCall[1].voice).toBe(expectedIdentifier);
});

it('resolves to false when no voice has the language', async () => {
  const { service } = createFixture();

  expect(await service.speakText('10', 'fi')).toBe(false);
});

it('stops the current utterance before speaking', async () => {
  const { service, speech } = createFixture();

  await service.speakText('10', 'en');

  expect(speech.stop.mock.invocationCallOrder[0]).toBeLessThan(
    speech.speak.mock.invocationCallOrder[0],
  );
});

it('speaks only the later of two concurrent requests', async () => {
  const { service, speech } = createFixture();

  await Promise.all([service.speakText('first', 'en'), service.speakText('second', 'en')]);

  expect(speech.speak.mock.calls.map(([text]) => text)).toEqual(['second']);
});

it('drops a request that is stopped while the voices load', async () => {
  const { service, speech } = createFixture();

  await Promise.all([service.speakText('10', 'en'), service.stopSpeaking()]);

  expect(speech.speak).not.toHaveBeenCalled();
});

it('drops a request when the engine starts after the timeout', async () => {
  const { service, speech } = createFixture();
  speech.getAvailableVoicesAsync.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 3_001, VOICES)),
  );

  await Promise.allSettled([service.speakText('10', 'en'), jest.runAllTimersAsync()]);

  expect(speech.speak).not.toHaveBeenCalled();
});
