import type { Voice } from 'expo-speech';

/** Codes that Android's speech engines report instead of the BCP 47 ones. */
const LANGUAGE_ALIASES: Record<string, string> = { iw: 'he', in: 'id', no: 'nb', cmn: 'zh' };

/** Voices are tagged by region, never by script. `zh-HK` is Cantonese. */
const VOICE_TAG_BY_LANGUAGE_TAG: Record<string, string> = { en: 'en-US', 'zh-Hans': 'zh-CN' };

/** Apple's novelty and Eloquence voices, and Google's voices that need a connection. */
const LOW_PRIORITY_IDENTIFIER = /^com\.apple\.(speech\.synthesis|eloquence)\.|-network$/;

function parseTag(tag: string): { language: string; region: string } {
  // Without a region, the one named like the language is preferred: `fr-FR` for `fr`.
  const [language = '', region = language] = tag.toLowerCase().split(/[-_]/);
  return { language: LANGUAGE_ALIASES[language] ?? language, region };
}

/** Returns the best of `voices` for `languageTag`, or undefined when none has its language. */
export function selectVoice(voices: readonly Voice[], languageTag: string): Voice | undefined {
  const { language, region } = parseTag(VOICE_TAG_BY_LANGUAGE_TAG[languageTag] ?? languageTag);
  const languageVoices = voices.filter((voice) => parseTag(voice.language).language === language);
  const standardVoices = languageVoices.filter(
    (voice) => !LOW_PRIORITY_IDENTIFIER.test(voice.identifier),
  );
  const regionalVoice = standardVoices.find((voice) => parseTag(voice.language).region === region);
  return regionalVoice ?? standardVoices[0] ?? languageVoices[0];
}
