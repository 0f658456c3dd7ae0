import type * as Localization from 'expo-localization';

import type { LocaleService, Weekday } from '../services/locale';

const MONDAY: Weekday = 1;

export function createLocaleService(
  localization: Pick<typeof Localization, 'getCalendars' | 'getLocales'>,
): LocaleService {
  return {
    getLanguageTags: () => localization.getLocales().map((locale) => locale.languageTag),
    getFirstWeekday() {
      // expo-localization numbers the days from 1 for Sunday.
      const [{ firstWeekday }] = localization.getCalendars();
      return firstWeekday === null ? MONDAY : ((firstWeekday - 1) as Weekday);
    },
    uses24HourClock: () => localization.getCalendars()[0].uses24hourClock,
  };
}
