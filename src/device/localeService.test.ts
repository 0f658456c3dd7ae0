import { createLocaleService } from './localeService';

const CALENDAR = {
  calendar: 'gregory',
  timeZone: 'Europe/Lisbon',
  uses24hourClock: true,
  firstWeekday: 2,
};

function createService(calendarOverrides = {}) {
  return createLocaleService({
    getLocales: () => [
      { languageTag: 'pt-PT', languageCode: 'pt', regionCode: 'PT' },
      { languageTag: 'zh-Hans-CN', languageCode: 'zh', regionCode: 'CN' },
    ],
    getCalendars: () => [{ ...CALENDAR, ...calendarOverrides }],
  });
}

it('lists the language tags in order of preference', () => {
  expect(createService().getLanguageTags()).toEqual(['pt-PT', 'zh-Hans-CN']);
});

it.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 1],
])('converts firstWeekday %s to the day index %i', (firstWeekday, expectedWeekday) => {
  expect(createService({ firstWeekday }).getFirstWeekday()).toBe(expectedWeekday);
});

it.each([true, false, null])('reports uses24hourClock %s', (uses24hourClock) => {
  expect(createService({ uses24hourClock }).uses24HourClock()).toBe(uses24hourClock);
});
