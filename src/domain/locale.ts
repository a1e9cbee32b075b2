/** 0 is Sunday, 1 is Monday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** The phone's regional preferences. */
export interface Locale {
  uses24HourClock: boolean;
  firstWeekday: Weekday;
  /** True for "10 Jan", false for "Jan 10". */
  isDayBeforeMonth: boolean;
}
