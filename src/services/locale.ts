/** 0 is Sunday, as in `Date.prototype.getDay`. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export interface LocaleService {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags: () => string[];
  getFirstWeekday: () => Weekday;
  /** Null when the system does not report the preference. */
  uses24HourClock: () => boolean | null;
}
