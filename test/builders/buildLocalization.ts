import { createI18n } from '../../src/i18n/createI18n';
import { createFormatters } from '../../src/i18n/formatters';
import { resolveFormatLocale, resolveLanguage } from '../../src/i18n/resolveLanguage';

/** Builds the translation function and formatters of a device set to `deviceTag` on 2027-01-09. */
export function buildLocalization(deviceTag = 'en-GB') {
  const language = resolveLanguage(null, [deviceTag]);
  const locale = resolveFormatLocale(language, [deviceTag]);
  const { t } = createI18n(language, locale);
  const formatters = createFormatters({
    t,
    locale,
    direction: language.direction,
    uses24HourClock: null,
    getEpochMs: () => Date.parse('2027-01-09T12:00:00.000Z'),
  });
  return { t, formatters, language };
}
