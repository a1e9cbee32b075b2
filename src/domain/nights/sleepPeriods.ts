import { groupBy, maxBy, partition } from 'es-toolkit/array';
import type { Interval } from '../intervals';
import { getLocalDate, getMinuteOfDay, HOUR_MS, MINUTE_MS, shiftDate } from '../time';
import { toMinuteOfDay, type DateKey } from '../time';
import type { Episode, SleepSpan } from './episodes';

/** Sleep that starts from this hour on belongs to the next date. */
export const EVENING_START_HOUR = 18;

const EVENING_HOURS = { from: EVENING_START_HOUR, to: 24 };
const AFTERNOON_HOURS = { from: 14, to: EVENING_START_HOUR };
const NIGHT_HOURS = { from: 22, to: 32 };
const DAY_NAP_START_HOURS = { from: 10, to: 20 };

const EVENING_NAP_LIMIT_MIN = 120;
const DAY_NAP_LIMIT_MIN = 180;
const PERIOD_GAP_MS = 2 * HOUR_MS;
const MAX_NIGHT_GAP_MS = 5 * HOUR_MS;

type LocalInterval = Omit<SleepSpan, 'sleepMin'>;

/** Neighbouring episodes that count as one sleep. */
export interface SleepPeriod extends SleepSpan {
  episodes: Episode[];
}

/** What one source recorded for one date. */
export interface DatedSleep {
  night: SleepPeriod | undefined;
  naps: Interval[];
}

/** Assigns one source's sorted `episodes` to dates, and tells each date's night from its naps. */
export function groupByDate(episodes: readonly Episode[]): Map<DateKey, DatedSleep> {
  const [eveningNaps, otherEpisodes] = partition(episodes, isEveningNap);
  const periods = [...joinEpisodes(otherEpisodes), ...eveningNaps.map(createPeriod)];
  return new Map(
    Object.entries(groupBy(periods, getNightId)).map(([date, datedPeriods]) => {
      const night = maxBy(
        datedPeriods.filter((period) => !isNap(period)),
        ({ sleepMin }) => sleepMin,
      );
      const naps = datedPeriods
        .filter((period) => period !== night && period.sleepMin > 0)
        .map(({ start, end }) => ({ start, end }));
      return [date, { night, naps }];
    }),
  );
}

/** Returns the date on which the sleep ends, or the next date when it starts in the evening. */
export function getNightId({ start, end, utcOffsetMin }: LocalInterval): DateKey {
  return getMinuteOfDay(start, utcOffsetMin) >= EVENING_START_HOUR * 60
    ? shiftDate(getLocalDate(start, utcOffsetMin), 1)
    : getLocalDate(end, utcOffsetMin);
}

/** True when `span` cannot be a night, whatever else its date holds. */
export function isNap(span: SleepSpan): boolean {
  const startHour = getMinuteOfDay(span.start, span.utcOffsetMin) / 60;
  const startsByDay = startHour >= DAY_NAP_START_HOURS.from && startHour <= DAY_NAP_START_HOURS.to;
  return (
    isEveningNap(span) ||
    isWithinHours(span, AFTERNOON_HOURS) ||
    (startsByDay && span.sleepMin < DAY_NAP_LIMIT_MIN)
  );
}

function isEveningNap(span: SleepSpan): boolean {
  return span.sleepMin < EVENING_NAP_LIMIT_MIN && isWithinHours(span, EVENING_HOURS);
}

function joinEpisodes(episodes: readonly Episode[]): SleepPeriod[] {
  const periods: SleepPeriod[] = [];
  for (const episode of episodes) {
    const period = periods[periods.length - 1];
    if (period && isGapJoinable(period, episode)) {
      period.episodes.push(episode);
      period.end = episode.end;
      period.sleepMin += episode.sleepMin;
    } else {
      periods.push(createPeriod(episode));
    }
  }
  return periods;
}

function isGapJoinable(earlier: Interval, later: LocalInterval): boolean {
  const gap = { start: earlier.end, end: later.start, utcOffsetMin: later.utcOffsetMin };
  const gapMs = gap.end - gap.start;
  return gapMs < PERIOD_GAP_MS || (gapMs <= MAX_NIGHT_GAP_MS && isWithinHours(gap, NIGHT_HOURS));
}

function createPeriod(episode: Episode): SleepPeriod {
  const { start, end, utcOffsetMin, sleepMin } = episode;
  return { start, end, utcOffsetMin, sleepMin, episodes: [episode] };
}

/** True when the interval lies wholly between two local hours. `to` exceeds 24 after midnight. */
function isWithinHours(
  { start, end, utcOffsetMin }: LocalInterval,
  { from, to }: { from: number; to: number },
): boolean {
  const minutesAfterFrom = toMinuteOfDay(getMinuteOfDay(start, utcOffsetMin) - from * 60);
  return minutesAfterFrom + (end - start) / MINUTE_MS <= (to - from) * 60;
}
